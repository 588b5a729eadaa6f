import type { Notification } from '@carpool/contract/notifications/schemas';
import { navigationRef } from '../../ui/navigation';

/** Goes to the screen where the reader can act on a notification. */
export function openSubject(notification: Notification): void {
  if ('documentKind' in notification) {
    navigationRef.navigate('IDrive', { tab: 'documents' });
  } else if (notification.kind === 'claim_approved' || notification.kind === 'manager_linked') {
    navigationRef.navigate('StationArea');
  } else if ('placeId' in notification) {
    navigationRef.navigate('PlaceDetail', { id: notification.placeId });
  } else if (notification.kind === 'rate_trip') {
    navigationRef.navigate('MyBookings', { when: 'past' });
  } else if ('tripId' in notification) {
    const screen = notification.role === 'driver' ? 'DriverTrip' : 'TripDetail';
    navigationRef.navigate(screen, { id: notification.tripId });
  }
}
