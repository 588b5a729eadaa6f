import { HOUR_MS } from './time';

export const COUNTRIES = ['BJ', 'TG'] as const;
export type Country = (typeof COUNTRIES)[number];

/** Neither country has summer time, and named zones are unreliable on Hermes. */
export const UTC_OFFSET_MS: Record<Country, number> = { BJ: HOUR_MS, TG: 0 };

export interface WallClock {
  /** `2027-01-08` */
  date: string;
  /** `06:00` */
  time: string;
}

/** What a clock on the wall shows in that country at an instant. */
export function wallClock(atMs: number, country: Country): WallClock {
  const iso = new Date(atMs + UTC_OFFSET_MS[country]).toISOString();
  return { date: iso.slice(0, 10), time: iso.slice(11, 16) };
}

/** The instant at which that country's clocks show a date and time. */
export function instantOf({ date, time }: WallClock, country: Country): number {
  return Date.parse(`${date}T${time}:00Z`) - UTC_OFFSET_MS[country];
}
