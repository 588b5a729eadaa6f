import { ApiError } from '@carpool/contract/errors';
import type { placesEndpoints } from '@carpool/contract/places/endpoints';
import { packPlace } from '@carpool/contract/places/packed';
import type { Place } from '@carpool/rules/place';
import { createPlaceSearch } from '@carpool/rules/place-search';
import type { Feature } from '../../http/feature';
import { RawReply, type Caller } from '../../http/handlers';
import type { Platform } from '../../platform/platform';
import { adminHandlers } from './admin-routes';
import { claimPlace, listOwnClaims } from './claims';
import { holdGazetteer } from './gazetteer';
import { holdPlaces, readPlaceChanges } from './memory';
import { nearbyReply } from './nearby-reply';
import { readPhoto, sweepPhotos } from './photos';
import { addSampleStations } from './samples';
import { addService, confirmStock, listStations, removeService, setServiceStatus } from './stock';
import type { Station } from './stock';
import {
  expireStockAlerts,
  listStockAlerts,
  removeStockAlert,
  setStockAlert,
} from './stock-alerts';

const at = (caller: Caller, { id }: { id: string }): Station => ({
  userId: caller.id,
  placeId: id,
});

export function placesFeature(platform: Platform): Feature<typeof placesEndpoints> {
  const { store } = platform;
  const { db } = store;
  const places = holdPlaces(platform);
  const gazetteer = holdGazetteer(platform);

  /** Links and notifications that name a merged duplicate keep working. */
  async function keptInsteadOf(id: string): Promise<Place> {
    const select = db.selectFrom('places').select('mergedInto').where('id', '=', id);
    const kept = places().get((await select.executeTakeFirst())?.mergedInto ?? id);
    if (!kept) throw new ApiError('not_found');
    return kept;
  }

  return {
    jobs: [expireStockAlerts(platform), sweepPhotos(platform)],
    addSamples: ({ accounts }) =>
      store.transact((tx) => addSampleStations(tx, accounts.manager, gazetteer())),
    handlers: {
      nearbyPlaces: ({ query }) =>
        new RawReply(nearbyReply(places().nearestSlots(query, query, query.limit))),
      getPlace: ({ params }) => places().get(params.id) ?? keptInsteadOf(params.id),
      placePhoto: ({ params, query }) => readPhoto(platform, params.id, query.size),
      searchPlaces: ({ query: { q, lat, lng, ...options } }) => {
        const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
        const sources = { gazetteer: gazetteer(), places: places(), ...options };
        return { items: createPlaceSearch(sources).search(q, near) };
      },
      async syncPlaces({ query }) {
        const page = await readPlaceChanges(db, query.cursor);
        return { ...page, items: page.items.map(packPlace) };
      },

      myStations: async ({ caller }) => ({ items: await listStations(db, caller.id) }),
      setServiceStatus: ({ caller, params, body }) =>
        store.transact((tx) =>
          setServiceStatus(tx, at(caller, params), params.serviceId, body.status),
        ),
      confirmStock: ({ caller, params }) =>
        store.transact((tx) => confirmStock(tx, at(caller, params))),
      addService: ({ caller, params, body }) =>
        store.transact((tx) => addService(tx, at(caller, params), body)),
      removeService: ({ caller, params }) =>
        store.transact((tx) => removeService(tx, at(caller, params), params.serviceId)),

      claimPlace: ({ caller, params, body }) =>
        store.transact((tx) => claimPlace(tx, at(caller, params), body.note)),
      myClaims: async ({ caller }) => ({ items: await listOwnClaims(db, caller.id) }),
      setStockAlert: ({ caller, params }) =>
        store.transact((tx) => setStockAlert(tx, caller.id, params)),
      removeStockAlert: ({ caller, params }) => removeStockAlert(db, caller.id, params),
      myStockAlerts: async ({ caller }) => ({ items: await listStockAlerts(db, caller.id) }),

      ...adminHandlers(platform, places, gazetteer),
    },
  };
}
