import type { ServiceType } from '@carpool/rules/place';
import type { ScreenEntry, Screens } from '../../ui/navigation';
import type { PlacesParams } from './list/params';

interface PlaceParams {
  id: string;
  /** What the user is looking for there. */
  service?: ServiceType;
}

declare module '../../ui/navigation' {
  interface Routes {
    Places: PlacesParams | undefined;
    PlaceDetail: PlaceParams;
    PlaceRoute: PlaceParams;
  }
}

/** One download, because Metro moves whatever two downloads share into Home's. */
export const loadPlacesCode = (): Promise<typeof import('./lazy-code')> => import('./lazy-code');

export const loadList: ScreenEntry<'Places'>['load'] = async () =>
  (await loadPlacesCode()).PlacesScreen;

export const placesScreens: Screens = {
  Places: { path: 'places', load: loadList },
  PlaceDetail: { path: 'places/:id', load: async () => (await loadPlacesCode()).DetailScreen },
  PlaceRoute: { path: 'places/:id/route', load: async () => (await loadPlacesCode()).RouteScreen },
};
