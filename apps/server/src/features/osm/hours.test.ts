import { readFileSync } from 'node:fs';
import { openState, weekOf } from '@carpool/rules/hours';
import { MINUTE_MS } from '@carpool/rules/time';
import { expect, test } from 'vitest';
import { hasRealData, realData } from '../../../test/real-data';
import { readHours } from './hours';

const WEDNESDAY = Date.parse('2027-01-13T12:00Z');
const days = (given) => weekOf((weekday) => given[weekday] ?? given.other ?? []);

test.each([
  ['24/7', { other: [['00:00', '24:00']] }],
  ['24h/24 7j/7', { other: [['00:00', '24:00']] }],
  ['Fr 06:00-02:00', { fri: [['06:00', '02:00']] }],
  ['Su 22:00-06:00', { sun: [['22:00', '06:00']] }],
  ['Mo 18:00-24:00', { mon: [['18:00', '24:00']] }],
  ['Su,PH 08:00-12:00', { sun: [['08:00', '12:00']] }],
  [
    'PH off; Mo 08:00-12:00,15:00-18:00',
    {
      mon: [
        ['08:00', '12:00'],
        ['15:00', '18:00'],
      ],
    },
  ],
  ['08:00-20:00; Su,PH off', { sun: [], other: [['08:00', '20:00']] }],
  ['08:00-20:00; PH,Su off', { sun: [], other: [['08:00', '20:00']] }],
  ['08:00-20:00; Jan 13 off', { other: [['08:00', '20:00']] }],
  ['Sa 06:00-24:00; Su 00:00-20:00', { sat: [['06:00', '24:00']], sun: [['00:00', '20:00']] }],
])('reads %s', (value, expected) => expect(readHours(value, WEDNESDAY)).toEqual(days(expected)));

test.each([undefined, '', 'PH off', 'selon arrivage', '"sur rendez-vous"', 'Mo-Sa 18:00+'])(
  'invents no hours for %s',
  (value) => expect(readHours(value, WEDNESDAY)).toBeNull(),
);

test.skipIf(!hasRealData)('real tags are open and closed at the right times all week', () => {
  const { from, to, cases } = JSON.parse(readFileSync(realData('opening-hours.json'), 'utf8'));
  const at = (time: string) => Date.parse(`${time}Z`);
  expect(cases.length).toBeGreaterThan(0);
  for (const { value, intervals } of cases) {
    const hours = readHours(value, WEDNESDAY);
    expect(hours === null, value).toBe(intervals.some(({ unknown }) => unknown));
    const wrong = [];
    for (let nowMs = at(from); hours && nowMs < at(to); nowMs += 15 * MINUTE_MS) {
      const open = intervals.some((span) => at(span.from) <= nowMs && nowMs < at(span.to));
      const { state } = openState({ hours, country: 'TG' }, nowMs);
      if ((state === 'open') !== open) wrong.push(new Date(nowMs));
    }
    expect(wrong, value).toEqual([]);
  }
});
