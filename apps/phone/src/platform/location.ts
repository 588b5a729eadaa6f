import type { Point } from '@carpool/rules/geo';
import { MINUTE_MS } from '@carpool/rules/time';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

export type Permission = 'granted' | 'denied' | 'undetermined';

export async function getPermission(): Promise<Permission> {
  return (await Location.getForegroundPermissionsAsync()).status;
}

/** Shows the system's question, unless the user has already answered it for good. */
export async function requestPermission(): Promise<Permission> {
  return (await Location.requestForegroundPermissionsAsync()).status;
}

/** On Android with location switched off, shows the system's question. Rejects if it is declined. */
export async function switchLocationOn(): Promise<void> {
  if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
    await Location.enableNetworkProviderAsync();
  }
}

/** Rejects when the phone cannot tell where it is. */
export async function currentPosition(): Promise<Point> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MINUTE_MS, requiredAccuracy: 200 })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Closing Android's dialog resumes the app, which asks for the position again, without end.
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** False where an app cannot open them, and must tell the user the way instead. */
export async function openLocationSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}
