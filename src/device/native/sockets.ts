import type { SocketsAdapter } from '../sockets';

export const sockets: SocketsAdapter = {};
