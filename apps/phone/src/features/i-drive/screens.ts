import type { Screens } from '../../ui/navigation';
import type * as Pages from './pages';

export type Tab = 'documents' | 'vehicles' | 'trips';

declare module '../../ui/navigation' {
  interface Routes {
    IDrive: { tab?: Tab } | undefined;
    VehicleForm: { id?: string } | undefined;
    /** A new trip, or trip `id` to edit, to publish again or to drive back. */
    TripForm: { id: string; purpose: 'edit' | 'again' | 'return' } | undefined;
    DriverTrip: { id: string };
  }
}

export const iDriveScreens = (pages: () => Promise<typeof Pages>): Screens => ({
  IDrive: { path: 'i-drive', load: async () => (await pages()).IDriveScreen },
  VehicleForm: { path: 'i-drive/vehicle', load: async () => (await pages()).VehicleScreen },
  TripForm: { path: 'i-drive/publish', load: async () => (await pages()).TripFormScreen },
  DriverTrip: { path: 'i-drive/trips/:id', load: async () => (await pages()).DriverTripScreen },
});
