import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Gallery: undefined;
  }
}

/** For developers, at /app/gallery or enroute://gallery. A release leaves it out. */
export const galleryScreens: Screens = __DEV__
  ? {
      Gallery: {
        path: 'gallery',
        load: () => import('./gallery-screen').then((module) => module.GalleryScreen),
      },
    }
  : {};
