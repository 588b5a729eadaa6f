import { describe, expect, test } from 'vitest';
import { at, reading } from '../test/ground';
import { toPoint, type LngLat } from './geo';
import { advanceGuidance, SETTING_OFF } from './guidance';
import { nextManoeuvre, planGuidance, timeLeftS, type GuidancePlan } from './guidance-plan';
import type { Reading } from './reading';
import { straightRoute } from './route';
import type { Manoeuvre } from './route-step';
import { simulateDrive } from './simulated-drive';

/** A route with one manoeuvre at each vertex, and 100 s between one and the next. */
function planOf(geometry: LngLat[], turns: Manoeuvre[]): GuidancePlan {
  const steps = ['depart' as const, ...turns, 'arrive' as const].map((manoeuvre, i) => ({
    manoeuvre,
    geometryIndex: i,
    durationS: manoeuvre === 'arrive' ? 0 : 100,
  }));
  const { distanceM } = straightRoute(geometry.map(toPoint));
  return planGuidance({ kind: 'road', geometry, steps, distanceM, durationS: 600 });
}

function guide(plan: GuidancePlan, readings: Iterable<Reading>) {
  let state = SETTING_OFF;
  const statuses: string[] = [];
  const spoken: string[] = [];
  const progress: number[] = [];
  for (const next of readings) {
    const result = advanceGuidance(plan, state, next);
    state = result.state;
    progress.push(state.alongM);
    if (statuses.at(-1) !== state.status) statuses.push(state.status);
    if (result.cue) spoken.push(`${result.cue.stage} ${result.cue.step.manoeuvre}`);
  }
  return { state, statuses, spoken, progress };
}

const corners = [at(0, 0), at(3000, 0), at(3000, 1000), at(6000, 1000)];
const plan = planOf(corners, ['left', 'right']);
const along = (path: LngLat[], noiseM = 0, seed = 1) => [
  ...simulateDrive(path, { speedKmh: 54, noiseM, seed }),
];

describe('on course', () => {
  test.each([0, 10])('each manoeuvre is announced once per stage, with %d m of noise', (noiseM) => {
    const { statuses, spoken } = guide(plan, along(corners, noiseM));
    expect(statuses).toEqual(['on_course', 'arrived']);
    expect(spoken).toEqual([
      'continue left',
      'prepare left',
      'act left',
      'prepare right',
      'act right',
      'continue arrive',
      'prepare arrive',
    ]);
  });

  test('the next manoeuvre comes with its distance, and with a second one close behind it', () => {
    expect(nextManoeuvre(plan, 2600).distanceM).toBeCloseTo(400, 0);
    expect(nextManoeuvre(plan, 2600).then).toBeUndefined();
    expect(nextManoeuvre(plan, 3020).step.manoeuvre).toBe('right');
    const chicane = planOf([at(0, 0), at(900, 0), at(900, 80), at(2000, 80)], ['left', 'right']);
    expect(nextManoeuvre(chicane, 0).then?.manoeuvre).toBe('right');
  });

  test("time left follows each step's pace and adds up to the route's duration", () => {
    const leftS = [0, 1500, 3500, 7000].map((alongM) => Math.round(timeLeftS(plan, alongM)));
    expect(leftS).toEqual([600, 500, 300, 0]);
  });

  test.each([
    ['on the same road', [at(0, 0), at(1500, 0), at(200, 0)]],
    ['on the other carriageway', [at(0, 0), at(1500, 0), at(1500, 15), at(0, 15)]],
    ['across itself', [at(0, 0), at(600, 0), at(600, 90), at(510, 90), at(510, -600)]],
  ])('a route that doubles back %s is followed in order', (_, path) => {
    const looping = planOf(path, Array(path.length - 2).fill('left'));
    for (let seed = 1; seed <= 30; seed++) {
      const { statuses, progress } = guide(looping, along(path, 10, seed));
      expect(statuses).toEqual(['on_course', 'arrived']);
      const drivenM = (second: number) => Math.min(second * 15, looping.line.lengthM);
      const errorsM = progress.map((alongM, second) => Math.abs(alongM - drivenM(second)));
      expect(Math.max(...errorsM)).toBeLessThan(70);
    }
  });

  test('picks the route up again after minutes without a fix', () => {
    const readings = along(corners).filter(({ atMs }) => atMs < 20_000 || atMs > 300_000);
    expect(guide(plan, readings).statuses).toEqual(['on_course', 'arrived']);
  });
});

describe('off course', () => {
  test('a missed turn is noticed within about 100 m', () => {
    expect(guide(plan, along([at(2000, 0), at(3045, 0)])).state.status).toBe('on_course');
    expect(guide(plan, along([at(2000, 0), at(3110, 0)])).state.status).toBe('off_course');
  });

  test('so is driving the route backwards', () => {
    const { statuses } = guide(plan, along([at(0, 0), at(1000, 0), at(600, 0)]));
    expect(statuses).toEqual(['on_course', 'off_course']);
  });

  test('two wild fixes, or any number of poor ones, are not', () => {
    const wild = along(corners).map((next, i) =>
      i === 50 || i === 51 || (i > 90 && i < 120)
        ? { ...next, ...toPoint(at(500, 900)), accuracyM: i > 90 ? 80 : 5 }
        : next,
    );
    expect(guide(plan, wild).statuses).toEqual(['on_course', 'arrived']);
  });

  test('with no new route, guidance resumes where a detour rejoins the old one', () => {
    const detour = [at(0, 0), at(1000, 0), at(1000, 2000), at(4000, 1000), at(6000, 1000)];
    const { statuses, spoken } = guide(plan, along(detour));
    expect(statuses).toEqual(['on_course', 'off_course', 'on_course', 'arrived']);
    expect(spoken).not.toContain('act left');
  });

  test('starting away from the road is not off course, unless one drives further away', () => {
    expect(guide(plan, along([at(0, -400), ...corners])).statuses).toEqual([
      'joining',
      'on_course',
      'arrived',
    ]);
    expect(guide(plan, along([at(0, -400), at(0, -900)])).statuses).toEqual([
      'joining',
      'off_course',
    ]);
  });
});

test('a straight line counts down to its end by any path, in silence', () => {
  const straight = planGuidance(straightRoute([toPoint(at(0, 0)), toPoint(at(6000, 1000))]));
  expect(guide(straight, along(corners))).toMatchObject({
    statuses: ['on_course', 'arrived'],
    spoken: [],
  });
  const { state } = guide(straight, [reading(0, 50, toPoint(at(6000, -1000)))]);
  expect(straight.line.lengthM - state.alongM).toBeCloseTo(2000, 0);
});
