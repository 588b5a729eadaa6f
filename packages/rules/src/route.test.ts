import { expect, test } from 'vitest';
import { straightRoute } from './route';

test('a straight line is the great-circle distance at 50 km/h', () => {
  expect(
    straightRoute([
      { lng: 2.42, lat: 6.37 },
      { lng: 1.22, lat: 6.13 },
    ]),
  ).toEqual({
    distanceM: 135_299,
    durationS: 9742,
    geometry: [
      [2.42, 6.37],
      [1.22, 6.13],
    ],
    kind: 'straight',
  });
});
