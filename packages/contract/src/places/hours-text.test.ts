import { weekOf, WEEKDAYS } from '@carpool/rules/hours';
import { LANGUAGES } from '@carpool/rules/language';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDay, formatHours, parseDay, parseHours } from './hours-text';

test.each([
  ['24/7', 'Mon-Sun 00:00-24:00'],
  ['24h/24 et 7j/7', 'Mon-Sun 00:00-24:00'],
  ['7j/7 24h/24', 'Mon-Sun 00:00-24:00'],
  ['6h – 22h30', 'Mon-Sun 06:00-22:30'],
  ['Tous les jours de 6H à 2H', 'Mon-Sun 06:00-02:00'],
  ['du lundi au vendredi de 8h à 12h et de 15h à 19h', 'Mon-Fri 08:00-12:00, 15:00-19:00'],
  ['8h-18h du lundi au vendredi, 8h-12h le samedi', 'Mon-Fri 08:00-18:00; Sat 08:00-12:00'],
  ['Lun.-Sam. : 7h-20h / Dim. fermé', 'Mon-Sat 07:00-20:00'],
  ['Lun-Dim 7h-20h, fermé le dimanche', 'Mon-Sat 07:00-20:00'],
  ['7h-20h, fermé le dimanche', 'Mon-Sat 07:00-20:00'],
  ['Lun-Ven 8h-12h; Lun-Ven 15h-19h', 'Mon-Fri 08:00-12:00, 15:00-19:00'],
  ['Mo-Su 06:00-22:00; We off; PH off', 'Mon-Tue 06:00-22:00; Thu-Sun 06:00-22:00'],
  ['Sat-Mon 6am-12pm', 'Mon 06:00-12:00; Sat-Sun 06:00-12:00'],
  ['Mardis, jeudis 24h', 'Tue 00:00-24:00; Thu 00:00-24:00'],
])('%s', (typed, meaning) => {
  expect(formatHours(parseHours(typed)!, 'en')).toBe(meaning);
});

test.each([
  '8-6',
  '25h-26h',
  'Lun-Ven',
  '7j/7',
  'sur rendez-vous',
  '8h-18h sauf dimanche',
  'Jan-Mar 08:00-18:00',
  '8h-18h; Sam 8h-12h',
  'Lun 8h-12h; Mar',
  'fermé le dimanche',
])('%s is not guessed at', (typed) => {
  expect(parseHours(typed)).toBeNull();
});

test('exported hours read back exactly, in both languages', () => {
  const time = fc
    .tuple(fc.nat(23), fc.nat(59))
    .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));
  const day = fc.array(fc.tuple(time, fc.oneof(time, fc.constant('24:00'))), { maxLength: 6 });
  const week = fc
    .tuple(fc.tuple(day, day), fc.array(fc.nat(2), { minLength: 7, maxLength: 7 }))
    .map(([days, picks]) => weekOf((it) => days[picks[WEEKDAYS.indexOf(it)]!] ?? []));
  fc.assert(
    fc.property(week, fc.constantFrom(...LANGUAGES), (hours, language) => {
      expect(parseHours(formatHours(hours, language))).toEqual(hours);
    }),
  );
  expect(parseHours('Fermé')).toEqual(weekOf(() => []));
});

test('no mixture of its own words makes the parser throw', () => {
  const word = fc.constantFrom(
    'lun',
    'Su',
    '-',
    ' ',
    '24',
    'h',
    '/',
    '7',
    '08:30',
    'à',
    'fermé',
    ';',
    'pm',
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const hours = parseHours(words.join(''));
      if (hours) expect(parseHours(formatHours(hours, 'fr'))).toEqual(hours);
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['6h à 22h30', '06:00-22:30'],
  ['6 H – 22 H', '06:00-22:00'],
  ['6am-10pm', '06:00-22:00'],
  ['6h-12h et 14.30-2h', '06:00-12:00, 14:30-02:00'],
  ['00:00 to 24:00', '00:00-24:00'],
  ['24h/24', '00:00-24:00'],
  [' ', ''],
  ['Fermé', ''],
])('a day of %j reads as %j', (typed, clean) => {
  expect(formatDay(parseDay(typed)!)).toBe(clean);
});

test.each([
  '6',
  '06:60-22:00',
  '24:00-06:00',
  '6h-24:30',
  '6h5-7h',
  '1h-2h,'.repeat(6) + '3h-4h',
  'Lun-Ven 8h-12h',
])('a day of %j is refused', (typed) => expect(parseDay(typed)).toBeNull());
