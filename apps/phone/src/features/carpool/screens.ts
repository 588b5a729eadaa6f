import type { Screens } from '../../ui/navigation';
import type * as Pages from './pages';
import type { SearchParams } from './search-params';

declare module '../../ui/navigation' {
  interface Routes {
    CarpoolSearch: undefined;
    TripResults: SearchParams;
    /** A search passes on its own ends and seats, which become the booking's. */
    TripDetail: { id: string } & Partial<Pick<SearchParams, 'from' | 'to' | 'seats'>>;
    MyBookings: { when?: 'upcoming' | 'past' } | undefined;
    RateTrip: { bookingId: string; stars?: string };
    /** With a booking it is about the other party; without, about the driver. */
    Report: { tripId: string; bookingId?: string; noShow?: 'possible' };
  }
}

export const carpoolScreens = (pages: () => Promise<typeof Pages>): Screens => ({
  CarpoolSearch: { path: 'carpool', load: async () => (await pages()).SearchScreen },
  TripResults: { path: 'carpool/results', load: async () => (await pages()).ResultsScreen },
  TripDetail: { path: 'trips/:id', load: async () => (await pages()).TripScreen },
  MyBookings: { path: 'bookings', load: async () => (await pages()).BookingsScreen },
  RateTrip: { path: 'bookings/:bookingId/rating', load: async () => (await pages()).RateScreen },
  Report: { path: 'trips/:tripId/report', load: async () => (await pages()).ReportScreen },
});
