import type { Account, Session } from '@/services/generated';

export function buildSession(fields: Partial<Account> = {}): Session {
  const user: Account = {
    id: 'user-1',
    email: 'user@example.com',
    displayName: 'Айгерим',
    role: 'user',
    language: 'ru',
    pushToken: null,
    isSuspended: false,
    createdAt: '2027-01-01T00:00:00Z',
    ...fields,
  };
  return { token: `token-${user.id}`, user };
}

/** Lets `completeSignIn` succeed on the memory server. */
export function acceptSignIn(server, session = buildSession()) {
  server.setReply('POST /auth/codes', { resendAfterSeconds: 60 }, 202);
  server.setReply('POST /auth/sessions', session, 201);
  server.setReply('GET /me', session.user);
}
