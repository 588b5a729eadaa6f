import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    IDrive: { tab?: 'documents' | 'vehicles' | 'trips' } | undefined;
    DriverTrip: { id: string };
  }
}

export const iDriveScreens: Screens = {};
