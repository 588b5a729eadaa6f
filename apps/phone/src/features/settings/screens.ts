import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Settings: undefined;
  }
}

export const settingsScreens: Screens = {
  Settings: {
    path: 'settings',
    load: () => import('./settings-screen').then((module) => module.SettingsScreen),
  },
};
