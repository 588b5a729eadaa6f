import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { reading } from '../test/ground';
import type { Reading } from './reading';
import { ageSpeed, inUnit, NO_SPEED, readSpeed } from './speed';

function replay(readings: Reading[], limitAt: (index: number) => number = () => 50) {
  let state = NO_SPEED;
  const steps = readings.map((next, index) => {
    const result = readSpeed(state, next, limitAt(index));
    state = result.state;
    return { ...result, atMs: next.atMs };
  });
  return {
    state,
    shown: steps.map((step) => step.state.latest?.speedKmh ?? '--'),
    levels: steps.map((step) => step.state.level),
    alertSeconds: steps.filter((step) => step.alert).map((step) => step.atMs / 1000),
  };
}

const everySecond = (speeds: number[]) => speeds.map((kmh, second) => reading(second, kmh));
const steady = (kmh: number, seconds: number) => Array<number>(seconds).fill(kmh);

describe('colour', () => {
  test.each([
    [50, 55, 'normal'],
    [50, 55.4, 'normal'],
    [50, 55.6, 'amber'],
    [50, 65, 'amber'],
    [50, 66, 'red'],
    [3, 9, 'normal'],
    [3, 10, 'amber'],
  ])('at a limit of %d, %d km/h is %s', (limitKmh, speedKmh, level) => {
    const { state, alertSeconds } = replay(everySecond(steady(speedKmh, 2)), () => limitKmh);
    expect(state.level).toBe(level);
    expect(alertSeconds).toEqual(level === 'normal' ? [] : [1]);
  });

  test('rises on the second reading and falls on the first', () => {
    const { levels } = replay(everySecond([60, 60, 70, 70, 60, 50]));
    expect(levels).toEqual(['normal', 'amber', 'amber', 'red', 'amber', 'normal']);
  });

  test('is decided in km/h when the display is in mph', () => {
    const speeds = [40, 55, 65, 70];
    const { levels } = replay(everySecond(speeds.flatMap((kmh) => [kmh, kmh])));
    expect(inUnit(50, 'mph')).toBe(31);
    expect(speeds.map((kmh) => inUnit(kmh, 'mph'))).toEqual([25, 34, 40, 43]);
    expect([1, 3, 5, 7].map((i) => levels[i])).toEqual(['normal', 'normal', 'amber', 'red']);
  });
});

describe('alerts', () => {
  test.each([400, 120])(
    'a spike to %d km/h raises nothing, and a steady 70 raises one',
    (spike) => {
      const { levels, alertSeconds } = replay(everySecond([30, 30, spike, 30, ...steady(70, 20)]));
      expect(levels.slice(0, 5)).toEqual(Array(5).fill('normal'));
      expect(alertSeconds).toEqual([5]);
    },
  );

  test('amber and red share one cooldown of 30 s', () => {
    const { alertSeconds } = replay(everySecond([...steady(60, 10), ...steady(80, 55)]));
    expect(alertSeconds).toEqual([1, 31, 61]);
  });

  test('a repeated or older fix is not a second reading', () => {
    const { levels } = replay([reading(10, 70), reading(10, 70), reading(9, 70)]);
    expect(levels).toEqual(['normal', 'normal', 'normal']);
  });

  test('two readings with "--" between them are not in a row', () => {
    expect(replay([reading(0, 70), reading(5, 70)]).alertSeconds).toEqual([5]);
    expect(replay([reading(0, 70), reading(5.001, 70)]).alertSeconds).toEqual([]);
  });

  test('a limit that drops for one reading raises nothing; one that stays down does', () => {
    const readings = everySecond(steady(85, 6));
    expect(replay(readings, (i) => (i === 2 ? 30 : 90)).alertSeconds).toEqual([]);
    expect(replay(readings, (i) => (i >= 2 ? 50 : 90)).alertSeconds).toEqual([3]);
    expect(replay(readings, (i) => (i === 0 ? 50 : 90)).alertSeconds).toEqual([]);
  });

  test('a clock set back an hour does not silence the next hour', () => {
    const alerted = replay([reading(3600, 70), reading(3601, 70)]).state;
    const first = readSpeed(ageSpeed(alerted, 3_607_000), reading(40, 70), 50);
    expect(readSpeed(first.state, reading(41, 70), 50).alert).toBe(true);
  });

  test('never two within 30 s, nor one below 10 km/h', () => {
    const step = fc.record({
      gapS: fc.constantFrom(-2, 0, 0.2, 1, 1, 1, 1, 3, 5, 6, 29),
      kmh: fc.oneof(fc.integer({ min: -4, max: 14 }), fc.integer({ min: 15, max: 420 })),
      accuracyM: fc.constantFrom(5, 5, 5, 30, 31, null),
      limitKmh: fc.constantFrom(1, 3, 30, 50, 90),
    });
    let alerts = 0;
    fc.assert(
      fc.property(fc.array(step, { minLength: 100, maxLength: 200 }), (steps) => {
        let [state, second, lastAlertMs] = [NO_SPEED, 0, -Infinity];
        for (const { gapS, kmh, accuracyM, limitKmh } of steps) {
          const next = reading((second += gapS), kmh, { accuracyM });
          const result = readSpeed(state, next, limitKmh);
          state = result.state;
          if (!result.alert) continue;
          expect(kmh).toBeGreaterThanOrEqual(Math.max(10, limitKmh + 6));
          expect(next.atMs - lastAlertMs).toBeGreaterThanOrEqual(30_000);
          lastAlertMs = next.atMs;
          alerts += 1;
        }
      }),
    );
    expect(alerts).toBeGreaterThan(100);
  });
});

describe('"--"', () => {
  test('stands for an unknown speed, until one is known', () => {
    const readings = [-1, null, NaN, 19.44].map((speedMs, i) => reading(i, 0, { speedMs }));
    expect(replay(readings).shown).toEqual(['--', '--', '--', 70]);
  });

  test.each([
    [30, 70],
    [30.1, '--'],
    [-1, '--'],
  ])('an accuracy of %d m shows %s', (accuracyM, shown) => {
    expect(replay([reading(0, 70, { accuracyM })]).shown).toEqual([shown]);
  });

  test('appears, in a neutral colour, after more than 5 s without a fix', () => {
    const { state } = replay(everySecond([70, 70]));
    expect(ageSpeed(state, 6000).level).toBe('red');
    expect(ageSpeed(state, 6001)).toMatchObject({ latest: null, level: 'normal' });
  });

  test('lasts through 40 s of poor accuracy, with no second alert', () => {
    const poor = steady(70, 40).map((kmh, i) => reading(2 + i, kmh, { accuracyM: 80 }));
    const { shown, alertSeconds } = replay([...everySecond([70, 70]), ...poor]);
    expect(new Set(shown.slice(7))).toEqual(new Set(['--']));
    expect(alertSeconds).toEqual([1]);
  });
});
