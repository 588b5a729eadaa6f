import type { Zone } from '@carpool/contract/zones/schemas';
import type { LngLat } from '@carpool/rules/geo';
import { lockCollection } from '../../platform/catalogue';
import type { Tx } from '../../platform/store';
import { drawnZone } from './drawn';
import { saveZones } from './queries';

function sample(number: number, name: string, [west, south]: LngLat, [east, north]: LngLat): Zone {
  const ring: LngLat[] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return drawnZone(
    { name: `${name} (exemple)`, limitKmh: 30, geometry: { type: 'Polygon', coordinates: [ring] } },
    `00000000-0000-4000-8000-00000000000${number}`,
  );
}

/** A sample that was edited or deleted stays so. */
export async function addSampleZones(tx: Tx): Promise<void> {
  const samples = [
    sample(1, 'Marché Dantokpa', [2.4315, 6.369], [2.4375, 6.3765]),
    sample(2, 'Grand marché de Lomé', [1.2245, 6.1235], [1.2305, 6.1285]),
  ];
  await lockCollection(tx.db, 'zones');
  const ids = samples.map(({ id }) => id);
  const held = await tx.db.selectFrom('speedZones').select('id').where('id', 'in', ids).execute();
  await saveZones(
    tx,
    samples.filter(({ id }) => !held.some((row) => row.id === id)),
  );
}
