import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    About: undefined;
  }
}

export const aboutScreens: Screens = {};
