import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instantOf, wallClock } from './country';

test.each([
  ['BJ', 'Africa/Porto-Novo'],
  ['TG', 'Africa/Lome'],
])("%s's fixed offset agrees with the zone database, both ways", (country, timeZone) => {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(fc.integer({ min: 29_000_000, max: 35_000_000 }), (minutes) => {
      const shown = wallClock(minutes * 60_000, country);
      expect(`${shown.date} ${shown.time}`).toBe(format.format(minutes * 60_000));
      expect(instantOf(shown, country)).toBe(minutes * 60_000);
    }),
  );
});
