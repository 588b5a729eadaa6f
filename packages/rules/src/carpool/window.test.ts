import { expect, it } from 'vitest';
import { isWithin, windowOf } from './window';

it.each([
  ['BJ', '06:00', '10:00', '08T04:59:59', false],
  ['BJ', '06:00', '10:00', '08T05:00:00', true],
  ['BJ', '06:00', '10:00', '08T09:00:59', true],
  ['BJ', '06:00', '10:00', '08T09:01:00', false],
  ['TG', '06:00', '10:00', '08T05:00:00', false],
  ['TG', '06:00', '10:00', '08T10:00:00', true],
  ['TG', '07:00', '07:00', '08T07:00:00', true],
  ['TG', '07:00', '07:00', '08T07:01:00', false],
  ['TG', '22:00', '02:00', '08T01:00:00', false],
  ['TG', '22:00', '02:00', '08T23:00:00', true],
  ['TG', '22:00', '02:00', '09T02:00:00', true],
  ['TG', '22:00', '02:00', '09T02:01:00', false],
  ['BJ', null, null, '07T23:00:00', true],
  ['BJ', null, null, '08T23:00:00', false],
  ['TG', '18:00', null, '08T23:59:00', true],
  ['TG', null, '06:00', '08T00:00:00', true],
] as const)(
  'in %s on the 8th, %s to %s holds %s UTC: %s',
  (country, timeFrom, timeTo, at, held) => {
    const window = windowOf({ date: '2027-01-08', timeFrom, timeTo }, country);
    expect(isWithin(window, Date.parse(`2027-01-${at}Z`))).toBe(held);
  },
);
