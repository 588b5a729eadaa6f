import { MAX_INTERVALS_PER_DAY } from '@carpool/contract/places/schemas';
import type { Interval } from '@carpool/rules/hours';

const TIME = String.raw`(\d{1,2})\s*(?:[:h.]\s*(\d{2})?)?`;
const INTERVAL = new RegExp(String.raw`^${TIME}\s*(?:[-–—]|à|a|to)\s*${TIME}$`, 'i');

function timeOf(hour = '', minute = '00'): string | null {
  const time = `${hour.padStart(2, '0')}:${minute}`;
  return time <= '24:00' && minute < '60' ? time : null;
}

function parseInterval(text: string): Interval | null {
  const match = INTERVAL.exec(text.trim());
  const opens = match && timeOf(match[1], match[2]);
  const closes = match && timeOf(match[3], match[4]);
  return opens && closes && opens !== '24:00' ? [opens, closes] : null;
}

/** One day's hours, such as `06:00-12:00, 14:00-22:00` or `6h à 22h30`. Empty means closed. */
export function parseDay(text: string): Interval[] | null {
  if (/^(ferm[ée]e?|closed)?$/i.test(text.trim())) return [];
  const intervals = text.split(/[,;]|\bet\b|\band\b/).map(parseInterval);
  const readable = intervals.every((interval) => interval !== null);
  return readable && intervals.length <= MAX_INTERVALS_PER_DAY ? intervals : null;
}

export const formatDay = (intervals: Interval[]): string =>
  intervals.map((interval) => interval.join('-')).join(', ');
