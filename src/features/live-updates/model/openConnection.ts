import type {Schemas} from '../../../shared/api';
import {getBackoffDelayMs} from '../../../shared/lib';
import type {Socket, SocketFactory} from '../../../shared/services';

const BACKOFF = {firstDelayMs: 500, maxDelayMs: 30_000};
/** A connection that lasted this long resets the backoff. */
const STABLE_DURATION_MS = 10_000;

interface Options {
  apiUrl: string;
  createSocket: SocketFactory;
  getAccessToken(): Promise<string>;
  onOpen(): void;
  onMessage(message: Schemas['SocketMessage']): void;
}

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
export function openConnection(options: Options): () => void {
  let socket: Socket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function scheduleReconnect() {
    if (!isClosed) {
      reconnectTimer = setTimeout(
        connect,
        getBackoffDelayMs(failureCount, BACKOFF),
      );
      failureCount += 1;
    }
  }

  function openSocket(accessToken: string) {
    if (isClosed) {
      return;
    }
    let openedAt = Infinity;
    socket = options.createSocket({
      url: `${options.apiUrl.replace(/^http/, 'ws')}/ws`,
      // The token travels as a subprotocol, which keeps it out of URLs and logs.
      protocols: ['truebite', accessToken],
      onOpen() {
        openedAt = Date.now();
        options.onOpen();
      },
      onMessage: text => options.onMessage(JSON.parse(text)),
      onClose() {
        if (Date.now() - openedAt >= STABLE_DURATION_MS) {
          failureCount = 0;
        }
        scheduleReconnect();
      },
    });
  }

  function connect() {
    options.getAccessToken().then(openSocket, scheduleReconnect);
  }

  connect();
  return function closeConnection() {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
