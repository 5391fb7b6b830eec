import type { SocketsAdapter } from '@/device/sockets';

export type FakeSockets = SocketsAdapter;

export function createFakeSockets(): FakeSockets {
  return {};
}
