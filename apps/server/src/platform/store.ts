import { serverMessage, type ServerMessage, type Topic } from '@carpool/contract/live';
import type { Db } from '../db/database';
import { channel, type Bus, type BusEvent, type Channel } from './bus';
import type { Clock } from './clock';

export const liveEvent = channel<{ topics: Topic[]; message: ServerMessage }>('live');

/** One transaction. What it publishes is delivered after it commits, and not at all otherwise. */
export interface Tx {
  db: Db;
  /** The clock when the transaction began. */
  nowMs: number;
  /** Tells every server process. */
  publish<Payload>(channel: Channel<Payload>, payload: Payload): void;
  /** Tells the sockets subscribed to any of the topics, on every process. */
  live(topics: Topic | Topic[], message: ServerMessage): void;
}

export interface Store {
  /** For reads and single statements. Inside a transaction, use that transaction's `db`. */
  db: Db;
  transact<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
}

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

export function createStore(db: Db, bus: Bus, clock: Clock): Store {
  async function attempt<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    const events: BusEvent[] = [];
    const publish: Tx['publish'] = ({ name }, payload) => events.push({ channel: name, payload });
    const live: Tx['live'] = (topics, message) =>
      publish(liveEvent, { topics: [topics].flat(), message: serverMessage.parse(message) });
    let published: Awaited<ReturnType<Bus['publish']>> | undefined;
    try {
      const result = await db.transaction().execute(async (trx) => {
        const value = await work({ db: trx, nowMs: clock.now(), publish, live });
        if (events.length > 0) published = await bus.publish(trx, events);
        return value;
      });
      await published?.heard();
      return result;
    } finally {
      published?.forget();
    }
  }

  return {
    db,
    async transact(work) {
      for (let left = ATTEMPTS - 1; ; left--) {
        try {
          return await attempt(work);
        } catch (error) {
          // PostgreSQL ends one side of a deadlock; run again, that side finds the way clear.
          if (left === 0 || (error as { code?: string }).code !== DEADLOCK) throw error;
        }
      }
    },
  };
}
