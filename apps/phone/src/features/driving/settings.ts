import type { SpeedUnit } from '@carpool/rules/speed';
import { DEFAULT_LIMIT_KMH, type LimitSettings } from '@carpool/rules/speed-limit';
import { createSettings } from '../../platform/settings';

interface DrivingSettings extends LimitSettings {
  unit: SpeedUnit;
  sound: boolean;
  /** From 0 to 1 across the room that the bubble has, so that it stays in view on rotation. */
  bubbleX: number;
  bubbleY: number;
}

export const useDrivingSettings = createSettings<DrivingSettings>({
  name: 'driving',
  version: 1,
  defaults: {
    defaultLimitKmh: DEFAULT_LIMIT_KMH,
    vehicle: 'car',
    unit: 'kmh',
    sound: true,
    // Over a picture on Home, and over the map on the screens that have one.
    bubbleX: 1,
    bubbleY: 0.35,
  },
});
