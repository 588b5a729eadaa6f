import { SECOND_MS } from '@carpool/rules/time';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import { useForeground } from './foreground';
import { switchLocationOn } from './location';
import { toReading, type PositionListener, type PositionSource } from './position-source';

const TASK = 'driving';
const IOS_LOCATION_DENIED = 1;
const ANDROID_13 = 33;

/** Who wants positions now. The system's task is brought into line with it, one call at a time. */
let listener: PositionListener | null = null;
let queue: Promise<unknown> = Promise.resolve();

function inTurn(job: () => Promise<void>): Promise<void> {
  const done = queue.then(job);
  queue = done.catch(() => {});
  return done;
}

const stopIfUnwanted = (): Promise<void> =>
  inTurn(async () => {
    if (!listener && (await Location.hasStartedLocationUpdatesAsync(TASK))) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  });

function untilForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (useForeground.getState()) return resolve();
    const unsubscribe = useForeground.subscribe((visible) => {
      if (!visible) return;
      unsubscribe();
      resolve();
    });
  });
}

async function prepareAndroid(): Promise<void> {
  await switchLocationOn();
  // A refusal only hides the ongoing notification.
  if (Number(Platform.Version) >= ANDROID_13) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
  // Each question pauses the app, and only a visible app may start a foreground service.
  await untilForeground();
}

/** A phone lets its user allow an approximate position only: a kilometre off, and with no speed. */
export async function isApproximate(): Promise<boolean> {
  const { android, ios } = await Location.getForegroundPermissionsAsync();
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
}

/** A task, because a plain watcher stops as soon as the maps app covers ours. */
export const gps: PositionSource = {
  async start(wanted) {
    listener = wanted;
    if (Platform.OS === 'android') await prepareAndroid();
    await inTurn(async () => {
      if (listener !== wanted) return;
      await Location.startLocationUpdatesAsync(TASK, {
        accuracy: Location.Accuracy.BestForNavigation,
        timeInterval: SECOND_MS,
        distanceInterval: 0,
        activityType: Location.ActivityType.AutomotiveNavigation,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: wanted.notice.title,
          notificationBody: wanted.notice.body,
          killServiceOnDestroy: true,
        },
      });
    });
  },
  stop() {
    listener = null;
    return stopIfUnwanted();
  },
};

/**
 * The system remembers a task after the app is killed, and may wake the app for it. Nobody is
 * listening then, so it is ended: driving mode never resumes unasked.
 */
export function registerTrackingTask(): void {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK,
    async ({ data, error }) => {
      if (error?.code === IOS_LOCATION_DENIED) listener?.onRevoked();
      for (const fix of data?.locations ?? []) listener?.onReading(toReading(fix));
      if (!listener) await stopIfUnwanted();
    },
  );
  stopIfUnwanted().catch((error: unknown) => console.warn('Could not end tracking', error));
}
