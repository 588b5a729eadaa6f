import { BUNDLED_LOCALITIES } from '@carpool/geodata/gazetteer';
import { Gazetteer } from '@carpool/rules/gazetteer';
import type { Platform } from '../../platform/platform';

export function holdGazetteer(_platform: Pick<Platform, 'bus' | 'store'>): () => Gazetteer {
  const held = new Gazetteer(BUNDLED_LOCALITIES);
  return () => held;
}
