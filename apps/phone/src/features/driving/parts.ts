import { lazyPart } from '../../ui/lazy';

export { registerTrackingTask as registerDrivingTask } from '../../platform/tracking';
export { DrivingOverlay } from './overlay';
export { DrivingToggle } from './toggle';

export const DrivingSettings = lazyPart(() =>
  import('./settings-section').then((m) => m.SettingsSection),
);

export const SimulatedSpeed = lazyPart(() =>
  import('./simulated-speed').then((m) => m.SimulatedSpeed),
);
