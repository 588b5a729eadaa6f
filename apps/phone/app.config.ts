import type { ExpoConfig } from 'expo/config';
import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';
import permissionsFr from './locales/fr.json';

const {
  APP_ID = 'app.enroute.phone',
  EAS_PROJECT_ID,
  GOOGLE_MAPS_API_KEY,
  GOOGLE_SERVICES_JSON,
} = process.env;
const serverUrl = process.env.SERVER_URL?.replace(/\/+$/, '');
const linkHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).hostname : undefined;

// A release refuses plain HTTP, so it would install and then reach nothing.
if (process.env.EAS_BUILD && !linkHost) {
  throw new Error('Set SERVER_URL to the https:// address of your server');
}

const CORAL = '#FF7A59';
const SLAB =
  require.resolve('@expo-google-fonts/alfa-slab-one/400Regular/AlfaSlabOne_400Regular.ttf');
const reasons = permissionsFr.ios;

/**
 * What Expo's template or a library would add, and the app never uses. WRITE_EXTERNAL_STORAGE
 * stays, because the image picker's camera asks for it up to Android 9.
 */
const UNNEEDED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const config: ExpoConfig = {
  name: 'En Route',
  slug: 'en-route',
  scheme: 'enroute',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { fr: './locales/fr.json', en: './locales/en.json' },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // Stored trips hold other people's numbers, which must not go to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: CORAL,
    },
    // The task manager's jobs persist across a restart, and crash without this one.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: UNNEEDED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: '/app/' },
          },
        ]
      : [],
  },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'fr',
      CFBundleAllowMixedLocalizations: true,
      // Alerts sound behind the maps app. expo-audio's own option would add an Android media service too.
      UIBackgroundModes: ['audio'],
    },
  },
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: CORAL },
    ],
    [
      'expo-font',
      {
        android: {
          fonts: [{ fontFamily: 'Alfa Slab One', fontDefinitions: [{ path: SLAB, weight: 400 }] }],
        },
        ios: { fonts: [SLAB] },
      },
    ],
    ['expo-localization', { supportedLocales: ['fr', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        // A foreground service started on screen needs no background permission.
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: reasons.NSCameraUsageDescription,
        photosPermission: reasons.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: CORAL, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
  extra: {
    serverUrl,
    hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
    eas: { projectId: EAS_PROJECT_ID },
  },
};

/** The task manager declares a background mode that only its fetch tasks need, and we have none. */
const withoutBackgroundFetch: ConfigPlugin = (base) =>
  withInfoPlist(base, (native) => {
    const modes = native.modResults.UIBackgroundModes as string[];
    native.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return native;
  });

export default withoutBackgroundFetch(config);
