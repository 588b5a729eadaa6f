import type { Reading } from '@carpool/rules/reading';
import { useSpeedometer } from './speedometer';

export { startDrivingOrExplain } from './permission';
export { startDriving, startSimulatedDrive, useDrivingMode } from './session';

/** Gives the last reading, if there is one, and each new one until the returned function is called. */
export function watchReadings(onReading: (reading: Reading) => void): () => void {
  const unsubscribe = useSpeedometer.subscribe(({ reading }, before) => {
    if (reading && reading !== before.reading) onReading(reading);
  });
  const { reading } = useSpeedometer.getState();
  if (reading) onReading(reading);
  return unsubscribe;
}
