import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    StationArea: undefined;
  }
}

export const stationScreens: Screens = {
  StationArea: {
    path: 'station',
    load: () => import('./station-screen').then((m) => m.StationScreen),
  },
};
