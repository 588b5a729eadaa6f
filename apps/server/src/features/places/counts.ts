import { STOCK_FRESH_FOR_MS } from '@carpool/rules/stock';
import { toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import type { Db } from '../../db/database';

export interface PlaceCounts {
  /** Open places. */
  places: number;
  /** Those that sell a service, and so can have stock. */
  stations: number;
  /** Those with a status confirmed in the last 24 hours. */
  freshStations: number;
}

export function countPlaces(db: Db, nowMs: number): Promise<PlaceCounts> {
  const selling = sql`select count(*) from places where not closed and id in`;
  return db
    .selectNoFrom([
      sql<number>`(select count(*) from places where not closed)`.as('places'),
      sql<number>`(${selling} (select place_id from place_services))`.as('stations'),
      sql<number>`(${selling} (
        select place_id from place_services where updated_at >= ${toIso(nowMs - STOCK_FRESH_FOR_MS)}
      ))`.as('freshStations'),
    ])
    .executeTakeFirstOrThrow();
}
