import type { SocketsAdapter } from '../sockets';

export const sockets: SocketsAdapter = {
  connect(url, { onOpen, onMessage, onClose }) {
    const socket = new WebSocket(url);
    socket.onopen = onOpen;
    socket.onmessage = (event) => onMessage(JSON.parse(event.data));
    socket.onclose = onClose;
    return () => {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    };
  },
};
