import type { LngLat } from '@carpool/rules/geo';
import type { Reading } from '@carpool/rules/reading';
import { simulateDrive } from '@carpool/rules/simulated-drive';
import { SECOND_MS } from '@carpool/rules/time';
import { create } from 'zustand';
import type { PositionSource } from '../../platform/position-source';

export const useSimulatedSpeedKmh = create<number>(() => 70);

let drive: Iterator<Reading, void> | undefined;
let ticker: ReturnType<typeof setInterval> | undefined;

/** Puts the simulated vehicle at the start of a line. */
export function steerSimulation(geometry: readonly LngLat[]): void {
  drive = simulateDrive(geometry, { speedKmh: useSimulatedSpeedKmh.getState });
}

export const simulation: PositionSource = {
  start({ onReading }) {
    let last: Reading | undefined;
    function tick(): void {
      // At the end of the line the vehicle stays parked.
      last = drive?.next().value ?? (last && { ...last, speedMs: 0 });
      if (last) onReading({ ...last, atMs: Date.now() });
    }
    clearInterval(ticker);
    ticker = setInterval(tick, SECOND_MS);
    tick();
    return Promise.resolve();
  },
  stop: () => Promise.resolve(clearInterval(ticker)),
};
