import Constants from 'expo-constants';

const { extra, hostUri } = Constants.expoConfig ?? {};
const DEMO_PORT = 3000;

/** Without a trailing slash. In development, the demo server on the computer that runs Metro. */
export const serverUrl: string =
  (extra?.serverUrl as string | undefined) ??
  `http://${hostUri?.split(':')[0] ?? 'localhost'}:${DEMO_PORT}`;
