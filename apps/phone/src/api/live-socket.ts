import {
  HEARTBEAT_MS,
  serverMessage,
  type ClientMessage,
  type ServerMessage,
} from '@carpool/contract/live';
import { backoffMs } from './backoff';

const REPLY_TIMEOUT_MS = 10_000;

export interface LiveSocket {
  /** Dropped unless the socket is open: `onOpen` is the moment to say everything again. */
  send(message: ClientMessage): void;
  close(): void;
}

interface Handlers {
  onOpen(): void;
  onMessage(message: ServerMessage): void;
}

function parse(data: unknown): ServerMessage | undefined {
  try {
    // A newer server may send events that this build does not know.
    return serverMessage.safeParse(JSON.parse(String(data))).data;
  } catch {
    return undefined;
  }
}

/** A WebSocket that notices when it has died, and reconnects until it is closed. */
export function openLiveSocket(url: string, handlers: Handlers): LiveSocket {
  let socket: WebSocket | undefined;
  let open = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let heartbeat: ReturnType<typeof setInterval> | undefined;

  function after(delayMs: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function send(message: ClientMessage): void {
    if (open) socket?.send(JSON.stringify(message));
  }

  function close(): void {
    clearTimeout(timer);
    clearInterval(heartbeat);
    open = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function reconnect(): void {
    close();
    after(backoffMs(failures++), connect);
  }

  function connect(): void {
    socket = new WebSocket(url);
    after(REPLY_TIMEOUT_MS, reconnect);
    socket.onclose = reconnect;
    socket.onopen = () => {
      open = true;
      after(REPLY_TIMEOUT_MS, reconnect);
      // A mobile network drops connections without a word, so silence has to be asked about.
      heartbeat = setInterval(() => {
        send({ type: 'ping' });
        after(REPLY_TIMEOUT_MS, reconnect);
      }, HEARTBEAT_MS);
      handlers.onOpen();
    };
    socket.onmessage = ({ data }) => {
      clearTimeout(timer);
      const message = parse(data);
      if (message?.type === 'subscribed') failures = 0;
      if (message) handlers.onMessage(message);
    };
  }

  connect();
  return { send, close };
}
