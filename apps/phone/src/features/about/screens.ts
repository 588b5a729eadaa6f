import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    About: undefined;
  }
}

export const aboutScreens: Screens = {
  About: {
    path: 'about',
    load: () => import('./about-screen').then((module) => module.AboutScreen),
  },
};
