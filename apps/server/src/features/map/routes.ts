import { ApiError } from '@carpool/contract/errors';
import type { mapEndpoints } from '@carpool/contract/map/endpoints';
import { BUNDLED_LOCALITIES } from '@carpool/geodata/gazetteer';
import { Gazetteer } from '@carpool/rules/gazetteer';
import type { Feature } from '../../http/feature';
import { RawReply } from '../../http/handlers';
import { followEdition, type MapEdition } from '../../platform/map-edition';
import type { Platform } from '../../platform/platform';
import { loadBaseMap, type BaseMap } from './base-map';
import { listLocalities, syncLocalities } from './localities';
import { styleOf } from './style';

const FOR_GOOD = 'public, max-age=31536000, immutable';
/** A browser draws from its copy at once, even offline, and renews it in the background. */
const FOR_NOW = 'public, max-age=60, stale-while-revalidate=604800';

export function mapFeature(platform: Platform): Feature<typeof mapEndpoints> {
  const { db } = platform.store;
  let edition: MapEdition | undefined;
  let loading: Promise<BaseMap> | undefined;
  followEdition(platform, (next) => void ([edition, loading] = [next, undefined]));

  /** Loaded on first use: phones have their own map, so a server may never draw a tile. */
  const baseMap = (): Promise<BaseMap> =>
    (loading ??= listLocalities(db)
      .then((imported) =>
        loadBaseMap(edition, new Gazetteer(BUNDLED_LOCALITIES, imported).localities),
      )
      .catch((error: unknown) => {
        loading = undefined;
        throw error;
      }));

  return {
    handlers: {
      syncLocalities: ({ query }) => syncLocalities(db, query.cursor),
      async mapStyle({ query }) {
        const style = styleOf(query.theme, (await baseMap()).version);
        return new RawReply(JSON.stringify(style), { 'cache-control': FOR_NOW });
      },
      async mapTile({ params: tile, query }) {
        if (Math.max(tile.x, tile.y) >= 2 ** tile.z) throw new ApiError('not_found');
        const map = await baseMap();
        return new RawReply(await map.tile(tile), {
          'content-encoding': 'gzip',
          'cache-control': query.v === map.version ? FOR_GOOD : FOR_NOW,
        });
      },
    },
  };
}
