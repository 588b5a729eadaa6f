import { distance, lineString, nearestPointOnLine } from '@turf/turf';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at } from '../test/ground';
import { toLngLat, toPoint } from './geo';
import { measureLine, pointAlong, projectOnLine } from './line';

const metres = fc.integer({ min: -3000, max: 3000 });
const vertex = fc.tuple(metres, metres).map(([east, north]) => at(east, north));

test('projects as Turf does, to the metre', () => {
  const vertices = fc.uniqueArray(vertex, { minLength: 2, maxLength: 8, selector: String });
  fc.assert(
    fc.property(vertices, vertex, (vertices, position) => {
      const line = measureLine(vertices);
      const { alongM, offsetM } = projectOnLine(line, toPoint(position));
      const units = { units: 'metres' } as const;
      const expectedM = nearestPointOnLine(lineString(vertices), position, units).properties.dist;
      expect(Math.abs(offsetM - expectedM)).toBeLessThan(1);
      const reachedM = distance(toLngLat(pointAlong(line, alongM)), position, units);
      expect(Math.abs(reachedM - expectedM)).toBeLessThan(1);
    }),
  );
});

test('takes the first passage of a line that comes back on itself', () => {
  const line = measureLine([at(0, 0), at(1000, 0), at(0, 0)]);
  expect(projectOnLine(line, toPoint(at(300, 40))).alongM).toBeCloseTo(300, 0);
  expect(pointAlong(line, 300).headingDeg).toBeCloseTo(90);
  expect(pointAlong(line, 1700).headingDeg).toBeCloseTo(270);
});

test('copes with a single vertex, repeated vertices and distances past the ends', () => {
  expect(projectOnLine(measureLine([at(0, 0)]), toPoint(at(0, 25))).offsetM).toBeCloseTo(25);
  const line = measureLine([at(0, 0), at(0, 0), at(0, 100), at(0, 100)]);
  expect(toLngLat(pointAlong(line, -5))).toEqual(at(0, 0));
  expect(toLngLat(pointAlong(line, 500))).toEqual(at(0, 100));
});
