import { aboutScreens } from '../features/about/screens';
import { carpoolScreens } from '../features/carpool/screens';
import { drivingScreens } from '../features/driving/screens';
import { galleryScreens } from '../features/gallery/screens';
import { guidanceScreens } from '../features/guidance/screens';
import { iDriveScreens } from '../features/i-drive/screens';
import { notificationsScreens } from '../features/notifications/screens';
import { placesScreens } from '../features/places/screens';
import { settingsScreens } from '../features/settings/screens';
import { signInScreens } from '../features/sign-in/screens';
import { stationScreens } from '../features/station/screens';
import type { Routes, ScreenEntry } from '../ui/navigation';

const carpoolPages = () => import('./carpool-pages');

/** Every screen but Home, which is not loaded lazily. */
export const screens = Object.entries({
  ...placesScreens,
  ...stationScreens,
  ...drivingScreens,
  ...guidanceScreens,
  ...carpoolScreens(carpoolPages),
  ...iDriveScreens(carpoolPages),
  ...notificationsScreens,
  ...signInScreens,
  ...aboutScreens,
  ...settingsScreens,
  ...galleryScreens,
}) as [keyof Routes, ScreenEntry<keyof Routes>][];
