import { ApiError } from '@carpool/contract/errors';
import { packPlace } from '@carpool/contract/places/packed';
import { packRoute } from '@carpool/contract/routing/compact';
import { serviceIdOf, type Place, type ServiceStatus } from '@carpool/rules/place';
import { straightRoute } from '@carpool/rules/route';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Speech from 'expo-speech';
import { Linking, Platform, Share } from 'react-native';
import NativeMap from 'react-native-maps';
import { deliverFixes, locationModule, phoneLocation } from '../../../test/fake-location';
import { aUser, pushLive, renderApp, renderPart, serve, setOnline } from '../../../test/render';
import { MapView } from '../../platform/map/map-view';
import { useForeground } from '../../platform/foreground';
import { registerDrivingTask } from '../driving/parts';
import { placesCopy } from './copies';
import { usePreferences } from './preferences';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const HERE = { ...phoneLocation.position };

function station(
  number: number,
  name: string,
  north: number,
  diesel: ServiceStatus,
  revision = 1,
): Place {
  const id = `00000000-0000-4000-8000-0000000${number}0000`;
  const updatedAt = new Date().toISOString();
  return {
    id,
    name,
    revision,
    category: 'fuel',
    lat: HERE.lat + north,
    lng: HERE.lng,
    unnamed: false,
    brand: null,
    address: '',
    locality: 'Gbégamey',
    city: 'Cotonou',
    country: 'BJ',
    phone: '+2290197123456',
    hours: null,
    photos: [],
    sample: false,
    services: [
      { id: serviceIdOf(id, 'diesel'), placeId: id, type: 'diesel', status: diesel, updatedAt },
    ],
  };
}

const near = station(1, 'Zénith', 0.004, 'available');
const far = station(2, 'Baobab', 0.02, 'available');
const dry = station(3, 'Manguier', 0.012, 'out_of_stock');
const farRanOut = station(2, 'Baobab', 0.02, 'out_of_stock', 2);

const serveChanges = (places: Place[], reset = false) =>
  serve({
    syncPlaces: () => ({
      reset,
      items: places.map(packPlace),
      deleted: [],
      cursor: 'end',
      more: false,
    }),
  });

const setGoogleKey = (hasGoogleMapsKey: boolean) =>
  Object.assign(Constants.expoConfig!.extra!, { hasGoogleMapsKey });

const names = () =>
  screen
    .queryAllByTestId('place-card')
    .map((card) => within(card).getAllByText(/./)[0]!.props.children);
const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

beforeEach(async () => {
  setGoogleKey(false);
  usePreferences.setState(usePreferences.getInitialState());
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  serveChanges([far, near, dry], true);
  await placesCopy.sync();
  serveChanges([]);
});

