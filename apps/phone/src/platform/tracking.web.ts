import { toReading, type PositionSource } from './position-source';

let watchId: number | undefined;

function clearWatch(): void {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

/** A browser does not say, so its poor fixes are left to tell. */
export const isApproximate = (): Promise<boolean> => Promise.resolve(false);

/** A browser gives positions only while the page is visible. */
export const gps: PositionSource = {
  start({ onReading, onRevoked }) {
    clearWatch();
    watchId = navigator.geolocation.watchPosition(
      (fix) => onReading(toReading(fix)),
      // Other errors mean that there is no fix for now, and the watch goes on.
      (error) => error.code === error.PERMISSION_DENIED && onRevoked(),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return Promise.resolve();
  },
  stop: () => Promise.resolve(clearWatch()),
};

/** A page leaves nothing running behind it. */
export function registerTrackingTask(): void {}
