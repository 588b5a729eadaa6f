import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import type { Reading } from './reading';
import { ageSpeed, NO_SPEED, readSpeed } from './speed';

const dataDir = process.env.REAL_DATA_DIR;
const trace = (name: string) => readFileSync(join(dataDir!, 'traces', name), 'utf8');
const rowsOf = (name: string) => parse<Record<string, string>>(trace(name), { columns: true });
const fixOf = (row: Record<string, string>) => ({
  atMs: Date.parse(row.time!),
  lat: parseFloat(row.lat!),
  lng: parseFloat(row.lng!),
  headingDeg: null,
});

function alertsOf<R extends Reading>(readings: R[], limitKmh: number): R[] {
  let state = NO_SPEED;
  return readings.filter((reading) => {
    const result = readSpeed(state, reading, limitKmh);
    state = result.state;
    return result.alert;
  });
}

describe.skipIf(!dataDir)('recorded traces', () => {
  test.each([5, 30, 50])('a stationary receiver never alerts at a limit of %d', (limitKmh) => {
    const readings = rowsOf('gpsd-fix-loss.csv').map((row) => ({
      ...fixOf(row),
      speedMs: parseFloat(row.speed_ms!),
      accuracyM: parseFloat(row.eph_m!),
    }));
    expect(readings.some(({ speedMs }) => speedMs > 16)).toBe(true);
    expect(alertsOf(readings, limitKmh)).toEqual([]);
  });

  test('a tunnel shows "--" in its gap, and a speed on either side', () => {
    const fixes: Record<string, number>[] = JSON.parse(trace('mapbox-tunnel.json'));
    const readings = fixes.map((fix) => ({
      atMs: fix.timestamp! * 1000,
      lat: fix.latitude!,
      lng: fix.longitude!,
      speedMs: fix.speed!,
      accuracyM: fix.horizontalAccuracy!,
      headingDeg: fix.course!,
    }));
    const shownAfter = (seconds: number) => {
      const nowMs = readings[0]!.atMs + seconds * 1000;
      const state = readings
        .filter(({ atMs }) => atMs <= nowMs)
        .reduce((state, reading) => readSpeed(state, reading, 90).state, NO_SPEED);
      return ageSpeed(state, nowMs).latest?.speedKmh ?? '--';
    };
    expect([0, 14, 16, 30, 32].map(shownAfter)).toEqual([82, 80, '--', '--', 46]);
  });

  test.each([30, 50, 90, 110])("drives alert as the car's own speed says, at %d", (limitKmh) => {
    let stretchesSeen = 0;
    for (const name of ['motorway-1', 'motorway-2', 'town']) {
      const readings = rowsOf(`envirocar-${name}.csv`).map((row) => ({
        ...fixOf(row),
        speedMs: parseFloat(row.gps_speed_kmh!) / 3.6,
        accuracyM: parseFloat(row.gps_accuracy!),
        carKmh: parseFloat(row.obd_speed_kmh!),
      }));
      const alerts = alertsOf(readings, limitKmh);
      expect(alerts.filter(({ carKmh }) => carKmh < limitKmh)).toEqual([]);

      const stretches: { fromMs: number; toMs: number }[] = [];
      readings.forEach(({ carKmh, atMs }, i) => {
        if (carKmh < limitKmh + 10) return;
        const last = stretches.at(-1);
        if (last && last.toMs === readings[i - 1]?.atMs) last.toMs = atMs;
        else stretches.push({ fromMs: atMs, toMs: atMs });
      });
      const long = stretches.filter(({ fromMs, toMs }) => toMs - fromMs >= 15_000);
      const silent = long.filter(
        ({ fromMs, toMs }) => !alerts.some(({ atMs }) => atMs <= toMs && atMs + 30_000 > fromMs),
      );
      expect(silent).toEqual([]);
      stretchesSeen += long.length;
    }
    expect(stretchesSeen).toBeGreaterThan(0);
  });
});
