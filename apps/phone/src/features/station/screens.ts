import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    StationArea: undefined;
  }
}

export const stationScreens: Screens = {};
