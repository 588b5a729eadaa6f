import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Settings: undefined;
  }
}

export const settingsScreens: Screens = {};
