import { ApiError, NetworkError } from '@carpool/contract/errors';
import NetInfo from '@react-native-community/netinfo';
import { MutationObserver } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import * as SecureStore from 'expo-secure-store';
import { requests, resetServer, serve } from '../../test/fake-server';
import { aUser } from '../../test/users';
import { largeStorage } from '../platform/large-storage';
import { api } from './client';
import { keptOffline, keptOfflineForAll, persistOptions } from './kept-offline';
import { isOnline } from './online';
import { queryClient } from './query-client';
import { endSession, useSession } from './session';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const setNetwork = (isConnected: boolean) =>
  jest.mocked(NetInfo.addEventListener).mock.calls[0][0]({ isConnected } as never);
const signIn = (token: string, id = aUser().id) =>
  useSession.setState({ token, user: aUser({ id }) });
const remember = (key: string, data: string, options = {}) =>
  queryClient.fetchQuery({ queryKey: [key], queryFn: () => data, ...options });
const held = () =>
  queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ queryKey, state }) => (state.data ? queryKey : []))
    .sort();

async function save() {
  await Promise.all([persistQueryClientSave({ queryClient, ...persistOptions }), pass(1000)]);
}

async function reopen() {
  queryClient.clear();
  await persistQueryClientRestore({ queryClient, ...persistOptions });
}

jest.useFakeTimers();
afterEach(() => {
  endSession();
  queryClient.clear();
  resetServer();
});

describe('without a connection', () => {
  test('a write fails at once and is never sent later', async () => {
    serve({ sendContactMessage: () => ({ id: aUser().id }) });
    const write = new MutationObserver(queryClient, {
      mutationFn: () => api.sendContactMessage({ body: { subject: 'Hello', body: 'Hello' } }),
    });
    setNetwork(false);
    await expect(write.mutate()).rejects.toBeInstanceOf(NetworkError);
    setNetwork(true);
    await queryClient.resumePausedMutations();
    await pass(60_000);
    expect(requests).toEqual([]);
  });

  test('only our server is probed, and only until it answers again', async () => {
    const [[{ reachabilityShouldRun }]] = jest.mocked(NetInfo.configure).mock.calls;
    expect(reachabilityShouldRun!()).toBe(false);

    serve({
      serviceInfo: () => Promise.reject(new TypeError('Network request failed')),
      health: () => ({ status: 'ok' }),
    });
    await expect(api.serviceInfo()).rejects.toBeInstanceOf(NetworkError);
    expect(isOnline()).toBe(false);
    await pass(600_000);
    expect(isOnline()).toBe(true);
    expect(requests.map(({ name }) => name)).toEqual(['serviceInfo', 'health']);
  });
});

describe('the session', () => {
  test('is kept in the keychain, and ends when the server refuses its token', async () => {
    signIn('secret');
    expect(SecureStore.getItem('session')).toContain('secret');
    serve({ getMe: () => Promise.reject(new ApiError('unauthenticated')) });
    await expect(api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(SecureStore.getItem('session')).not.toMatch(/secret|\+229/);
  });

  test('is untouched by late replies to the one before', async () => {
    signIn('old');
    serve({
      getMe: () => aUser(),
      deleteMe: () => Promise.reject(new ApiError('unauthenticated')),
    });
    const late = Promise.allSettled([api.getMe(), api.deleteMe()]);
    signIn('new', 'someone-else');
    expect((await late).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
    expect(useSession.getState().token).toBe('new');
  });
});

describe('answers kept offline', () => {
  beforeEach(async () => {
    signIn('token');
    await remember('bookings', 'mine', keptOffline);
    await remember('info', 'anyone’s', keptOfflineForAll);
    await remember('search', 'passing');
  });

  test('survive a restart with their age, even if their last refresh failed', async () => {
    const fetchedAtMs = Date.now();
    await pass(60_000);
    await queryClient.prefetchQuery({
      queryKey: ['bookings'],
      queryFn: () => Promise.reject(new NetworkError()),
      ...keptOffline,
    });
    await save();
    await reopen();
    expect(held()).toEqual(['bookings', 'info']);
    expect(queryClient.getQueryState(['bookings'])).toMatchObject({
      status: 'success',
      dataUpdatedAt: fetchedAtMs,
    });
  });

  test('are erased from memory and from the phone by signing out', async () => {
    await save();
    await reopen();
    endSession();
    expect(held()).toEqual(['info']);
    await save();
    expect(await largeStorage.get('queries')).not.toContain('mine');
  });

  test('are not shown to another account, if the app closed before erasing them', async () => {
    await save();
    signIn('other', 'someone-else');
    await reopen();
    expect(held()).toEqual(['info']);
  });

  test('are bounded in size, the oldest going first', async () => {
    for (const key of ['old', 'newer', 'newest']) {
      await pass(1000);
      await remember(key, 'x'.repeat(200_000), keptOffline);
    }
    await save();
    await reopen();
    expect(held()).toEqual(['bookings', 'info', 'newer', 'newest']);
  });
});
