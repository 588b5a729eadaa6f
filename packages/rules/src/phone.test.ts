import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, normalisePhone } from './phone';

test.each([
  ['01 97 12 34 56', 'BJ', '+2290197123456'],
  ['97 12 34 56', 'BJ', '+2290197123456'],
  ['01 23 45 67', 'BJ', '+2290101234567'],
  ['90.11.23.45', 'TG', '+22890112345'],
  ['00228 90-11-23-45', 'BJ', '+22890112345'],
  ['22890112345', undefined, '+22890112345'],
  ['\u202a(+229) 01\u00a097\u201112 34 56\u202c', undefined, '+2290197123456'],
  ['197 12 34 56', 'BJ', null],
  ['02 97 12 34 56', 'BJ', null],
  ['01 90 11 23 45', 'TG', null],
  ['97123456', undefined, null],
  ['+233 24 123 4567', 'TG', null],
  ['97 12 34 5x', 'BJ', null],
])('%s with the picker on %s is %s', (typed, country, expected) => {
  expect(normalisePhone(typed, country)).toBe(expected);
});

test('a number survives being shown and typed back', () => {
  const numbers = fc.tuple(fc.constantFrom('+22901', '+228'), fc.stringMatching(/^\d{8}$/));
  fc.assert(
    fc.property(numbers, ([prefix, digits]) => {
      expect(normalisePhone(formatPhone(prefix + digits))).toBe(prefix + digits);
    }),
  );
});
