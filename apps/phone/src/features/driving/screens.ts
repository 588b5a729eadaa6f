import type { Screens } from '../../ui/navigation';

export const drivingScreens: Screens = {};
