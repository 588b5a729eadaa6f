import type { Notification } from '@carpool/contract/notifications/schemas';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Push from 'expo-notifications';
import { AccessibilityInfo, Animated, Linking, Platform } from 'react-native';
import {
  aUser,
  pushLive,
  renderApp,
  renderPart,
  requests,
  serve,
  setOnline,
  settle,
  toasts,
} from '../../test/render';
import { serviceInfo } from '../../test/service-info';
import { useSession } from '../api/session';
import { offerPush } from '../features/notifications/queries';
import { Logo } from '../ui/logo';
import { navigationRef } from '../ui/navigation';
import { linking } from './linking';

jest.mock('expo-constants', () => ({ expoConfig: { version: '0.1.0' } }));

const ID = '00000000-0000-4000-8000-00000000000a';
const press = async (name: string | RegExp, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
};
const sent = (endpoint: string) => requests.filter(({ name }) => name === endpoint);

test('Home leads to places, and shows the Station area once its user is a manager', async () => {
  await renderApp('Home', {
    user: aUser(),
    server: { serviceInfo: () => serviceInfo({ demo: true }) },
  });
  await screen.findByText('Demo mode: sample data');
  expect(screen.queryByRole('button', { name: 'Station area' })).toBeNull();
  serve({ getMe: () => aUser({ roles: ['passenger', 'manager'] }) });
  await pushLive({ type: 'account_changed' });
  await screen.findByRole('button', { name: 'Station area' });

  await press('Gas');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Places',
    params: { category: 'gas' },
  });
});

test.each([
  [false, 1],
  [true, 0],
])('with less motion set to %s, the logo swings %d time', async (reduced, swings) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(reduced);
  const swing = { start: jest.fn(), stop() {}, reset() {} };
  const timing = jest.spyOn(Animated, 'timing').mockReturnValue(swing);
  await renderPart(<Logo height={56} />);
  timing.mockRestore();
  expect(swing.start).toHaveBeenCalledTimes(swings);
});

test.each([`places/${ID}`, `/app/places/${ID}`])('the link %s opens over Home', (path) => {
  expect(linking.getStateFromPath!(path, linking.config)?.routes).toEqual([
    { name: 'Home' },
    { name: 'PlaceDetail', params: { id: ID } },
  ]);
});

test('About opens the operator’s pages, and keeps a message that could not be sent', async () => {
  const socialLinks = [{ network: 'facebook' as const, url: 'https://social.example/en-route' }];
  await renderApp('About', {
    server: {
      serviceInfo: () => serviceInfo({ socialLinks }),
      sendContactMessage: () => ({ id: ID }),
    },
  });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press('Facebook');
  expect(openURL).toHaveBeenCalledWith(socialLinks[0].url);

  fireEvent.changeText(screen.getByLabelText('Subject'), 'Hours');
  await press('Send');
  await screen.findByText('Fill in this field');
  fireEvent.changeText(screen.getByLabelText('Message'), 'It closes at 22:00');
  await setOnline(false);
  await press('Send');
  await screen.findByText('No connection, try again');
  await press('Back');
  await press('Stay');

  await setOnline(true);
  await press('Send');
  await waitFor(() => expect(toasts()).toEqual(['Message sent. Thank you!']));
  expect(sent('sendContactMessage').map(({ input }) => input.body)).toEqual([
    { subject: 'Hours', body: 'It closes at 22:00' },
  ]);
});

test('Settings changes the language and the name, and signs out even offline, telling the server later', async () => {
  await renderApp('Settings', { user: aUser(), server: { updateMe: ({ body }) => aUser(body) } });
  await press('Français', 'radio');
  await press('Modifier mon nom');
  fireEvent.changeText(screen.getByLabelText('Votre nom'), ' Ɖɔsu Exemple ');
  await press('Enregistrer');
  await screen.findByText('Ɖɔsu Exemple');

  await setOnline(false);
  await press('Supprimer mon compte');
  await press('Supprimer définitivement');
  await waitFor(() => expect(toasts()).toEqual(['Pas de connexion, réessayez']));
  expect(useSession.getState().user).not.toBeNull();

  await press('Se déconnecter');
  fireEvent.press(screen.getAllByRole('button', { name: 'Se déconnecter' }).at(-1)!);
  await screen.findByRole('button', { name: 'Se connecter' });
  expect(useSession.getState().token).toBeNull();

  // Whoever has signed in by then keeps their own session.
  const signOuts = () => requests.filter(({ name }) => name === 'signOut');
  expect(signOuts()).toEqual([]);
  serve({ signOut: () => undefined });
  await act(async () => useSession.setState({ token: 'next', user: aUser() }));
  await setOnline(true);
  await waitFor(() => expect(useSession.getState().abandoned).toEqual([]));
  expect(signOuts().map(({ token }) => token)).toEqual(['token']);
  expect(useSession.getState().token).toBe('next');
});

