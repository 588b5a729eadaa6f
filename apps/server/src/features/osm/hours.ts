import { WEEKDAYS, weekOf, type Hours, type Interval } from '@carpool/rules/hours';
import OpeningHours from 'opening_hours';

const MAX_LENGTH = 255;
const MAX_INTERVALS_A_DAY = 6;
/** A holiday spoils one week at most, so of three the other two outvote it. */
const WEEKS = 3;
const ALWAYS_OPEN = /^24 ?h? ?(\/|sur) ?24 ?h?([ ,-]+(et )?7 ?j? ?(\/|sur) ?7 ?j?)?$/i;

/** Hours are kept by weekday, which has no room for public and school holidays. */
const withoutHolidays = (value: string): string =>
  value
    .replace(/\b[PS]H\s*,\s*|(?<=Mo|Tu|We|Th|Fr|Sa|Su)\s*,\s*[PS]H\b/g, '')
    .replace(/(^|[;,])\s*[PS]H\b[^;]*/g, '')
    .replace(/^\s*;/, '');

// The library works in the process's own time zone, so its dates are read as plain wall clocks.
const midnight = (date: Date, daysLater: number): Date =>
  new Date(date.getFullYear(), date.getMonth(), date.getDate() + daysLater);
const timeOf = (date: Date): string => date.toTimeString().slice(0, 5);

function isUnderADay(from: Date, to: Date): boolean {
  const dayLater = new Date(from);
  dayLater.setDate(from.getDate() + 1);
  return to < dayLater;
}

function intervalsOn(day: Date, spans: [Date, Date, ...unknown[]][]): Interval[] {
  const tomorrow = midnight(day, 1);
  return spans.flatMap(([from, to]): Interval[] => {
    if (to <= day || from >= tomorrow) return [];
    // An evening that runs past midnight belongs to the day on which it starts.
    if (isUnderADay(from, to) && from < day) return [];
    const closes = to < tomorrow || (isUnderADay(from, to) && to > tomorrow) ? timeOf(to) : '24:00';
    return [[from < day ? '00:00' : timeOf(from), closes]];
  });
}

/**
 * An `opening_hours` tag as it applies around a date. Null when it cannot be read or leaves any time
 * open to doubt ("18:00+", "by appointment"), since hours are never guessed.
 */
export function readHours(value: string | undefined, nowMs: number): Hours | null {
  if (!value || value.length > MAX_LENGTH) return null;
  const now = new Date(nowMs);
  const monday = midnight(now, -((now.getDay() + 6) % 7));
  let spans;
  try {
    const schedule = new OpeningHours(
      ALWAYS_OPEN.test(value.trim()) ? '24/7' : withoutHolidays(value),
    );
    spans = schedule.getOpenIntervals(midnight(monday, -2), midnight(monday, 7 * WEEKS + 2));
  } catch {
    return null;
  }
  if (spans.some(([, , unknown]) => unknown)) return null;

  const hours = weekOf((weekday) => {
    const [first = [], second, third] = Array.from({ length: WEEKS }, (_, week) =>
      intervalsOn(midnight(monday, 7 * week + WEEKDAYS.indexOf(weekday)), spans),
    );
    return second && String(second) === String(third) ? second : first;
  });
  return Object.values(hours).every(({ length }) => length <= MAX_INTERVALS_A_DAY) ? hours : null;
}
