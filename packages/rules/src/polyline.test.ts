import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { LngLat } from './geo';
import { decodePolyline, encodePolyline } from './polyline';

test('writes latitude first, as every other reader of the format expects', () => {
  const line: LngLat[] = [
    [-120.2, 38.5],
    [-120.95, 40.7],
  ];
  expect(encodePolyline(line)).toBe('_p~iF~ps|U_ulLnnqC');
});

test.each([5, 6] as const)('a line of %i digits comes back as it went', (digits) => {
  const scale = 10 ** digits;
  const degrees = (max: number) =>
    fc.integer({ min: -max * scale, max: max * scale }).map((units) => units / scale);
  fc.assert(
    fc.property(fc.array(fc.tuple(degrees(180), degrees(90))), (line) => {
      expect(decodePolyline(encodePolyline(line, digits), digits)).toEqual(line);
    }),
  );
});
