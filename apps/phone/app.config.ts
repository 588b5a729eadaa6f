import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'En Route',
  slug: 'en-route',
  scheme: 'enroute',
  version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single', lang: 'fr' },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.SERVER_URL },
};

export default config;
