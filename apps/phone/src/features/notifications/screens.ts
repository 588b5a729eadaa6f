import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    Notifications: undefined;
  }
}

export const notificationsScreens: Screens = {
  Notifications: {
    path: 'notifications',
    load: () => import('./notifications-screen').then((module) => module.NotificationsScreen),
  },
};
