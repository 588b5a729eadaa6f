import { z } from 'zod';
import { placesEvents } from './places/events';
import { driversEvents } from './drivers/events';
import { carpoolEvents } from './carpool/events';
import { notificationsEvents } from './notifications/events';

export const LIVE_PATH = '/live';
export const MAX_TOPICS = 200;
export const MAX_CLIENT_MESSAGE_BYTES = 16_384;
/** A client pings this often. The server drops one that stays silent for three beats. */
export const HEARTBEAT_MS = 25_000;

/**
 * What anyone may subscribe to. These carry public facts only; `catalogue` says that places,
 * localities or zones changed and a sync would bring something.
 */
export type PublicTopic = `place:${string}` | `trip:${string}` | 'catalogue';
/** A socket joins its own `user:` topic by signing in, and cannot ask for another. */
export type Topic = PublicTopic | `user:${string}`;

const publicTopic = z.string().regex(/^(catalogue|(place|trip):[0-9a-f-]{36})$/);

export const clientMessage = z.discriminatedUnion('type', [
  /** A null token makes the socket a guest's again. */
  z.object({ type: z.literal('auth'), token: z.string().max(400).nullable() }),
  /** Replaces the socket's subscriptions. */
  z.object({ type: z.literal('subscribe'), topics: z.array(publicTopic).max(MAX_TOPICS) }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessage>;

export const serverMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('authenticated') }),
  /** From here on no event of these topics is missed, so this is the moment to refetch. */
  z.object({ type: z.literal('subscribed') }),
  /** Events may have been lost: refetch whatever is on screen. */
  z.object({ type: z.literal('resync') }),
  /** The token is no longer valid. The socket stays open as a guest's. */
  z.object({ type: z.literal('signed_out') }),
  /** The user's roles or name changed. */
  z.object({ type: z.literal('account_changed') }),
  z.object({ type: z.literal('error'), code: z.string(), message: z.string() }),
  ...placesEvents,
  ...driversEvents,
  ...carpoolEvents,
  ...notificationsEvents,
]);
export type ServerMessage = z.infer<typeof serverMessage>;
