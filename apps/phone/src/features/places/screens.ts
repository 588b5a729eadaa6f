import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Places:
      { category?: 'fuel' | 'car_wash' | 'gas' | 'garage' | 'other'; query?: string } | undefined;
    PlaceDetail: { id: string };
  }
}

export const placesScreens: Screens = {};
