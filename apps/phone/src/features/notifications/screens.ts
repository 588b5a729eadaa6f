import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Notifications: undefined;
  }
}

export const notificationsScreens: Screens = {};
