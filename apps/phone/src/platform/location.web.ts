import type { Point } from '@carpool/rules/geo';
import { SECOND_MS } from '@carpool/rules/time';
import type { Permission } from './location';

const PERMISSIONS = { granted: 'granted', denied: 'denied', prompt: 'undetermined' } as const;

export async function getPermission(): Promise<Permission> {
  return PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state];
}

/** A browser asks its question when a page first wants the position. */
export async function requestPermission(): Promise<Permission> {
  const known = await getPermission();
  if (known !== 'undetermined') return known;
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { timeout: SECOND_MS, maximumAge: Infinity },
    );
  });
}

/** A page has no say in this. */
export const switchLocationOn = (): Promise<void> => Promise.resolve();

export function currentPosition(): Promise<Point> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ message }) => reject(new Error(message)),
      { enableHighAccuracy: true, timeout: 20 * SECOND_MS, maximumAge: 10 * SECOND_MS },
    );
  });
}

export function openLocationSettings(): Promise<boolean> {
  return Promise.resolve(false);
}
