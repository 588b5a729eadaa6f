import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Guidance: undefined;
  }
}

export const guidanceScreens: Screens = {};
