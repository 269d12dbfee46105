import type {Schemas} from '../../../shared/api';
import type {Socket, SocketFactory} from '../../../shared/services';

const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;
/** A connection that lasted this long resets the backoff. */
const STABLE_DURATION_MS = 10_000;

interface Options {
  apiUrl: string;
  createSocket: SocketFactory;
  getAccessToken(): Promise<string>;
  onOpen(): void;
  onMessage(message: Schemas['SocketMessage']): void;
}

/** The jitter keeps phones from reconnecting together after a server restart. */
function getReconnectDelay(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
export function openConnection(options: Options): () => void {
  let socket: Socket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function scheduleReconnect() {
    if (!isClosed) {
      reconnectTimer = setTimeout(connect, getReconnectDelay(failureCount));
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
