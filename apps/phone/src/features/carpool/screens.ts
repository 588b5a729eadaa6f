import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    CarpoolSearch: undefined;
    TripDetail: { id: string };
    MyBookings: undefined;
  }
}

export const carpoolScreens: Screens = {};
