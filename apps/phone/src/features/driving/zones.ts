import { unpackZone } from '@carpool/contract/zones/packed';
import type { PackedZone } from '@carpool/contract/zones/schemas';
import { indexZones, type ZoneIndex } from '@carpool/rules/zone-index';
import { api } from '../../api/client';
import { createSyncedCopy, listContents } from '../../api/synced-copy';

export const zones = createSyncedCopy({
  name: 'zones',
  format: 1,
  saveAtOnce: true,
  fetchPage: (cursor) => api.syncZones({ query: { cursor } }),
  contents: listContents<PackedZone>,
});

let indexed: { packed: PackedZone[]; index: ZoneIndex } | undefined;

/** Built by the first reading after a change, so that only those who drive pay for it. */
export function zoneIndex(): ZoneIndex {
  const packed = zones.useState.getState().data;
  if (indexed?.packed !== packed) indexed = { packed, index: indexZones(packed.map(unpackZone)) };
  return indexed.index;
}
