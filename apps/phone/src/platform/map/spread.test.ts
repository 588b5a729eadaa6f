import { spreadApart } from './spread';
import { offsetOf, pointAt } from './viewport';

const VIEW = { centre: { lat: 6.37, lng: 2.39 }, zoom: 14, bearing: 0 };
const SIZE = { width: 36, height: 34 };

const spread = (...spots: [x: number, y: number][]) =>
  spreadApart(
    spots.map(([x, y]) => pointAt({ x, y }, VIEW)),
    VIEW,
    SIZE,
  )
    .map((pin) => offsetOf(pin, VIEW))
    .map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`);

test('pins that would cover each other stand side by side, and the others stay put', () => {
  expect(spread([110, 15], [100, 10], [104, 80], [200, 10])).toEqual([
    '87 10',
    '123 15',
    '104 80',
    '200 10',
  ]);
  expect(spread([50, 9], [50, 9], [50, 9])).toEqual(['14 9', '50 9', '86 9']);
});
