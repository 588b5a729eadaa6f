import type { ServiceType } from '@carpool/rules/place';
import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Guidance: {
      /** Text when the screen is opened by a link. */
      lat: number | string;
      lng: number | string;
      label: string;
      /** The station being driven to, and what is wanted from it. */
      placeId?: string;
      service?: ServiceType;
    };
  }
}

export const guidanceScreens: Screens = {
  Guidance: {
    path: 'guidance',
    load: () => import('./guidance-screen').then((m) => m.GuidanceScreen),
  },
};
