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
  getStateFromPath(path, config) {
    const state = getStateFromPath(path.replace(/^\/app(?=[/?]|$)/, ''), config);
    // A route's own path would go back to the address bar as it is, without the base.
    return (
      state && { ...state, routes: state.routes.map(({ name, params }) => ({ name, params })) }
    );
  },
  getPathFromState: (state, config) => BASE + getPathFromState(state, config),
};
