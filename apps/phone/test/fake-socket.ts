import { clientMessage, type ClientMessage, type ServerMessage } from '@carpool/contract/live';

const REPLIES = { auth: 'authenticated', subscribe: 'subscribed', ping: 'pong' } as const;

/** Stands in for `WebSocket`, with the server's side of the live channel behind it. */
export class FakeSocket {
  static all: FakeSocket[] = [];
  /** While false, sockets neither open nor answer, as on a dead network. */
  static answering = true;

  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  received: ClientMessage[] = [];
  closed = false;

  constructor(readonly url: string) {
    FakeSocket.all.push(this);
    void Promise.resolve().then(() => FakeSocket.answering && this.onopen?.());
  }

  get topics() {
    return this.received.findLast((message) => message.type === 'subscribe')?.topics ?? [];
  }

  send(text: string) {
    const message = clientMessage.parse(JSON.parse(text));
    this.received.push(message);
    void Promise.resolve().then(
      () => FakeSocket.answering && this.push({ type: REPLIES[message.type] }),
    );
  }

  push(message: ServerMessage) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  close() {
    this.closed = true;
    this.onclose?.();
  }
}

export const openSocket = () => FakeSocket.all.find(({ closed }) => !closed);