test('the gallery draws every shared part in both themes', async () => {
  await renderApp('Gallery');
  expect(await screen.findAllByText('What to do next')).toHaveLength(2);
});

describe('notifications', () => {
  const record = { id: ID, createdAt: '2027-01-06T07:00:00Z', readAt: null };
  const rejection: Notification = {
    ...record,
    kind: 'document_rejected',
    documentKind: 'licence',
    reason: 'Blurred',
  };
  const trip = {
    ...record,
    tripId: ID,
    fromLabel: 'Cotonou',
    toLabel: 'Parakou',
    at: record.createdAt,
    country: 'BJ',
    crossesBorder: false,
  };

  test('arrive live, are counted until seen, and open their subject', async () => {
    let unreadCount = 0;
    await renderApp('Home', {
      user: aUser(),
      server: {
        countUnreadNotifications: () => ({ unreadCount }),
        listNotifications: () => ({ items: [rejection], unreadCount }),
        markNotificationsRead: () => ({ unreadCount: (unreadCount = 0) }),
      },
    });
    unreadCount = 1;
    await pushLive({ type: 'notification', notification: rejection });
    expect(toasts()).toHaveLength(1);
    await press('Notifications, 1 unread');
    await screen.findByText('New');
    await screen.findByLabelText('Notifications', { includeHiddenElements: true });
    expect(sent('markNotificationsRead').map(({ input }) => input.body)).toEqual([{ ids: [ID] }]);

    await press(/Blurred/);
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'IDrive',
      params: { tab: 'documents' },
    });
  });

  test('a tapped push opens its subject, also when it launched the app', async () => {
    const tap = (data: object) => ({ notification: { request: { content: { data } } } }) as never;
    jest
      .mocked(Push.getLastNotificationResponse)
      .mockReturnValueOnce(tap({ ...trip, kind: 'booking_requested', role: 'driver' }));
    await renderApp('Home', { user: aUser() });
    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'DriverTrip',
        params: { id: ID },
      }),
    );

    const [listener] = jest.mocked(Push.addNotificationResponseReceivedListener).mock.lastCall!;
    for (const [data, name] of [
      [{ ...trip, kind: 'booking_accepted', role: 'passenger' }, 'TripDetail'],
      [{ ...trip, kind: 'rate_trip', role: 'passenger' }, 'MyBookings'],
      [
        { ...record, kind: 'back_in_stock', placeId: ID, placeName: 'A', service: 'diesel' },
        'PlaceDetail',
      ],
      [{ ...record, kind: 'added_later' }, 'Notifications'],
    ] as const) {
      await act(async () => listener(tap(data)));
      expect(navigationRef.getCurrentRoute()?.name).toBe(name);
    }
  });

  test('push is asked for only when offered, in a build that has it, and ends at sign-out', async () => {
    await renderApp('Home', {
      user: aUser(),
      language: 'fr',
      server: { registerPushToken: () => undefined },
    });
    await act(async () => offerPush());
    expect(Push.getPermissionsAsync).not.toHaveBeenCalled();

    Constants.expoConfig!.extra = { eas: { projectId: 'project' } };
    await act(async () => useSession.setState({ token: 'next' }));
    expect(Push.getPermissionsAsync).toHaveBeenCalled();
    expect(Push.requestPermissionsAsync).not.toHaveBeenCalled();

    await act(async () => offerPush());
    await waitFor(() =>
      expect(sent('registerPushToken')).toMatchObject([
        { input: { body: { token: 'ExponentPushToken[device]', language: 'fr' } } },
      ]),
    );
    expect(jest.mocked(Push.setNotificationChannelAsync).mock.calls.length > 0).toBe(
      Platform.OS === 'android',
    );

    await act(async () => useSession.setState({ token: null, user: null }));
    expect(Push.unregisterForNotificationsAsync).toHaveBeenCalled();
  });
});
