import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    SignIn: undefined;
  }
}

export const signInScreens: Screens = {};
