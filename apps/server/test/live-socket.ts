import { once } from 'node:events';
import {
  LIVE_PATH,
  type ClientMessage,
  type PublicTopic,
  type ServerMessage,
} from '@carpool/contract/live';
import { WebSocket } from 'ws';

type Of<Type> = Extract<ServerMessage, { type: Type }>;

export interface LiveSocket {
  socket: WebSocket;
  /** Everything received so far. */
  messages: ServerMessage[];
  send(message: ClientMessage): void;
  /** The first message of a type that no earlier call has returned. */
  next<Type extends ServerMessage['type']>(type: Type): Promise<Of<Type>>;
  /** Resolves once all that the server has sent so far has arrived. */
  flush(): Promise<void>;
}

const PATIENCE_MS = 20_000;

/** A real socket, signed in and subscribed by the time it is returned. */
export async function openLive(
  url: string,
  { token, topics = [] }: { token?: string; topics?: PublicTopic[] } = {},
): Promise<LiveSocket> {
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH);
  const messages: ServerMessage[] = [];
  const taken = new Set<ServerMessage>();
  socket.on('message', (data: Buffer) => messages.push(JSON.parse(String(data)) as ServerMessage));
  await once(socket, 'open');

  const live: LiveSocket = {
    socket,
    messages,
    send: (message) => socket.send(JSON.stringify(message)),
    async next<Type>(type: Type) {
      const signal = AbortSignal.timeout(PATIENCE_MS);
      for (;;) {
        const found = messages.find((message) => message.type === type && !taken.has(message));
        if (found && taken.add(found)) return found as Of<Type>;
        await once(socket, 'message', { signal }).catch(() => {
          throw new Error(`No "${String(type)}" among ${JSON.stringify(messages)}`);
        });
      }
    },
    async flush() {
      live.send({ type: 'ping' });
      await live.next('pong');
    },
  };
  if (token) live.send({ type: 'auth', token });
  live.send({ type: 'subscribe', topics });
  await live.next('subscribed');
  return live;
}
