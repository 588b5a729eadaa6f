import { isAccurate, isKnown, type Reading } from './reading';
import { SECOND_MS } from './time';

export const SPEED_UNITS = ['kmh', 'mph'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

export type SpeedLevel = 'normal' | 'amber' | 'red';

export const KMH_PER_MS = 3.6;
/** Longer than this without a usable reading, and the speed is unknown. */
export const STALE_AFTER_MS = 5 * SECOND_MS;

export const KMH_PER_MPH = 1.609344;
const AMBER_OVER_KMH = 5;
const RED_OVER_KMH = 15;
const SLOWEST_ALERT_KMH = 10;
const FASTEST_CREDIBLE_KMH = 300;
const COOLDOWN_MS = 30 * SECOND_MS;

export interface SpeedState {
  /** The last usable reading, judged alone against its own limit. Null is shown as "--". */
  latest: { atMs: number; speedKmh: number; level: SpeedLevel } | null;
  /** What the last two readings agree on. */
  level: SpeedLevel;
  alertedAtMs: number | null;
}

export const NO_SPEED: SpeedState = { latest: null, level: 'normal', alertedAtMs: null };

/** Speeds are compared in whole km/h, and converted only to be shown. */
export const inUnit = (kmh: number, unit: SpeedUnit): number =>
  unit === 'mph' ? Math.round(kmh / KMH_PER_MPH) : kmh;

/** The reading's speed in whole km/h, or null if the reading is to be ignored. */
function usableSpeedKmh(reading: Reading): number | null {
  if (!isAccurate(reading) || !isKnown(reading.speedMs)) return null;
  const speedKmh = Math.round(reading.speedMs * KMH_PER_MS);
  return speedKmh <= FASTEST_CREDIBLE_KMH ? speedKmh : null;
}

function levelOf(speedKmh: number, limitKmh: number): SpeedLevel {
  if (speedKmh < SLOWEST_ALERT_KMH) return 'normal';
  const overKmh = speedKmh - limitKmh;
  return overKmh > RED_OVER_KMH ? 'red' : overKmh > AMBER_OVER_KMH ? 'amber' : 'normal';
}

const milder = (a: SpeedLevel, b: SpeedLevel): SpeedLevel =>
  a === 'normal' || b === 'red' ? a : b;

/** Why "--" is shown, given the last fix of any quality. Null when the GPS is not at fault. */
export function signalFault(fix: Reading | null): 'searching' | 'weak' | 'lost' | null {
  if (!fix) return 'searching';
  if (!isAccurate(fix)) return 'weak';
  // A receiver that stands still may give a good position and no speed.
  return usableSpeedKmh(fix) === null ? null : 'lost';
}

/** Lets time pass, on the readings' clock. */
export function ageSpeed(state: SpeedState, nowMs: number): SpeedState {
  const stale = state.latest !== null && nowMs - state.latest.atMs > STALE_AFTER_MS;
  return stale ? { ...NO_SPEED, alertedAtMs: state.alertedAtMs } : state;
}

/**
 * Takes one reading and the limit where it was made. A warning needs two readings in a row, each
 * over its own limit, so that neither a spike in speed nor a flicker of the limit raises one.
 */
export function readSpeed(
  before: SpeedState,
  reading: Reading,
  limitKmh: number,
): { state: SpeedState; alert: boolean } {
  const { atMs } = reading;
  const state = ageSpeed(before, atMs);
  const speedKmh = usableSpeedKmh(reading);
  if (speedKmh === null || (state.latest && atMs <= state.latest.atMs)) {
    return { state, alert: false };
  }
  const latest = { atMs, speedKmh, level: levelOf(speedKmh, limitKmh) };
  const level = milder(state.latest?.level ?? 'normal', latest.level);
  // The absolute value keeps a clock that was set back from silencing alerts until it catches up.
  const rested = state.alertedAtMs === null || Math.abs(atMs - state.alertedAtMs) >= COOLDOWN_MS;
  const alert = level !== 'normal' && rested;
  return { state: { latest, level, alertedAtMs: alert ? atMs : state.alertedAtMs }, alert };
}
