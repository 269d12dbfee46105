export interface SocketOptions {
  url: string;
  protocols: string[];
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, also when the connection could not be established. */
  onClose(): void;
}

export interface Socket {
  close(): void;
}

export type SocketFactory = (options: SocketOptions) => Socket;

export const createWebSocket: SocketFactory = options => {
  const socket = new WebSocket(options.url, options.protocols);
  socket.onopen = () => options.onOpen();
  socket.onmessage = event => options.onMessage(String(event.data));
  socket.onclose = () => options.onClose();
  return socket;
};
