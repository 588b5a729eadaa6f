import type { Course } from '@carpool/rules/carpool/course';
import type { Point } from '@carpool/rules/geo';
import { cellAt, cellsInReach } from './grid';

export interface Departure {
  id: string;
  departMs: number;
  seatsLeft: number;
  /** The trip's public summary as JSON, less its closing brace. */
  openJson: string;
}

/** A route, and the open trips that take it, earliest first. */
export interface Line {
  routeId: string;
  course: Course;
  departures: Departure[];
  /** Their times again, side by side in memory, where they are several times quicker to search. */
  timesMs: number[];
}

/** The position of a line's first departure at or after a time. */
export function firstFrom({ timesMs }: Line, atMs: number): number {
  let low = 0;
  for (let high = timesMs.length; low < high;) {
    const middle = (low + high) >> 1;
    if ((timesMs[middle] ?? Infinity) < atMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * The open trips, grouped by route. Geometry is the costly part of a search, and it is asked once
 * for each route, however many trips take it.
 */
export class TripIndex {
  readonly #lines = new Map<string, Line>();
  readonly #cells = new Map<number, Set<Line>>();
  readonly #trips = new Map<string, { line: Line; departure: Departure }>();

  courseOf(routeId: string): Course | undefined {
    return this.#lines.get(routeId)?.course;
  }

  /** The trip must not be in the index already. */
  add(departure: Departure, routeId: string, course: Course): void {
    const line = this.#lines.get(routeId) ?? this.#open(routeId, course);
    const position = firstFrom(line, departure.departMs);
    line.departures.splice(position, 0, departure);
    line.timesMs.splice(position, 0, departure.departMs);
    this.#trips.set(departure.id, { line, departure });
  }

  remove(id: string): void {
    const trip = this.#trips.get(id);
    if (!trip) return;
    const { line, departure } = trip;
    this.#trips.delete(id);
    const position = line.departures.indexOf(departure, firstFrom(line, departure.departMs));
    line.departures.splice(position, 1);
    line.timesMs.splice(position, 1);
    if (line.departures.length > 0) return;
    this.#lines.delete(line.routeId);
    for (const key of cellsInReach(line.course)) this.#cells.get(key)?.delete(line);
  }

  /** The lines that may pass near both points. None that does is left out. */
  linesNear(from: Point, to: Point): Line[] {
    const [a, b] = [from, to].map((point) => this.#cells.get(cellAt(point)));
    if (!a || !b) return [];
    const [few, many] = a.size < b.size ? [a, b] : [b, a];
    const lines: Line[] = [];
    for (const line of few) if (many.has(line)) lines.push(line);
    return lines;
  }

  #open(routeId: string, course: Course): Line {
    const line: Line = { routeId, course, departures: [], timesMs: [] };
    this.#lines.set(routeId, line);
    for (const key of cellsInReach(course)) {
      this.#cells.set(key, (this.#cells.get(key) ?? new Set<Line>()).add(line));
    }
    return line;
  }
}
