import axios, { type AxiosInstance } from 'axios';

import type { Session } from '@/services/generated';

export const EDITOR_EMAIL = 'editor@example.com';
export const USER_EMAIL = 'user@example.com';

/** Arranges data on a dev server that was started with `--temporary`. */
export class DevApiClient {
  constructor(public url: string) {}

  get guest(): AxiosInstance {
    return axios.create({ baseURL: this.url });
  }

  async createSession(email: string): Promise<Session> {
    return (await this.guest.post<Session>('/dev/sessions', { email })).data;
  }

  async signIn(email: string): Promise<AxiosInstance> {
    const { token } = await this.createSession(email);
    return axios.create({ baseURL: this.url, headers: { Authorization: `Bearer ${token}` } });
  }

  async getLatestCode(): Promise<string> {
    const { data: emails } = await this.guest.get<{ text: string }[]>('/dev/emails');
    const code = emails[0]?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error('The dev server has sent no sign-in code.');
    return code;
  }

  /** Shifts the server's clock from the real time by `offsetSeconds`. */
  async setClockOffset(offsetSeconds: number): Promise<void> {
    await this.guest.put('/dev/clock', { offsetSeconds });
  }

  async reset(): Promise<void> {
    await this.guest.post('/dev/reset');
  }
}
