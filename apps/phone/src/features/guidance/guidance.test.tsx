import { NetworkError } from '@carpool/contract/errors';
import { packRoute } from '@carpool/contract/routing/compact';
import { toPoint, type LngLat } from '@carpool/rules/geo';
import { straightRoute, type Route } from '@carpool/rules/route';
import type { RouteStep } from '@carpool/rules/route-step';
import { simulateDrive } from '@carpool/rules/simulated-drive';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { Linking, Platform } from 'react-native';
import { deliverFixes, locationModule, phoneLocation } from '../../../test/fake-location';
import { renderApp, requests, serve, setOnline, settle } from '../../../test/render';
import { registerDrivingTask } from '../driving/parts';
import { stopDriving } from '../driving/session';
import { useVoice } from './voice';

/** In thousandths of a degree, about 110 m, from a corner of Cotonou. */
const at = (east: number, north: number): LngLat => [2.4 + east / 1000, 6.37 + north / 1000];
const END = at(10, 10);
const params = { ...toPoint(END), label: 'Station du Nord' };

function road(geometry: LngLat[], ...turns: Partial<RouteStep>[]): Route {
  const steps = [{ manoeuvre: 'depart' }, ...turns, { manoeuvre: 'arrive' }].map((step, i) => ({
    geometryIndex: i,
    durationS: i > turns.length ? 0 : 120,
    ...step,
  })) as RouteStep[];
  return { ...straightRoute(geometry.map(toPoint)), kind: 'road', durationS: 240, steps };
}

const first = road([at(0, 0), at(10, 0), END], { manoeuvre: 'left', street: 'RNIE 2' });
const second = road([at(11, 0), at(20, 0), END], { manoeuvre: 'roundabout', exit: 3 });
const answer = (route: Route) => ({ compactRoute: () => packRoute(route) });
const unreachable = { compactRoute: () => Promise.reject(new NetworkError()) };

async function drive(...path: LngLat[]) {
  const readings = [...simulateDrive(path, { speedKmh: 45 })];
  await act(async () => {
    for (const reading of readings) {
      await jest.advanceTimersByTimeAsync(1000);
      await deliverFixes({ ...reading, atMs: Date.now() });
    }
  });
  await settle();
}

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

const spoken = () => jest.mocked(Speech.speak).mock.calls.map(([sentence]) => sentence);
const routeRequests = () => requests.filter(({ name }) => name === 'compactRoute');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useVoice.setState({ muted: false });
  registerDrivingTask();
});

afterEach(async () => {
  await act(async () => stopDriving());
  jest.useRealTimers();
});

test('shows and speaks each manoeuvre in French, to the end, though the network drops', async () => {
  await renderApp('Guidance', { params, language: 'fr', server: answer(first) });
  await screen.findByText('Recherche de votre position');
  await drive(at(0, 0), at(5, 0));
  for (const text of ['550 m', 'Tournez à gauche', 'RNIE 2', '1,7 km', 'environ 3 min']) {
    expect(screen.getByText(text)).toBeTruthy();
  }
  await setOnline(false);
  await drive(at(5, 0), at(10, 0), END);
  expect(spoken()).toEqual([
    'Continuez sur 1 kilomètre',
    'Dans 400 mètres, tournez à gauche sur RNIE 2',
    'Tournez à gauche',
    'Dans 400 mètres, vous arrivez à destination',
    'Vous êtes à destination',
  ]);
  expect(Speech.speak).toHaveBeenLastCalledWith(
    expect.anything(),
    expect.objectContaining({ language: Platform.OS === 'ios' ? 'fr-FR' : 'fr' }),
  );
  expect(routeRequests()).toHaveLength(1);
  await press('Terminer');
  expect(screen.getByRole('switch', { name: 'Mode conduite' })).toBeChecked();
});

test('replaces a route made from a rough fix, and keeps one that it cannot replace', async () => {
  await renderApp('Guidance', { params, server: answer(road([at(0, 10), END])) });
  await screen.findByText('Looking for your position');
  await act(() => deliverFixes({ ...toPoint(at(0, 10)), speedMs: 0, accuracyM: 1200 }));
  expect(screen.getByText('1.1 km')).toBeTruthy();
  expect(screen.getByText('Looking for your position')).toBeTruthy();
  serve(answer(first));
  await drive(at(7, 0), at(9, 0));
  expect(screen.getByText('Turn left')).toBeTruthy();

  serve(unreachable);
  await drive(at(9, 0), at(15, 0));
  expect(screen.getByText('You have left the route')).toBeTruthy();
  expect(routeRequests().length).toBeLessThanOrEqual(6);
  expect(routeRequests()[2]!.input.query).toMatchObject({ heading: 90, steps: true });

  serve(answer(second));
  await setOnline(true);
  expect(screen.getByText('At the roundabout, take the third exit')).toBeTruthy();
  expect(spoken().filter((sentence) => sentence === 'You have left the route')).toHaveLength(1);

  await press('Mute the voice');
  jest.mocked(Speech.speak).mockClear();
  await drive(at(15, 0), at(20, 0), END);
  expect(screen.getByText('You have arrived')).toBeTruthy();
  expect(spoken()).toEqual([]);
});

test('labels a straight line, and gives its duration only if the server did', async () => {
  await renderApp('Guidance', { params, server: unreachable });
  await screen.findByText('Looking for your position');
  await drive(at(0, 0));
  expect(screen.getByText('Straight line')).toBeTruthy();
  expect(screen.getByText('1.6 km')).toBeTruthy();
  expect(screen.queryByText(/^about/)).toBeNull();

  serve(answer(straightRoute([toPoint(at(0, 0)), toPoint(END)])));
  await setOnline(true);
  expect(screen.getByText('No road is known here')).toBeTruthy();
  expect(screen.getByText('about 2 min')).toBeTruthy();
});

test('a link waits to be asked; the hand-off ends the voice and keeps the alerts', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const linked = { ...params, lat: String(params.lat), lng: String(params.lng) };
  await renderApp('Guidance', { params: linked, server: answer(first) });
  await screen.findByText('Guidance is off');
  expect(locationModule.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await press('Start guidance');
  await drive(at(0, 0));
  await press('Open in the maps app');
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(`${params.lat},${params.lng}`));
  await drive(at(0, 0), at(10, 0));
  expect(spoken()).toEqual(['Continue for 1 kilometre']);
  expect(phoneLocation.tasks.size).toBe(1);
});

test('a link with no destination says so', async () => {
  await renderApp('Guidance', { params: { lat: 'north', lng: '', label: '' } });
  expect(await screen.findByText('This link has no destination')).toBeTruthy();
});

test('a simulated drive is guided to its end with no location at all', async () => {
  phoneLocation.permission = 'denied';
  const serviceInfo = () => ({
    version: '0.1.0',
    demo: true,
    publicUrl: null,
    mapStyleUrl: null,
    socialLinks: [],
    sampleAccounts: [],
  });
  const short = road([at(0, 0), at(2, 0), at(2, 1)], { manoeuvre: 'left' });
  await renderApp('SimulatedDrive', { server: { serviceInfo, ...answer(short) } });
  await screen.findByText('Start the drive');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await press('Start the drive');
  await screen.findByText('Turn left');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.getByLabelText(/^Slow down, Speed 70 km\/h/)).toBeTruthy();
  await act(() => jest.advanceTimersByTimeAsync(25_000));
  expect(screen.getByText('You have arrived')).toBeTruthy();
  expect(screen.getByLabelText(/^Speed 0 km\/h/)).toBeTruthy();
  expect(locationModule.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
