import type { Overview } from '@carpool/contract/office/schemas';
import { toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { countPlaces } from '../places/service';
import { countOf } from './columns';

export async function getOverview(db: Db, nowMs: number): Promise<Overview> {
  const [{ pendingClaims, ...places }, { users, upcomingTrips, ...waiting }] = await Promise.all([
    countPlaces(db, nowMs),
    db
      .selectNoFrom([
        countOf(sql`documents where status = 'pending'`).as('documents'),
        countOf(sql`reports where status = 'open'`).as('reports'),
        countOf(sql`contact_messages where handled_at is null`).as('messages'),
        countOf(sql`users`).as('users'),
        // Only running trips have a due time, and its index spares reading the past ones.
        countOf(sql`trips where due_at is not null and depart_at > ${toIso(nowMs)}`).as(
          'upcomingTrips',
        ),
      ])
      .executeTakeFirstOrThrow(),
  ]);
  return { waiting: { ...waiting, claims: pendingClaims }, ...places, users, upcomingTrips };
}
