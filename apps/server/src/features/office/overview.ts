import type { Overview, Waiting } from '@carpool/contract/office/schemas';
import { toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { countPlaces } from '../places/service';
import { countOf } from './columns';

/** Every open back office asks for this often, so it reads the queues' indexes and nothing else. */
export function countWaiting(db: Db): Promise<Waiting> {
  return db
    .selectNoFrom([
      countOf(sql`documents where status = 'pending'`).as('documents'),
      countOf(sql`place_claims where status = 'pending'`).as('claims'),
      countOf(sql`reports where status = 'open'`).as('reports'),
      countOf(sql`contact_messages where handled_at is null`).as('messages'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getOverview(db: Db, nowMs: number): Promise<Overview> {
  // Only running trips have a due time, and its index spares reading the past ones.
  const upcoming = sql`trips where due_at is not null and depart_at > ${toIso(nowMs)}`;
  const [places, people] = await Promise.all([
    countPlaces(db, nowMs),
    db
      .selectNoFrom([countOf(sql`users`).as('users'), countOf(upcoming).as('upcomingTrips')])
      .executeTakeFirstOrThrow(),
  ]);
  return { ...places, ...people };
}
