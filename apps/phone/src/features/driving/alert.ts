import type { SpeedLevel } from '@carpool/rules/speed';
import { Platform, Vibration } from 'react-native';
import { playAlertSound } from '../../platform/sound';
import { useDrivingSettings } from './settings';

/** Milliseconds on, off, on… */
const PULSES = { amber: [300, 150, 300], red: [500, 120, 500, 120, 500] };

/** iOS fixes a pulse at 400 ms, and takes only the times between their starts. */
const IOS_PULSES = { amber: [600], red: [600, 600] };

/** Haptics would be subtler, but do not work behind another app and are lost on a handlebar. */
export function raiseAlert(level: SpeedLevel): void {
  const pulses = (Platform.OS === 'ios' ? IOS_PULSES : PULSES)[level === 'red' ? 'red' : 'amber'];
  // A phone's pattern starts with a wait, a browser's with a pulse.
  Vibration.vibrate(Platform.OS === 'web' ? pulses : [0, ...pulses]);
  if (!useDrivingSettings.getState().sound) return;
  playAlertSound().catch((error: unknown) => console.warn('Could not sound the alert', error));
}
