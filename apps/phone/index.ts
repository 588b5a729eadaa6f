import './src/api/no-eval';
import { registerRootComponent } from 'expo';
import { App } from './src/app/app';
import { registerDrivingTask } from './src/features/driving/parts';

// The system may start the app for a background task alone, with no screen mounted.
registerDrivingTask();
registerRootComponent(App);
