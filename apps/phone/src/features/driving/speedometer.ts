import type { Reading } from '@carpool/rules/reading';
import {
  ageSpeed,
  NO_SPEED,
  readSpeed,
  STALE_AFTER_MS,
  type SpeedState,
} from '@carpool/rules/speed';
import { followZones, limitOf, NO_ZONE, type ZoneState } from '@carpool/rules/speed-limit';
import { create } from 'zustand';
import { raiseAlert } from './alert';
import { useDrivingSettings } from './settings';
import { zoneIndex } from './zones';

interface Speedometer {
  /** The last fix, however poor. */
  reading: Reading | null;
  speed: SpeedState;
  place: ZoneState;
}

const AT_REST: Speedometer = { reading: null, speed: NO_SPEED, place: NO_ZONE };
const SILENCE_MS = STALE_AFTER_MS + 100;

/** Changes every second, so only the bubble and guidance may follow it. */
export const useSpeedometer = create<Speedometer>(() => AT_REST);

let silence: ReturnType<typeof setTimeout> | undefined;

/** Counts from the arrival of a reading, since the phone's clock may disagree with the GPS's. */
function awaitNextReading(lastAtMs: number): void {
  clearTimeout(silence);
  silence = setTimeout(
    () =>
      useSpeedometer.setState(({ speed }) => ({ speed: ageSpeed(speed, lastAtMs + SILENCE_MS) })),
    SILENCE_MS,
  );
}

/** Runs outside React and needs no timer to alert, as Android pauses timers in the background. */
export function takeReading(reading: Reading): void {
  const before = useSpeedometer.getState();
  const place = followZones(zoneIndex(), before.place, reading);
  const { limitKmh } = limitOf(place.zone, useDrivingSettings.getState());
  const { state: speed, alert } = readSpeed(before.speed, reading, limitKmh);
  if (alert) raiseAlert(speed.level);
  if (speed.latest && speed.latest !== before.speed.latest) awaitNextReading(reading.atMs);
  useSpeedometer.setState({ reading, speed, place });
}

export function resetSpeedometer(): void {
  clearTimeout(silence);
  useSpeedometer.setState(AT_REST);
}
