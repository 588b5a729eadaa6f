import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    SimulatedDrive: undefined;
  }
}

export const drivingScreens: Screens = {
  SimulatedDrive: {
    path: 'simulated-drive',
    load: () => import('./simulation-screen').then((m) => m.SimulationScreen),
  },
};
