import { instantOf, type Country } from '../country';
import { DAY_MS, MINUTE_MS } from '../time';

/** A day and, within it, the times at which a passenger can be picked up. */
export interface WhenWanted {
  date: string;
  timeFrom?: string | null;
  timeTo?: string | null;
}

/** From `startMs` up to, but without, `endMs`. */
export interface TimeWindow {
  startMs: number;
  endMs: number;
}

/**
 * The instants meant by a day and two times on the pick-up country's clocks. Both minutes count
 * whole, and an end before the start falls on the next day.
 */
export function windowOf({ date, timeFrom, timeTo }: WhenWanted, country: Country): TimeWindow {
  const startMs = instantOf({ date, time: timeFrom ?? '00:00' }, country);
  const lastMs = instantOf({ date, time: timeTo ?? '23:59' }, country);
  return { startMs, endMs: lastMs + MINUTE_MS + (lastMs < startMs ? DAY_MS : 0) };
}

export const isWithin = ({ startMs, endMs }: TimeWindow, atMs: number): boolean =>
  atMs >= startMs && atMs < endMs;
