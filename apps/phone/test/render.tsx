import type { User } from '@carpool/contract/accounts/schemas';
import type { ServerMessage } from '@carpool/contract/live';
import type { Language } from '@carpool/rules/language';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure, render } from '@testing-library/react-native';
import * as Burnt from 'burnt';
import type { ComponentType, ReactElement } from 'react';
import { useConnection } from '../src/api/online';
import { queryClient } from '../src/api/query-client';
import { useClockGap } from '../src/api/server-clock';
import { useSession } from '../src/api/session';
import { Providers } from '../src/app/providers';
import { useLanguageChoice } from '../src/i18n/language';
import { useForeground } from '../src/platform/foreground';
import { largeStorage } from '../src/platform/large-storage';
import type { Routes } from '../src/ui/navigation';
import { resetServer, serve, type Handlers } from './fake-server';
import { openSocket } from './fake-socket';

export { phoneClock, requests, serve } from './fake-server';
export { aUser } from './users';

// The first render of a file compiles the screens, slowly on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

interface Options {
  /** Signed in as this user; a guest otherwise. */
  user?: User;
  /** English unless given. */
  language?: Language;
  server?: Handlers;
}

/** Lets pending replies and renders finish. */
export const settle = () => act(async () => {});

async function mount(element: ReactElement, { user, language = 'en', server }: Options) {
  await largeStorage.remove('queries');
  useLanguageChoice.setState({ choice: language });
  useSession.setState({ token: user ? 'token' : null, user: user ?? null });
  serve({ ...(user && { getMe: () => user }), ...server });
  render(element);
  await settle();
}

/** The whole app, opened on one screen with Home beneath it. */
export async function renderApp<Name extends keyof Routes>(
  name: Name,
  options: Options & { params?: Routes[Name] } = {},
) {
  const { App } = require('../src/app/app') as typeof import('../src/app/app');
  const above = name === 'Home' ? [] : [{ name, params: options.params }];
  await mount(<App initialState={{ routes: [{ name: 'Home' }, ...above] }} />, options);
}

/** One screen in the app's providers. Cheaper than `renderApp`, but it cannot navigate. */
export async function renderScreen(
  Screen: ComponentType<never>,
  options: Options & { params?: object } = {},
) {
  const Stack = createNativeStackNavigator();
  await mount(
    <Providers>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="Home"
          component={Screen as ComponentType}
          initialParams={options.params}
        />
      </Stack.Navigator>
    </Providers>,
    options,
  );
}

export const renderPart = (element: ReactElement, options?: Options) =>
  renderScreen(() => element, options);

export const setOnline = (connected: boolean) =>
  act(async () => useConnection.setState({ connected, reachable: true }));

/** Sends an event down the live channel, which something on screen must be holding open. */
export const pushLive = (message: ServerMessage) => act(async () => openSocket()!.push(message));

export const toasts = () => jest.mocked(Burnt.toast).mock.calls.map(([{ title }]) => title);

// Its usual timer would re-render screens after `settle` has returned.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

// Timers for collecting unused queries would keep Jest from exiting.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, gcTime: Infinity },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});

beforeEach(() => useForeground.setState(true));

afterEach(() => {
  cleanup();
  // Closes the channel and stops probing.
  useForeground.setState(false);
  useConnection.setState({ connected: true, reachable: true });
  useClockGap.setState({ gapMs: 0 });
  queryClient.clear();
  resetServer();
  jest.mocked(Burnt.toast).mockClear();
});
