import type { zonesEndpoints } from '@carpool/contract/zones/endpoints';
import type { Feature } from '../../http/feature';
import type { Platform } from '../../platform/platform';
import { deleteZone, drawnZone, saveDrawnZone, updateZone } from './drawn';
import { listZones, syncZones } from './queries';
import { addSampleZones } from './samples';

export function zonesFeature({ store }: Platform): Feature<typeof zonesEndpoints> {
  return {
    handlers: {
      syncZones: ({ query }) => syncZones(store.db, query.cursor),
      listZones: ({ query }) => listZones(store.db, query),
      createZone: ({ body }) => store.transact((tx) => saveDrawnZone(tx, drawnZone(body))),
      updateZone: ({ params, body }) => store.transact((tx) => updateZone(tx, params.id, body)),
      deleteZone: ({ params }) => store.transact((tx) => deleteZone(tx, params.id)),
    },
    addSamples: () => store.transact(addSampleZones),
  };
}
