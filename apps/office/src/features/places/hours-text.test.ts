import { expect, test } from 'vitest';
import { formatDay, parseDay } from './hours-text';

test.each([
  ['06:00-22:00', '06:00-22:00'],
  ['6h à 22h30', '06:00-22:30'],
  ['6 H – 22 H', '06:00-22:00'],
  ['6-12 et 14.30-2', '06:00-12:00, 14:30-02:00'],
  ['00:00 to 24:00', '00:00-24:00'],
  [' ', ''],
  ['Fermé', ''],
])('%j reads as %j', (typed, clean) => {
  expect(formatDay(parseDay(typed)!)).toBe(clean);
});

test.each([
  '6',
  '6am-10pm',
  '06:60-22:00',
  '24:00-06:00',
  '6-24:30',
  '6h5-7',
  '1-2,'.repeat(6) + '3-4',
])('%j is refused rather than guessed at', (typed) => expect(parseDay(typed)).toBeNull());
