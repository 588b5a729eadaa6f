import { UTC_OFFSET_MS, type Country } from './country';
import { MINUTE_MS } from './time';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** `['06:00', '22:00']`. A close at or before the opening falls on the next day; `24:00` is allowed. */
export type Interval = [opens: string, closes: string];

/** In the place's own time. A day without intervals is closed. */
export type Hours = Record<Weekday, Interval[]>;

interface HoursChange {
  weekday: Weekday;
  time: string;
  /** Calendar days from now at the place: 0 is today, 1 tomorrow. */
  inDays: number;
}

export type OpenState =
  | { state: 'unknown' }
  /** `until` is null for a place that never closes, or never opens. */
  | { state: 'open' | 'closed'; until: HoursChange | null };

const DAY_MIN = 24 * 60;
const WEEK_MIN = 7 * DAY_MIN;
/** 1 January 1970 was a Thursday. */
const EPOCH_MIN = 3 * DAY_MIN;

const toMinutes = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const twoDigits = (value: number): string => String(value).padStart(2, '0');

const minuteOfWeek = (nowMs: number, country: Country): number =>
  (Math.floor((nowMs + UTC_OFFSET_MS[country]) / MINUTE_MS) + EPOCH_MIN) % WEEK_MIN;

const weekdayOfMinute = (minute: number): Weekday =>
  WEEKDAYS[Math.floor(minute / DAY_MIN) % 7] as Weekday;

/** The day of the week in that country at an instant. */
export const weekdayAt = (nowMs: number, country: Country): Weekday =>
  weekdayOfMinute(minuteOfWeek(nowMs, country));

/** Hours made of each weekday's intervals. */
export const weekOf = (intervalsOf: (weekday: Weekday) => Interval[]): Hours =>
  Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, intervalsOf(weekday)])) as Hours;

/** Open spans in minutes from this Monday, in order, from yesterday to a week ahead. */
function spansAround(hours: Hours, today: number): [from: number, to: number][] {
  const spans: [number, number][] = [];
  for (let day = today - 1; day <= today + 7; day++) {
    for (const [opens, closes] of hours[weekdayOfMinute((day + 7) * DAY_MIN)]) {
      const from = day * DAY_MIN + toMinutes(opens);
      const to = day * DAY_MIN + toMinutes(closes);
      spans.push([from, to > from ? to : to + DAY_MIN]);
    }
  }
  return spans.sort(([a], [b]) => a - b);
}

/** Whether a place is open by its own country's clock, and when that next changes. */
export function openState(
  { hours, country }: { hours: Hours | null; country: Country },
  nowMs: number,
): OpenState {
  if (!hours) return { state: 'unknown' };
  const now = minuteOfWeek(nowMs, country);
  const today = Math.floor(now / DAY_MIN);
  const changeAt = (minute: number): HoursChange => ({
    weekday: weekdayOfMinute(minute),
    time: `${twoDigits(Math.floor(minute / 60) % 24)}:${twoDigits(minute % 60)}`,
    inDays: Math.floor(minute / DAY_MIN) - today,
  });

  const spans = spansAround(hours, today);
  const closes = spans.reduce((end, [from, to]) => (from <= end && to > end ? to : end), now);
  if (closes > now) {
    return { state: 'open', until: closes - now >= WEEK_MIN ? null : changeAt(closes) };
  }
  const next = spans.find(([from]) => from > now);
  return { state: 'closed', until: next ? changeAt(next[0]) : null };
}
