import { useLiveAccount, useLiveEvent } from '../../api/live';
import { catchUp, keys, refreshTrip } from './cache';
import { keepUpcomingBookings, renewUpcomingBookings } from './queries';

/** Mounted at the root, so that no cached trip or booking misses an event while off screen. */
export function CarpoolLive(): null {
  useLiveAccount(() => {
    catchUp(keys.all);
    renewUpcomingBookings();
  });
  useLiveEvent('trip_changed', ({ tripId }) => void refreshTrip(tripId));
  useLiveEvent(
    'booking_changed',
    ({ tripId }) => void refreshTrip(tripId).then(keepUpcomingBookings),
  );
  return null;
}
