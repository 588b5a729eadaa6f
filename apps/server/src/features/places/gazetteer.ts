import { BUNDLED_LOCALITIES } from '@carpool/geodata/gazetteer';
import { Gazetteer } from '@carpool/rules/gazetteer';
import type { Db } from '../../db/database';
import { collectionChanged } from '../../platform/catalogue';
import type { Platform } from '../../platform/platform';
import { listLocalities } from '../map/service';

export const loadGazetteer = async (db: Db): Promise<Gazetteer> =>
  new Gazetteer(BUNDLED_LOCALITIES, await listLocalities(db));

/** This process's gazetteer, renewed after each import of localities. */
export function holdGazetteer({ bus, store }: Pick<Platform, 'bus' | 'store'>): () => Gazetteer {
  let held = new Gazetteer([]);
  const renew = async (): Promise<void> => void (held = await loadGazetteer(store.db));
  bus.onConnect(renew);
  bus.on(collectionChanged, async ({ collection }) => {
    if (collection === 'localities') await renew();
  });
  return () => held;
}
