import { describe, expect, test } from 'vitest';
import { at, reading } from '../test/ground';
import { toPoint, type LngLat } from './geo';
import type { Reading } from './reading';
import { simulateDrive } from './simulated-drive';
import { NO_SPEED, readSpeed } from './speed';
import { followZones, limitOf, NO_ZONE } from './speed-limit';
import type { SpeedZone, ZoneSource } from './speed-zone';
import { indexZones } from './zone-index';

const CAR = { defaultLimitKmh: 50, vehicle: 'car' } as const;

const road = (limitKmh: number, source: ZoneSource, ...coordinates: LngLat[]): SpeedZone => ({
  id: `${source}-${limitKmh}`,
  limitKmh,
  source,
  geometry: { type: 'LineString', coordinates },
});
const eastbound = (limitKmh: number, source: ZoneSource, northM = 0) =>
  road(limitKmh, source, at(-2000, northM), at(2000, northM));
const square = (m: number) => [at(-m, -m), at(m, -m), at(m, m), at(-m, m), at(-m, -m)];
const area = (limitKmh: number, source: ZoneSource, rings = [square(500)]): SpeedZone => ({
  ...road(limitKmh, source),
  geometry: { type: 'Polygon', coordinates: rings },
});

/** The limits shown in turn, each once, and how many alerts were raised. */
function drive(zones: SpeedZone[], readings: Iterable<Reading>, settings = { ...CAR }) {
  const index = indexZones(zones);
  const limits: number[] = [];
  let [place, speed, alerts] = [NO_ZONE, NO_SPEED, 0];
  for (const next of readings) {
    place = followZones(index, place, next);
    const { limitKmh } = limitOf(place.zone, settings);
    const result = readSpeed(speed, next, limitKmh);
    speed = result.state;
    alerts += Number(result.alert);
    if (limits.at(-1) !== limitKmh) limits.push(limitKmh);
  }
  return { limits, alerts };
}

const passing = (eastM: number, northM: number, second = 0) =>
  reading(second, 40, { ...toPoint(at(eastM, northM)), headingDeg: 90 });

describe('which limit applies', () => {
  test.each<[string, SpeedZone[], number]>([
    ['the default, with no zone', [], 50],
    ['a road 29 m away', [eastbound(90, 'posted', 29)], 90],
    ['not a road 31 m away', [eastbound(90, 'posted', 31)], 50],
    ['not a road being crossed', [road(30, 'posted', at(0, -500), at(0, 500))], 50],
    ['posted over estimated', [eastbound(40, 'estimated'), eastbound(70, 'posted')], 70],
    ['drawn over posted', [eastbound(40, 'posted'), eastbound(80, 'admin')], 80],
    [
      'a line drawn roughly over the road',
      [eastbound(90, 'posted'), eastbound(30, 'admin', 9)],
      30,
    ],
    ['not one drawn on the next street', [eastbound(90, 'posted'), eastbound(30, 'admin', 20)], 90],
    ['not a posted service road', [eastbound(90, 'estimated'), eastbound(30, 'posted', 9)], 90],
    ['the lowest of a rank', [eastbound(70, 'admin'), area(60, 'admin'), area(80, 'admin')], 60],
    ['a drawn area over a posted road', [eastbound(40, 'posted'), area(60, 'admin')], 60],
    ['a posted road over an estimated area', [eastbound(70, 'posted'), area(50, 'estimated')], 70],
    ['not an area, inside its hole', [area(30, 'admin', [square(500), square(100)])], 50],
  ])('%s', (_, zones, limitKmh) => {
    expect(drive(zones, [passing(0, 0)]).limits).toEqual([limitKmh]);
    expect(drive(zones.toReversed(), [passing(0, 0)]).limits).toEqual([limitKmh]);
  });

  test.each([
    ['BJ', 90, 60],
    ['TG', 100, 70],
    [undefined, 100, 60],
    ['TG', 50, 50],
  ] as const)('a motorcycle in %s on a %d road is held to %d', (country, limitKmh, capped) => {
    const zone = { ...eastbound(limitKmh, 'estimated'), country };
    const limit = limitOf(zone, { ...CAR, vehicle: 'motorcycle' });
    expect(limit).toEqual({ limitKmh: capped, source: 'estimated' });
  });

  test('the default is marked as such', () => {
    expect(limitOf(null, { ...CAR, defaultLimitKmh: 70 })).toEqual({
      limitKmh: 70,
      source: 'default',
    });
  });
});

describe('which road is being driven', () => {
  const mainRoad = [at(-1900, 0), at(1900, 0)];
  const streets = (source: ZoneSource) => [
    road(30, source, at(0, -500), at(0, 500)),
    road(30, source, at(-1000, 20), at(1000, 20)),
  ];
  const withoutHeading = (readings: Iterable<Reading>) =>
    [...readings].map((next) => ({ ...next, headingDeg: null }));

  test.each(['posted', 'admin'] as const)(
    'a 90 road stays 90 across one %s 30 street and beside another',
    (source) => {
      const zones = [eastbound(90, 'estimated'), ...streets(source)];
      const readings = [...simulateDrive(mainRoad, { speedKmh: 85 })];
      expect(drive(zones, readings)).toEqual({ limits: [90], alerts: 0 });
      expect(drive(zones, withoutHeading(readings))).toEqual({ limits: [90], alerts: 0 });
    },
  );

  test('also with 10 m of noise, and where the road is cut in two', () => {
    const halves = [-2000, 2000].map((endM) => road(90, 'estimated', at(300, 0), at(endM, 0)));
    for (let seed = 1; seed <= 200; seed++) {
      const noisy = simulateDrive(mainRoad, { speedKmh: 85, noiseM: 10, seed });
      // A first fix more than 30 m out is rightly on no road, so the drive starts from a good one.
      const readings = [passing(-1920, 0, -1), ...noisy];
      expect(drive([...halves, ...streets('posted')], readings)).toEqual({
        limits: [90],
        alerts: 0,
      });
    }
  });

  test('turning into the street, or moving onto the one alongside, takes its limit', () => {
    const zones = [eastbound(90, 'estimated'), ...streets('posted')];
    const turning = [at(-1500, 0), at(0, 0), at(0, -400)];
    const sliding = [at(-1500, 0), at(-900, 0), at(-880, 20), at(-700, 20)];
    for (const path of [turning, sliding]) {
      expect(drive(zones, simulateDrive(path, { speedKmh: 30 })).limits).toEqual([90, 30]);
    }
  });

  test('the limit changes where the road enters a town', () => {
    const zones = [
      road(90, 'estimated', at(-2000, 0), at(0, 0)),
      road(60, 'posted', at(0, 0), at(2000, 0)),
    ];
    const upTo = (eastM: number) => simulateDrive([at(-500, 0), at(eastM, 0)], { speedKmh: 55 });
    expect(drive(zones, upTo(-10)).limits).toEqual([90]);
    expect(drive(zones, upTo(10)).limits).toEqual([90, 60]);
  });

  test('two stray fixes keep the road, a third leaves it, and a poor fix is ignored', () => {
    const zones = [eastbound(90, 'posted')];
    const straying = [0, 40, 40, 40].map((northM, i) => passing(i * 11, northM, i));
    expect(drive(zones, straying.slice(0, 3)).limits).toEqual([90]);
    expect(drive(zones, straying).limits).toEqual([90, 50]);
    const poor = { ...passing(0, 900, 1), accuracyM: 80 };
    expect(drive(zones, [passing(0, 0), poor]).limits).toEqual([90]);
  });
});
