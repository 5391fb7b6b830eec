export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (message: unknown) => void;
  /** The connection attempt failed, or an open connection was lost. */
  onClose: () => void;
}

export interface SocketsAdapter {
  /** Opens a WebSocket of JSON messages. The returned function closes it without `onClose`. */
  connect: (url: string, handlers: SocketHandlers) => () => void;
}
