import type { SocketHandlers, SocketsAdapter } from '@/device/sockets';

export interface FakeSockets extends SocketsAdapter {
  /** The connections that the app has not closed. A test calls their handlers as the server. */
  connections: (SocketHandlers & { url: string })[];
}

export function createFakeSockets(): FakeSockets {
  const sockets: FakeSockets = {
    connections: [],
    connect(url, handlers) {
      const connection = { url, ...handlers };
      sockets.connections.push(connection);
      return () => {
        sockets.connections = sockets.connections.filter((other) => other !== connection);
      };
    },
  };
  return sockets;
}
