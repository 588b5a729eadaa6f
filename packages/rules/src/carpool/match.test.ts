import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { METRES_PER_DEGREE, toLngLat, type Point } from '../geo';
import { measureLine, projectOnLine } from '../line';
import { MINUTE_MS } from '../time';
import { courseOf, spotsNear } from './course';
import { journeyBetween, matchCourse } from './match';

/** So many kilometres north and east of a point on the equator. */
const km = (north: number, east = 0): Point => ({
  lat: (north * 1000) / METRES_PER_DEGREE,
  lng: (east * 1000) / METRES_PER_DEGREE,
});

function course(kind: 'road' | 'straight', vertices: Point[], stops: number[] = []) {
  const points = [0, ...stops, vertices.length - 1].map((vertex) => ({
    ...vertices[vertex]!,
    label: `P${vertex}`,
    vertex,
  }));
  return courseOf(points, { kind, geometry: vertices.map(toLngLat), durationMin: 400 });
}

const north = Array.from({ length: 41 }, (_, i) => km(i * 10));
const road = course('road', north);
const match = (from: Point, to: Point, on = road) => matchCourse(on, journeyBetween(from, to));

describe('near', () => {
  it.each([
    [2, 1000],
    [4, 1000],
    [20, 5000],
    [60, 15_000],
    [400, 15_000],
  ])('on a journey of %i km is %i m', (length, radiusM) => {
    expect(journeyBetween(km(0), km(length)).radiusM).toBeCloseTo(radiusM);
  });

  it.each([
    [14.9, true],
    [15.1, false],
  ])('decides for an end %f km off the road', (east, found) => {
    expect(match(km(100, east), km(300)) !== null).toBe(found);
    expect(match(km(100), km(300, east)) !== null).toBe(found);
  });
});

describe('a road route', () => {
  it('takes a passenger between its vertices, with the gap and the time', () => {
    const found = match(km(105, 2), km(295))!;
    expect(found.pickup.label).toBeNull();
    expect(found.pickup.gapM).toBeCloseTo(2000, -1);
    expect([found.pickupDelayMs, found.dropoffDelayMs]).toEqual([105 * MINUTE_MS, 295 * MINUTE_MS]);
  });

  it('never takes one who goes the other way, however short the journey', () => {
    expect(match(km(300), km(100))).toBeNull();
    expect(match(km(0.5), km(0.2))).toBeNull();
    expect(match(km(399.9), km(399.4))).toBeNull();
    expect(match(km(0.2), km(0.9))).not.toBeNull();
  });

  it('prefers a named point unless the road is a kilometre closer', () => {
    expect(match(km(0.9), km(400))).toMatchObject({ pickup: { label: 'P0' }, pickupDelayMs: 0 });
    expect(match(km(1.1), km(400))!.pickup.label).toBeNull();
  });

  it('serves both directions of a stretch that it drives twice', () => {
    const detour = course('road', [km(0), km(50), km(100), km(150), km(100), km(50), km(50, 80)]);
    const out = match(km(60), km(120), detour)!;
    const back = match(km(120), km(60), detour)!;
    expect(out.pickup.alongM).toBeCloseTo(60_000, -1);
    expect(back.dropoff.alongM).toBeCloseTo(240_000, -1);
  });

  it('finds the same nearest distance as a scan of every segment', () => {
    const coordinate = fc.integer({ min: 0, max: 60_000 }).map((metres) => metres / 1000);
    const anywhere = fc.tuple(coordinate, coordinate).map(([n, e]) => km(n, e));
    const line = fc.array(anywhere, { minLength: 2, maxLength: 60, size: 'max' });
    fc.assert(
      fc.property(line, anywhere, (vertices, position) => {
        const { offsetM } = projectOnLine(measureLine(vertices.map(toLngLat)), position);
        const gaps = spotsNear(course('road', vertices), position, 2000).map((spot) => spot.gapM);
        if (offsetM > 2001) expect(gaps).toEqual([]);
        if (offsetM < 1999) expect(Math.abs(Math.min(...gaps) - offsetM)).toBeLessThan(1);
      }),
    );
  });
});

describe('a straight line', () => {
  const line = course('straight', [km(0), km(20), km(120), km(400)], [1, 2]);

  it('matches its named points in order only', () => {
    expect(match(km(20), km(120), line)).toMatchObject({
      pickup: { label: 'P1' },
      dropoff: { label: 'P2' },
      pickupDelayMs: 20 * MINUTE_MS,
    });
    expect(match(km(120), km(20), line)).toBeNull();
  });

  it('is not a road that passes by', () => {
    expect(match(km(200), km(400), line)).toBeNull();
  });
});
