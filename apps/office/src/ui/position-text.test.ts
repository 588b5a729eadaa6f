import { expect, test } from 'vitest';
import { formatPosition, parsePosition } from './position-text';

test.each([
  '6.3654, 2.4183',
  '6.3654,2.4183',
  '6,3654; 2,4183',
  '6,3654, 2,4183',
  '6,3654,2,4183',
  '6,3654 2,4183',
  '6.3654\t2.4183',
  ' (6.3654°, 2.4183°) ',
])('%j is a point in Cotonou', (text) => {
  expect(parsePosition(text)).toEqual([2.4183, 6.3654]);
});

test.each(['', '6.3654', '6,37', '6.3, 2.4, 12', '96.1, 2.4', 'Cotonou'])(
  '%j is not a position',
  (text) => expect(parsePosition(text)).toBeNull(),
);

test('a position west of Greenwich reads back as it was written', () => {
  expect(parsePosition(formatPosition([-0.1234567, 11.05]))).toEqual([-0.123457, 11.05]);
});
