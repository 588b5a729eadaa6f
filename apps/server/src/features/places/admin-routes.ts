import type { AdminPlace } from '@carpool/contract/places/admin-schemas';
import type { adminPlacesEndpoints } from '@carpool/contract/places/admin-endpoints';
import type { Gazetteer } from '@carpool/rules/gazetteer';
import type { PlaceSet } from '@carpool/rules/place-set';
import type { Handlers } from '../../http/handlers';
import type { Platform } from '../../platform/platform';
import type { Tx } from '../../platform/store';
import { describeToAdmin, listPlaces, mapPlaces } from './admin-lists';
import { listClaims, reviewClaim } from './claims';
import { findDuplicates } from './duplicates';
import { createPlace, setClosed, updatePlace } from './edit';
import { linkByPhone, listManagers, unlink } from './managers';
import { mergePlaces } from './merge';
import { addPhoto, removePhoto } from './photos';
import { loadRecord } from './queries';
import type { PlaceRecord } from './record';

export function adminHandlers(
  platform: Pick<Platform, 'store' | 'files'>,
  places: () => PlaceSet,
  gazetteer: () => Gazetteer,
): Handlers<typeof adminPlacesEndpoints> {
  const { store } = platform;
  const { db } = store;
  const show = (record: PlaceRecord): Promise<AdminPlace> => describeToAdmin(db, record);
  const write = (work: (tx: Tx) => Promise<PlaceRecord>): Promise<AdminPlace> =>
    store.transact(work).then(show);

  return {
    adminPlaces: ({ query }) => listPlaces(db, query),
    adminPlacesMap: ({ query }) => mapPlaces(places(), query),
    duplicatePlaces: ({ query }) => ({ items: findDuplicates(places(), query) }),
    adminPlace: ({ params }) => loadRecord(db, params.id).then(show),
    createPlace: ({ body }) => write((tx) => createPlace(tx, body, gazetteer())),
    updatePlace: ({ params, body }) => write((tx) => updatePlace(tx, params.id, body, gazetteer())),
    closePlace: ({ params }) => write((tx) => setClosed(tx, params.id, true)),
    reopenPlace: ({ params }) => write((tx) => setClosed(tx, params.id, false)),
    mergePlaces: ({ params, body }) => write((tx) => mergePlaces(tx, params.id, body.duplicateId)),
    addPlacePhoto: ({ params, file }) => addPhoto(platform, params.id, file.bytes).then(show),
    removePlacePhoto: ({ params }) => removePhoto(platform, params).then(show),
    linkManager: ({ params, body }) =>
      store.transact((tx) => linkByPhone(tx, params.id, body.phone)),
    unlinkManager: ({ params: { id, userId } }) =>
      store.transact((tx) => unlink(tx, { userId, placeId: id })),
    adminManagers: ({ query }) => listManagers(db, query),
    adminClaims: ({ query }) => listClaims(db, query),
    reviewClaim: ({ params, body }) => store.transact((tx) => reviewClaim(tx, params.id, body)),
  };
}
