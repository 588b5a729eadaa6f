export interface Clock {
  /** Milliseconds since the epoch. Every deadline is decided by this, never by SQL's `now()`. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };
