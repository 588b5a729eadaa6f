import type { RatingInput } from '@carpool/contract/carpool/inputs';
import type { Rating, Review } from '@carpool/contract/carpool/schemas';
import { ApiError } from '@carpool/contract/errors';
import type { List } from '@carpool/contract/shapes';
import { toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import { pageByAge, type Paging } from '../../db/by-age';
import type { Db } from '../../db/database';
import type { Tx } from '../../platform/store';
import { announceAccountChange } from '../accounts/service';
import { announceBooking } from './announce';
import { partyOf } from './bookings';
import { refuse } from './refuse';
import { findBooking, findTrip } from './rows';

export async function rateBooking(
  tx: Tx,
  { userId, id }: { userId: string; id: string },
  { stars, comment }: RatingInput,
): Promise<Rating> {
  const booking = await findBooking(tx.db, id);
  const trip = await findTrip(tx.db, booking.tripId);
  if (partyOf(userId, booking, trip) !== 'passenger') refuse('forbidden');
  if (booking.status !== 'completed') refuse('not_completed');

  // With the driver locked, two ratings at once both count. A deleted driver is not found.
  const driver = await tx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', trip.driverId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const createdAt = toIso(tx.nowMs);
  const rating = await tx.db
    .insertInto('ratings')
    .values({ bookingId: id, driverId: driver?.id, stars, comment: comment || null, createdAt })
    .onConflict((conflict) => conflict.column('bookingId').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('already_rated'));
  announceBooking(tx, trip, booking);
  if (!driver) return rating;

  await sql`
    update users set (rating_avg, rating_count) = (
      select round(avg(stars), 2), count(*) from ratings where driver_id = users.id
    ) where id = ${driver.id}`.execute(tx.db);
  announceAccountChange(tx, driver.id);
  return rating;
}

export async function listDriverReviews(
  db: Db,
  tripId: string,
  paging: Paging,
): Promise<List<Review>> {
  const { driverId } = await findTrip(db, tripId);
  const reviews = db
    .selectFrom('ratings')
    .select(['id', 'stars', 'comment', 'createdAt'])
    .where('driverId', '=', driverId);
  return pageByAge(reviews, 'newest', paging);
}
