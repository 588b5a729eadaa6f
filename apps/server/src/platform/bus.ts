import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../db/database';
import type { Log } from './log';

/** A kind of event. A payload is JSON of under 8 kB: send ids, and read the rows on arrival. */
export interface Channel<Payload> {
  name: string;
  /** Carries the type only. */
  payload?: Payload;
}

export const channel = <Payload>(name: string): Channel<Payload> => ({ name });

export interface BusEvent {
  channel: string;
  payload: unknown;
}

type Handler<Payload> = (payload: Payload) => void | Promise<void>;

/** How a running server shows in `pg_stat_activity`. */
export const LISTENER_NAME = 'carpool server';

const PG_CHANNEL = 'carpool';
const ECHO = 'echo';
const RETRY_MS = 500;
const PING_MS = 15_000;
const ECHO_TIMEOUT_MS = 5000;

/**
 * Carries events to every process, this one included, through LISTEN and NOTIFY. PostgreSQL
 * delivers them only on commit and in commit order, so all processes see the same history.
 * Handlers run one at a time: they may read the database, but must not wait for a write.
 */
export class Bus {
  readonly #handlers = new Map<string, Handler<never>[]>();
  readonly #rebuilds: Handler<void>[] = [];
  readonly #echoes = new Map<string, () => void>();
  #queue: Promise<void> = Promise.resolve();
  #client: pg.Client | undefined;
  #listening = false;
  #closed = false;

  constructor(
    private readonly connection: pg.ClientConfig,
    private readonly log: Log,
  ) {
    this.on(channel<string>(ECHO), (id) => this.#echoes.get(id)?.());
  }

  /** False while events may be missed, and so while memory may be out of date. */
  get listening(): boolean {
    return this.#listening;
  }

  on<Payload>({ name }: Channel<Payload>, handler: Handler<Payload>): void {
    this.#handlers.set(name, [...(this.#handlers.get(name) ?? []), handler]);
  }

  /** Runs when the server starts, and again whenever events may have been missed. */
  onConnect(rebuild: Handler<void>): void {
    this.#rebuilds.push(rebuild);
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      ...this.connection,
      application_name: LISTENER_NAME,
      query_timeout: 4 * PING_MS,
    });
    this.#client = client;
    const lost = (error: unknown): void => void this.#reconnect(client, error);
    // A connection that only listens would never notice that the network had gone.
    const ping = setInterval(() => void client.query('select 1').catch(lost), PING_MS).unref();
    client.on('error', lost).on('end', () => clearInterval(ping));
    client.on('notification', ({ payload }) => {
      this.#enqueue(() => this.#dispatch(payload)).catch(lost);
    });
    await client.connect();
    await this.#enqueue(async () => {
      await client.query(`listen ${PG_CHANNEL}`);
      this.#listening = true;
      for (const rebuild of this.#rebuilds) await rebuild();
    });
  }

  /**
   * Queues events in a transaction. `heard` resolves once this process has handled them, so that
   * a writer's next read sees its own write; `forget` must be called in every case.
   */
  async publish(db: Db, events: BusEvent[]): Promise<{ heard(): Promise<void>; forget(): void }> {
    const id = randomUUID();
    const texts = [...events, { channel: ECHO, payload: id }].map((event) => JSON.stringify(event));
    await sql`select pg_notify(${PG_CHANNEL}, event) from unnest(${texts}::text[]) event`.execute(
      db,
    );
    let timer: NodeJS.Timeout | undefined;
    const echo = new Promise<void>((resolve) => {
      this.#echoes.set(id, resolve);
      timer = setTimeout(resolve, ECHO_TIMEOUT_MS);
    });
    return {
      heard: () => (this.#listening ? echo : Promise.resolve()),
      forget: () => {
        clearTimeout(timer);
        this.#echoes.delete(id);
      },
    };
  }

  async close(): Promise<void> {
    this.#closed = true;
    await this.#queue;
    await this.#drop();
  }

  #enqueue(task: () => Promise<void>): Promise<void> {
    const done = this.#queue.then(task);
    this.#queue = done.catch(() => undefined);
    return done;
  }

  async #dispatch(text = ''): Promise<void> {
    if (this.#closed) return;
    const event = JSON.parse(text) as BusEvent;
    for (const handler of this.#handlers.get(event.channel) ?? []) {
      await handler(event.payload as never);
    }
  }

  async #drop(): Promise<void> {
    const client = this.#client;
    this.#client = undefined;
    this.#listening = false;
    await client?.end();
  }

  /** A failed handler is a missed event too, so it takes the same way back as a lost connection. */
  async #reconnect(client: pg.Client | undefined, error: unknown): Promise<void> {
    if (client !== this.#client || this.#closed) return;
    this.log.warn({ err: error }, 'events interrupted; reconnecting');
    await this.#drop();
    await sleep(RETRY_MS);
    if (this.#closed) return;
    const started = this.start();
    const next = this.#client;
    await started.catch((again: unknown) => void this.#reconnect(next, again));
  }
}
