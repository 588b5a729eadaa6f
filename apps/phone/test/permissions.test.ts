import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { dependencies } from '../package.json';

const PHONE = join(__dirname, '..');

/** The native files as a build would write them. */
function introspect() {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const json = execFileSync(process.execPath, command, { cwd: PHONE, env, encoding: 'utf8' });
  return JSON.parse(json)._internal.modResults;
}

/** Gradle merges these into the app's manifest, so introspection alone does not show them. */
function libraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((name) => join(PHONE, '../../node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => readFileSync(path, 'utf8').match(/<uses-permission[^>]*>/g) ?? [])
    .map((tag) => /android:name="([^"]+)"/.exec(tag)![1]!);
}

if (Platform.OS === 'android') {
  test('Android asks for exactly what the app uses', () => {
    const asked = new Set(libraryPermissions());
    for (const { $ } of introspect().android.manifest.manifest['uses-permission']) {
      if ($['tools:node'] === 'remove') asked.delete($['android:name']);
      else asked.add($['android:name']);
    }
    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
} else {
  test('iOS asks for exactly what the app uses', () => {
    const { infoPlist } = introspect().ios;
    expect(infoPlist.UIBackgroundModes.sort()).toEqual(['audio', 'location']);
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });
}
