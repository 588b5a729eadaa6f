import {
  createNavigationContainerRef,
  useNavigation as useAnyNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/**
 * Each screen's parameters. A feature adds its own from its `screens.ts`. They end up in links,
 * so they are strings only.
 */
export interface Routes {
  Home: undefined;
}

export type ParamList = { [Name in keyof Routes]: Routes[Name] };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<ParamList, Name>;

export interface ScreenEntry<Name extends keyof Routes> {
  /** Its link, such as `places/:id`. Other parameters go in the query string. */
  path: string;
  /** An `import()`, so that the web build fetches the screen apart from Home. */
  load: () => Promise<ComponentType<ScreenProps<Name>>>;
}

export type Screens = { [Name in keyof Routes]?: ScreenEntry<Name> };

export const useNavigation = (): NativeStackNavigationProp<ParamList> => useAnyNavigation();

/** Navigates from outside any screen: an overlay, a tapped notification. */
export const navigationRef = createNavigationContainerRef<ParamList>();

/** Runs an action now, or as soon as the navigator is mounted. */
export function whenNavigable(action: () => void): void {
  if (navigationRef.isReady()) return action();
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    action();
  });
}
