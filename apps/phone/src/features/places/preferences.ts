import type { ServiceType } from '@carpool/rules/place';
import { createSettings } from '../../platform/settings';

export type Way = 'guidance' | 'maps';

/** A drive that the maps app is guiding. It is stored, since a small phone closes us meanwhile. */
export interface HandOff {
  placeId: string;
  counted: ServiceType[];
  /** By then the driver has arrived, or gone elsewhere. */
  untilMs: number;
}

interface Preferences {
  /** What "On my way" looks for: a car takes the same fuel every time. */
  service: ServiceType;
  /** How Navigate guides. Null asks. */
  way: Way | null;
  handOff: HandOff | null;
}

export const usePreferences = createSettings<Preferences>({
  name: 'places',
  version: 1,
  defaults: { service: 'petrol', way: null, handOff: null },
});
