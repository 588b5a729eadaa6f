import type { Reading } from '@carpool/rules/reading';
import type { LocationTaskOptions } from 'expo-location';
import { Platform } from 'react-native';

type Executor = (body: { data: unknown; error: { code: number } | null }) => Promise<void>;

const executors = new Map<string, Executor>();

const initially = () => ({
  permission: 'granted' as 'granted' | 'denied' | 'undetermined',
  precise: true,
  servicesEnabled: true,
  position: { lat: 6.3703, lng: 2.3912 },
  /** The system's tasks, which outlive the app. Each has its ongoing notification. */
  tasks: new Map<string, LocationTaskOptions>(),
  /** Starting a task takes until this settles. */
  starting: Promise.resolve(),
});

/** The phone's location service, for a test to set and inspect. */
export const phoneLocation = initially();

export const resetLocation = () => void Object.assign(phoneLocation, initially());

const answer = async () => ({
  status: phoneLocation.permission,
  ...(Platform.OS === 'ios'
    ? { ios: { accuracy: phoneLocation.precise ? 'full' : 'reduced' } }
    : { android: { accuracy: phoneLocation.precise ? 'fine' : 'coarse' } }),
});
const fixOf = (reading: Partial<Reading>) => ({
  timestamp: reading.atMs ?? Date.now(),
  coords: {
    latitude: reading.lat ?? phoneLocation.position.lat,
    longitude: reading.lng ?? phoneLocation.position.lng,
    speed: reading.speedMs,
    accuracy: reading.accuracyM ?? 5,
    heading: reading.headingDeg ?? -1,
  },
});

function requireAccess() {
  if (phoneLocation.permission !== 'granted') throw new Error('Not authorized to use location');
  if (!phoneLocation.servicesEnabled) throw new Error('Location services are disabled');
}

export const locationModule = {
  Accuracy: { High: 4, BestForNavigation: 6 },
  ActivityType: { AutomotiveNavigation: 2 },
  getForegroundPermissionsAsync: jest.fn(answer),
  requestForegroundPermissionsAsync: jest.fn(answer),
  hasServicesEnabledAsync: async () => phoneLocation.servicesEnabled,
  enableNetworkProviderAsync: jest.fn(async () => requireAccess()),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => {
    requireAccess();
    return fixOf({});
  }),
  hasStartedLocationUpdatesAsync: async (name: string) => phoneLocation.tasks.has(name),
  startLocationUpdatesAsync: jest.fn(async (name: string, options: LocationTaskOptions) => {
    requireAccess();
    await phoneLocation.starting;
    phoneLocation.tasks.set(name, options);
  }),
  async stopLocationUpdatesAsync(name: string) {
    if (!phoneLocation.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
  },
};

export const taskManagerModule = {
  defineTask: (name: string, executor: Executor) => void executors.set(name, executor),
};

async function runTasks(body: Parameters<Executor>[0]) {
  for (const name of [...phoneLocation.tasks.keys()]) await executors.get(name)!(body);
}

/** Delivers fixes in one batch, to running tasks only. */
export const deliverFixes = (...readings: Partial<Reading>[]) =>
  runTasks({ data: { locations: readings.map(fixOf) }, error: null });

export const failTasks = (code: number) => runTasks({ data: null, error: { code } });