describe('the list', () => {
  it.each([true, false])(
    'shows cards and pins, nearest first, with a Google key: %s',
    async (key) => {
      setGoogleKey(key);
      await renderApp('Places', { params: { category: 'fuel' } });
      await waitFor(() => expect(names()).toEqual(['Zénith', 'Manguier', 'Baobab']));
      expect(screen.getByText('Diesel out of stock')).toBeTruthy();

      const native = key || Platform.OS === 'ios';
      expect(screen.queryAllByTestId('native-map')).toHaveLength(native ? 1 : 0);
      expect(screen.queryAllByText(/Map background unavailable/)).toHaveLength(native ? 0 : 1);
      fireEvent.press(screen.getByLabelText('Baobab'));
      await waitFor(() => expect(names()[0]).toBe('Baobab'));
    },
  );

  it('is by name without permission, and by distance on return from the settings', async () => {
    phoneLocation.permission = 'denied';
    await renderApp('Places', { language: 'fr' });
    await press('Ouvrir les réglages');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(names()).toEqual(['Baobab', 'Manguier', 'Zénith']);
    await act(async () => useForeground.setState(false));
    phoneLocation.permission = 'granted';
    await act(async () => useForeground.setState(true));
    await waitFor(() => expect(names()).toEqual(['Zénith', 'Manguier', 'Baobab']));
  });

  it('starts from Cotonou for someone far away, and says so', async () => {
    phoneLocation.position = { lat: 48.85, lng: 2.35 };
    await renderApp('Places');
    await screen.findByText('You are far away, so distances are from Cotonou');
    expect(names()).toEqual(['Zénith', 'Manguier', 'Baobab']);
    expect(screen.queryByLabelText('Your position')).toBeNull();
  });

  it('offers to switch location on, which only Android lets an app do', async () => {
    phoneLocation.servicesEnabled = false;
    const question = locationModule.enableNetworkProviderAsync;
    const switchOn = async () => void (phoneLocation.servicesEnabled = true);
    await renderApp('Places');
    await screen.findByText('Your position was not found');
    if (Platform.OS === 'ios') await switchOn();
    else question.mockImplementationOnce(switchOn);
    await press('Find my position');
    await waitFor(() => expect(names()).toEqual(['Zénith', 'Manguier', 'Baobab']));
    expect(question).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it('reads a typed service as a filter, and ignores nonsense in a link', async () => {
    const params = { query: 'Gasoil', available: 'true', category: 'x', town: 'x', at: 'y' };
    await renderApp('Places', { params: params as never });
    await waitFor(() => expect(names()).toEqual(['Zénith', 'Baobab']));
    expect(screen.getByRole('checkbox', { name: 'Diesel' })).toBeChecked();
  });
});

describe('the map', () => {
  beforeEach(() => setGoogleKey(true));

  it('clusters close pins, opens a cluster on a tap, and recentres', async () => {
    const pins = [1, 2, 3].map((i) => ({
      id: `${i}`,
      label: `Pin ${i}`,
      lat: 6 + i / 1000,
      lng: 2,
    }));
    await renderPart(
      <MapView
        cluster
        label="Map"
        pins={pins}
        camera={{ kind: 'centre', point: pins[0]!, zoom: 8 }}
      />,
    );
    expect(screen.queryByLabelText('Pin 1')).toBeNull();
    fireEvent.press(screen.getByLabelText('3 places, zoom in'));
    expect(screen.getAllByLabelText(/^Pin/)).toHaveLength(3);
    await press('Recentre the map');
    expect(screen.getByLabelText('3 places, zoom in')).toBeTruthy();
  });

  it('turns to the heading of the vehicle that it follows, and looks ahead of it', async () => {
    await renderPart(<MapView label="Map" camera={{ kind: 'follow', point: HERE, heading: 90 }} />);
    fireEvent(screen.getByTestId('native-map'), 'mapReady');
    const [camera] = screen.UNSAFE_getByType(NativeMap).instance.animateCamera.mock.lastCall;
    expect(camera.heading).toBe(90);
    expect(camera.center.latitude).toBeCloseTo(HERE.lat, 6);
    expect(camera.center.longitude).toBeGreaterThan(HERE.lng);
  });
});

describe('a place', () => {
  it('keeps the newer of two events, whichever comes last, and can be called and shared', async () => {
    await renderApp('PlaceDetail', { params: { id: far.id } });
    await press(/Call/);
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+2290197123456');
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await press('Share');
    expect(share).toHaveBeenCalledWith({
      message: `Baobab\nhttp://localhost:3000/app/places/${far.id}`,
    });
    await pushLive({ type: 'place_changed', place: farRanOut });
    await pushLive({ type: 'place_changed', place: far });
    expect(screen.getByText('Out of stock')).toBeTruthy();
  });

  it('shows the place that it was merged into', async () => {
    await renderApp('PlaceDetail', { params: { id: far.id }, server: { getPlace: () => near } });
    await screen.findByText('Baobab');
    await pushLive({ type: 'place_removed', id: far.id, revision: 2 });
    await screen.findByText('Zénith');
  });

  it('starts tracking before the hand-off, and speaks up on return if the station ran out', async () => {
    const compactRoute = () => packRoute(straightRoute([HERE, far]));
    await renderApp('PlaceRoute', { params: { id: far.id }, server: { compactRoute } });
    await screen.findByText(/about 3\smin/);
    await press('Navigate');
    await screen.findByText('Open the maps app');
    expect(phoneLocation.tasks.size).toBe(1);
    await press('Always navigate this way', 'switch');
    await press(/Open the maps app/);
    expect(Linking.openURL).toHaveBeenLastCalledWith(
      expect.stringContaining(`=${far.lat},${far.lng}&`),
    );
    expect(usePreferences.getState().way).toBe('maps');

    await act(async () => useForeground.setState(false));
    serveChanges([farRanOut]);
    await act(async () => useForeground.setState(true));
    await press('Go there instead');
    expect(Linking.openURL).toHaveBeenLastCalledWith(
      expect.stringContaining(`=${near.lat},${near.lng}&`),
    );
    await press('Stop speed tracking');
  });

  it('tells a guided driver once that it has run out, with the screen off too', async () => {
    registerDrivingTask();
    const compactRoute = () => packRoute(straightRoute([HERE, far]));
    const params = { ...far, label: 'Baobab', placeId: far.id, service: 'diesel' } as const;
    await renderApp('Guidance', { params, server: { compactRoute } });
    await screen.findByText('Looking for your position');
    await act(() => deliverFixes({ speedMs: 0 }));
    await screen.findByText(/Diesel in 440\sm/);
    await act(async () => useForeground.setState(false));
    await pushLive({ type: 'place_changed', place: farRanOut });
    await pushLive({ type: 'place_changed', place: { ...farRanOut, revision: 3 } });
    expect(jest.mocked(Speech.speak).mock.calls).toEqual([
      ['Diesel out of stock at Baobab', expect.anything()],
    ]);

    await press(/Go to Zénith instead/);
    await press('Open in the maps app');
    await screen.findByRole('switch', { name: 'Driving mode' });
    expect(usePreferences.getState().handOff).toMatchObject({
      placeId: near.id,
      counted: ['diesel'],
    });
  });
});

it('the Station area shows a toggle at once, and reverts it when the save fails', async () => {
  let refuse!: (error: Error) => void;
  await renderApp('StationArea', {
    user: aUser({ roles: ['passenger', 'manager'] }),
    server: {
      myStations: () => ({ items: [far] }),
      setServiceStatus: () => new Promise((_, reject) => (refuse = reject)),
    },
  });
  const side = (name: string) => screen.getByRole('radio', { name });
  await press('Out of stock', 'radio');
  await screen.findByText('Saving…');
  expect(side('Out of stock')).toBeChecked();
  await act(async () => refuse(new ApiError('forbidden')));
  await screen.findByText('Your account may not do this');
  expect(side('Available')).toBeChecked();

  await setOnline(false);
  await press('Still correct');
  await screen.findByText('No connection, try again');
});
