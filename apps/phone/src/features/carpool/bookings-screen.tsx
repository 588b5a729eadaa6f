import type { ReactNode } from 'react';
import type { ScreenProps } from '../../ui/navigation';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Notice } from '../../ui/states';
import { SignedInOnly } from '../sign-in/parts';
import { BookingCard } from './booking-card';
import { useBookings } from './queries';
import { WhenChips } from './when-chips';
import { useT } from './words';

function Bookings({ route, navigation }: ScreenProps<'MyBookings'>): ReactNode {
  const t = useT();
  const when = route.params?.when === 'past' ? 'past' : 'upcoming';
  return (
    <PagedList
      query={useBookings(when)}
      header={
        <WhenChips
          label={t('myBookings')}
          value={when}
          onChange={(chosen) => navigation.setParams({ when: chosen })}
        />
      }
      empty={
        <Notice
          icon="ticket"
          title={t(when === 'past' ? 'noPast' : 'noUpcoming')}
          body={t('noBookingsBody')}
          action={{ label: t('findTrip'), onPress: () => navigation.popTo('CarpoolSearch') }}
        />
      }
    >
      {(booking) => (
        <BookingCard
          booking={booking}
          trip={booking.trip}
          onOpen={() => navigation.navigate('TripDetail', { id: booking.tripId })}
        />
      )}
    </PagedList>
  );
}

export function BookingsScreen(props: ScreenProps<'MyBookings'>): ReactNode {
  const t = useT();
  return (
    <Screen fill title={t('myBookings')}>
      <SignedInOnly icon="ticket" title={t('myBookings')} body={t('bookingsSignIn')}>
        <Bookings {...props} />
      </SignedInOnly>
    </Screen>
  );
}
