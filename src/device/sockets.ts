export type SocketsAdapter = object;
