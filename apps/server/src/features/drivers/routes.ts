import type { driversEndpoints } from '@carpool/contract/drivers/endpoints';
import type { Feature } from '../../http/feature';
import { RawReply } from '../../http/handlers';
import type { Platform } from '../../platform/platform';
import { readImage } from './document-images';
import { listDocuments, listDocumentsToReview } from './queries';
import { retentionJob } from './retention';
import { reviewDocument } from './review-document';
import { equipSampleDriver } from './samples';
import { submitDocument } from './submit-document';
import type { TripHooks } from './trip-hooks';
import { addVehicle, deleteVehicle, listVehicles, updateVehicle } from './vehicles';

export function driversFeature(
  platform: Platform,
  trips: TripHooks,
): Feature<typeof driversEndpoints> {
  const { store } = platform;
  return {
    jobs: [retentionJob(platform)],
    addSamples: ({ accounts }) => equipSampleDriver(platform, trips, accounts.driver),
    handlers: {
      listVehicles: async ({ caller }) => ({ items: await listVehicles(store.db, caller.id) }),

      createVehicle: ({ caller, body }) =>
        store.transact((tx) => addVehicle(tx, trips, caller.id, body)),

      updateVehicle: ({ caller, params: { id }, body }) =>
        store.transact((tx) => updateVehicle(tx, trips, { ownerId: caller.id, id }, body)),

      deleteVehicle: ({ caller, params: { id } }) =>
        store.transact((tx) => deleteVehicle(tx, trips, { ownerId: caller.id, id })),

      listDocuments: async ({ caller }) => ({ items: await listDocuments(store.db, caller.id) }),

      uploadDocument: ({ caller, body, file }) =>
        submitDocument(platform, { ownerId: caller.id, kind: body.kind, image: file.bytes }),

      documentFile: async ({ caller, params }) =>
        new RawReply(await readImage(platform, caller, params.id)),

      listDocumentsToReview: ({ query }) => listDocumentsToReview(store.db, query),

      reviewDocument: ({ params, body }) => reviewDocument(platform, trips, params.id, body),
    },
  };
}
