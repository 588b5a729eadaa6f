import type { TripSearch } from '@carpool/contract/carpool/inputs';
import type { TripResults } from '@carpool/contract/carpool/schemas';
import { id as uuid } from '@carpool/contract/shapes';
import type { Spot } from '@carpool/rules/carpool/course';
import { journeyBetween, matchCourse, type Match } from '@carpool/rules/carpool/match';
import { windowOf } from '@carpool/rules/carpool/window';
import { UTC_OFFSET_MS, type Country } from '@carpool/rules/country';
import { DAY_MS, MINUTE_MS, toIso } from '@carpool/rules/time';
import { z } from 'zod';
import { readCursor, toPage } from '../../db/paging';
import { firstFrom, type Departure, type Line, type TripIndex } from './trip-index';
import { countryOf } from './trip-routes';

const OTHER_DAYS = 3;
const pageKey = z.tuple([z.int(), uuid]);

interface Hit {
  pickupMs: number;
  departure: Departure;
  match: Match;
}

const comesAfter = (hit: Hit, pickupMs: number, id: string): boolean =>
  hit.pickupMs > pickupMs || (hit.pickupMs === pickupMs && hit.departure.id > id);

function insertInOrder(hits: Hit[], hit: Hit): void {
  let at = hits.length;
  for (let last; at > 0 && (last = hits[at - 1]); at--) {
    if (!comesAfter(last, hit.pickupMs, hit.departure.id)) break;
    hits[at] = last;
  }
  hits[at] = hit;
}

/** The first `limit + 1` trips in the window, by pick-up time. */
function earliestHits(lines: Line[], query: TripSearch, country: Country, nowMs: number): Hit[] {
  const journey = journeyBetween(query.from, query.to);
  const window = windowOf(query, country);
  const [afterMs, afterId] = readCursor(query.cursor, pageKey) ?? [-Infinity, ''];
  const startMs = Math.max(window.startMs, afterMs);
  // Once the page is full, nothing later than its last trip can enter it.
  let latestMs = window.endMs - 1;
  const hits: Hit[] = [];

  for (const line of lines) {
    const { course, departures, timesMs } = line;
    const first = firstFrom(line, Math.max(nowMs, startMs - course.durationMin * MINUTE_MS));
    const match = (timesMs[first] ?? Infinity) <= latestMs && matchCourse(course, journey);
    if (!match) continue;

    for (let i = first; i < timesMs.length; i++) {
      const pickupMs = (timesMs[i] ?? Infinity) + match.pickupDelayMs;
      if (pickupMs > latestMs) break;
      const departure = departures[i];
      if (pickupMs < startMs || !departure || departure.seatsLeft < query.seats) continue;
      const hit = { pickupMs, departure, match };
      if (!comesAfter(hit, afterMs, afterId)) continue;
      insertInOrder(hits, hit);
      if (hits.length > query.limit + 1) hits.pop();
      latestMs = hits[query.limit]?.pickupMs ?? latestMs;
    }
  }
  return hits;
}

function otherDays(
  lines: Line[],
  query: TripSearch,
  country: Country,
  nowMs: number,
): TripResults['otherDays'] {
  const journey = journeyBetween(query.from, query.to);
  const counts = new Map<number, number>();
  for (const { course, departures } of lines) {
    const match = matchCourse(course, journey);
    if (!match) continue;
    for (const { departMs, seatsLeft } of departures) {
      if (departMs < nowMs || seatsLeft < query.seats) continue;
      const day = Math.floor((departMs + match.pickupDelayMs + UTC_OFFSET_MS[country]) / DAY_MS);
      counts.set(day, (counts.get(day) ?? 0) + 1);
    }
  }
  const asked = Date.parse(query.date) / DAY_MS;
  return [...counts]
    .sort(([a], [b]) => Math.abs(a - asked) - Math.abs(b - asked) || b - a)
    .slice(0, OTHER_DAYS)
    .sort(([a], [b]) => a - b)
    .map(([day, count]) => ({ date: toIso(day * DAY_MS).slice(0, 10), count }));
}

const meetingJson = ({ label, gapM }: Spot, atMs: number, country: Country): string =>
  `{"label":${JSON.stringify(label)},"gapM":${Math.round(gapM)},"at":"${toIso(atMs)}","country":"${country}"}`;

/** The reply to a search, as JSON. Nearly all of it was serialised when each trip was indexed. */
export function searchTrips(index: TripIndex, query: TripSearch, nowMs: number): string {
  const [fromCountry, toCountry] = [countryOf(query.from), countryOf(query.to)];
  const lines = index.linesNear(query.from, query.to);
  const hits = earliestHits(lines, query, fromCountry, nowMs);
  if (hits.length === 0) {
    return JSON.stringify({ items: [], otherDays: otherDays(lines, query, fromCountry, nowMs) });
  }

  const page = toPage(hits, query.limit, (hit) => [hit.pickupMs, hit.departure.id]);
  const items = page.items.map(({ pickupMs, departure, match }) => {
    const pickup = meetingJson(match.pickup, pickupMs, fromCountry);
    const dropoff = meetingJson(
      match.dropoff,
      departure.departMs + match.dropoffDelayMs,
      toCountry,
    );
    return `${departure.openJson},"pickup":${pickup},"dropoff":${dropoff}}`;
  });
  const more = page.nextCursor ? `,"nextCursor":"${page.nextCursor}"` : '';
  return `{"items":[${items.join()}]${more}}`;
}
