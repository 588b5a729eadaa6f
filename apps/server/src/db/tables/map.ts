import type { PackedZone } from '@carpool/contract/zones/schemas';
import type { Locality } from '@carpool/rules/locality';
import type { Generated } from 'kysely';

export interface MapTables {
  localities: Omit<Locality, 'approximate'> & { revision: number };
  speedZones: PackedZone & {
    name: string;
    /** PostgreSQL's `box`, in degrees. */
    bounds: string;
    /** Removed by an administrator. The row stays so that no import brings the zone back. */
    dismissed: Generated<boolean>;
    revision: number;
  };
  /** At most one row. */
  mapEdition: { id: string };
}
