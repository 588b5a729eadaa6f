import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openState, weekdayAt, weekOf } from './hours';

const week = (days) => weekOf((day) => days[day] ?? []);
const at = (hours, iso, country = 'TG') => openState({ hours, country }, Date.parse(iso));

test('Friday 06:00–02:00 at 01:30 UTC on Saturday is open in Lomé and closed in Cotonou', () => {
  const hours = week({ fri: [['06:00', '02:00']] });
  expect(at(hours, '2027-01-09T01:30Z', 'TG')).toEqual({
    state: 'open',
    until: { weekday: 'sat', time: '02:00', inDays: 0 },
  });
  expect(at(hours, '2027-01-09T01:30Z', 'BJ')).toEqual({
    state: 'closed',
    until: { weekday: 'fri', time: '06:00', inDays: 6 },
  });
});

test.each([
  ['2027-01-11T07:59:59Z', 'closed', '08:00'],
  ['2027-01-11T08:00:00Z', 'open', '12:00'],
  ['2027-01-11T12:00:00Z', 'closed', '15:00'],
  ['2027-01-11T23:59:00Z', 'open', '03:00'],
  ['2027-01-11T00:30:00Z', 'open', '01:00'],
])('at %s it is %s until %s', (iso, state, time) => {
  const hours = week({
    sun: [['20:00', '01:00']],
    mon: [
      ['15:00', '24:00'],
      ['08:00', '12:00'],
    ],
    tue: [['00:00', '03:00']],
  });
  expect(at(hours, iso)).toMatchObject({ state, until: { time } });
});

test('missing hours are unknown, and some hours never change', () => {
  const now = '2027-01-10T23:30Z';
  expect(at(null, now)).toEqual({ state: 'unknown' });
  expect(at(week({}), now)).toEqual({ state: 'closed', until: null });
  expect(
    at(
      weekOf(() => [['00:00', '24:00']]),
      now,
    ),
  ).toEqual({ state: 'open', until: null });
  expect(
    at(
      weekOf(() => [['06:00', '06:00']]),
      now,
    ),
  ).toEqual({ state: 'open', until: null });
  expect([weekdayAt(Date.parse(now), 'TG'), weekdayAt(Date.parse(now), 'BJ')]).toEqual([
    'sun',
    'mon',
  ]);
});

test('the state flips exactly when it says that it will', () => {
  const time = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:00`);
  const day = fc.array(fc.tuple(time, time), { maxLength: 2 });
  const days = fc.record({ mon: day, tue: day, sat: day, sun: day });
  fc.assert(
    fc.property(days, fc.nat(7 * 24), (stated, hour) => {
      const place = { hours: week(stated), country: 'TG' };
      const nowMs = Date.UTC(2027, 0, 11, hour);
      const { state, until } = openState(place, nowMs);
      fc.pre(until !== null);
      const changeMs = Date.UTC(
        2027,
        0,
        11 + Math.floor(hour / 24) + until.inDays,
        parseInt(until.time),
      );
      expect(openState(place, changeMs - 1).state).toBe(state);
      expect(openState(place, changeMs).state).not.toBe(state);
    }),
  );
});
