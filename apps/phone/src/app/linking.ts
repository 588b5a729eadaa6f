import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { serverUrl } from '../platform/server-address';
import type { ParamList } from '../ui/navigation';
import { screens } from './screens';

const BASE = '/app';

/** `enroute://trips/…` and `https://server/app/trips/…` open the same screen, with Home under it. */
export const linking: LinkingOptions<ParamList> = {
  prefixes: ['enroute://', serverUrl],
  config: {
    initialRouteName: 'Home',
    screens: { Home: '', ...Object.fromEntries(screens.map(([name, { path }]) => [name, path])) },
  },
  getStateFromPath: (path, config) =>
    getStateFromPath(path.replace(/^\/app(?=[/?]|$)/, ''), config),
  getPathFromState: (state, config) => BASE + getPathFromState(state, config),
};
