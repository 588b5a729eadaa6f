import { clientMessage, HEARTBEAT_MS, type ClientMessage } from '@carpool/contract/live';
import type { WebSocket } from 'ws';
import type { Platform } from '../../platform/platform';
import { authenticate, type Session } from '../accounts/service';
import { send, type Hub } from './hub';

const MAX_MESSAGES_PER_BEAT = 200;
const MAX_SILENT_BEATS = 3;
export const SWEEP_EVERY_MS = HEARTBEAT_MS;

const POLICY_VIOLATION = 1008;
export const TRY_AGAIN_LATER = 1013;

function read(text: string): ClientMessage | undefined {
  try {
    return clientMessage.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** One socket: who it is, what it hears, and whether it is still there. */
export class Connection {
  #topics: string[] = [];
  #token: string | null = null;
  #session: Session | undefined;
  #messagesThisBeat = 0;
  #silentBeats = 0;
  /** Messages take effect in order, though checking a token takes time. */
  #queue: Promise<void> = Promise.resolve();

  constructor(
    private readonly socket: WebSocket,
    private readonly hub: Hub,
    private readonly platform: Pick<Platform, 'store' | 'clock'>,
  ) {
    socket.on('message', (data: Buffer) => this.#receive(data));
    socket.on('close', () => {
      void this.#enqueue(() => {
        this.#subscribe([]);
        this.#become(null);
      });
    });
  }

  get sessionId(): string | undefined {
    return this.#session?.sessionId;
  }

  /** Checks the token again. Nothing private reaches the socket until that is done. */
  recheck(): Promise<void> {
    return this.#enqueue(() => this.#check());
  }

  /** Called once a heartbeat. */
  sweep(): void {
    this.#silentBeats = this.#messagesThisBeat === 0 ? this.#silentBeats + 1 : 0;
    this.#messagesThisBeat = 0;
    if (this.#silentBeats >= MAX_SILENT_BEATS) this.socket.terminate();
    else if (this.#session && this.#session.expiresAtMs <= this.platform.clock.now()) {
      void this.recheck();
    }
  }

  #enqueue(task: () => void | Promise<void>): Promise<void> {
    this.#queue = this.#queue.then(task).catch(() => this.socket.close(TRY_AGAIN_LATER));
    return this.#queue;
  }

  #receive(data: Buffer): void {
    if (++this.#messagesThisBeat > MAX_MESSAGES_PER_BEAT) {
      return this.socket.close(POLICY_VIOLATION, 'Too many messages');
    }
    const message = read(data.toString());
    void this.#enqueue(() => this.#handle(message));
  }

  async #handle(message: ClientMessage | undefined): Promise<void> {
    switch (message?.type) {
      case 'ping':
        return send(this.socket, { type: 'pong' });
      case 'subscribe':
        this.#subscribe(message.topics);
        return send(this.socket, { type: 'subscribed' });
      case 'auth':
        this.#become(message.token);
        await this.#check();
        return this.#session && send(this.socket, { type: 'authenticated' });
      case undefined:
        return send(this.socket, {
          type: 'error',
          code: 'invalid_input',
          message: 'Expected an auth, subscribe or ping message within the limits',
        });
    }
  }

  #subscribe(topics: string[]): void {
    for (const topic of this.#topics) this.hub.leave(topic, this.socket);
    for (const topic of topics) this.hub.join(topic, this.socket);
    this.#topics = topics;
  }

  /** Takes on a token, unchecked as yet. Its claimed user is enough to find it at a sign-out. */
  #become(token: string | null): void {
    if (this.#session) this.hub.leave(`user:${this.#session.id}`, this.socket);
    if (this.#token) this.hub.leave(claimTopic(this.#token), this.socket);
    if (token) this.hub.join(claimTopic(token), this.socket);
    this.#token = token;
    this.#session = undefined;
  }

  async #check(): Promise<void> {
    const token = this.#token;
    if (!token) return;
    this.#become(token);
    this.#session = await authenticate(this.platform, token);
    if (this.#session) return this.hub.join(`user:${this.#session.id}`, this.socket);
    this.#become(null);
    send(this.socket, { type: 'signed_out' });
  }
}

/** Groups sockets by the user that a token or id names. Nothing is ever sent to this topic. */
export const claimTopic = (tokenOrUserId: string): string => `claim:${tokenOrUserId.split('.')[0]}`;
