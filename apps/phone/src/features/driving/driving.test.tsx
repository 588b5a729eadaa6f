import { PALETTES } from '@carpool/contract/palette';
import { packGeometry } from '@carpool/contract/zones/packed';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { Profiler } from 'react';
import { Linking, PermissionsAndroid, Platform, StyleSheet, Vibration } from 'react-native';
import {
  deliverFixes,
  failTasks,
  locationModule,
  phoneLocation,
} from '../../../test/fake-location';
import { renderPart, setOnline, settle, toasts } from '../../../test/render';
import { useForeground } from '../../platform/foreground';
import { HomeScreen } from '../home/home-screen';
import { DrivingOverlay, registerDrivingTask } from './parts';
import { startDriving, stopDriving, useDrivingMode } from './session';
import { useDrivingSettings } from './settings';
import { SettingsSection } from './settings-section';

const { play } = createAudioPlayer();
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
const defaults = useDrivingSettings.getState();
const onAndroid = Platform.OS === 'android' ? test : () => {};
const OPEN_ROAD = { lat: 8, lng: 2.2 };

const syncZones = () => ({
  items: [
    {
      id: '00000000-0000-4000-8000-000000000090',
      limitKmh: 90,
      source: 'estimated' as const,
      country: 'BJ' as const,
      path: packGeometry({
        type: 'LineString',
        coordinates: [
          [2.2, 7.9],
          [2.2, 8.1],
        ],
      }),
    },
  ],
  deleted: [],
  cursor: '1',
  more: false,
  reset: false,
});

let homeRenders = 0;
const show = (language: 'en' | 'fr' = 'en') =>
  renderPart(
    <>
      <Profiler id="screens" onRender={() => (homeRenders += 1)}>
        <HomeScreen />
        <SettingsSection />
      </Profiler>
      <DrivingOverlay />
    </>,
    { server: { syncZones }, language },
  );

async function press(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function showDriving() {
  await show();
  await press('switch', 'Driving mode');
}

/** One reading a second at each speed. */
async function drive(speedsKmh: number[], where = {}) {
  for (const kmh of speedsKmh) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await act(() => deliverFixes({ speedMs: kmh / 3.6, ...where }));
  }
}

const bubble = () => screen.getByLabelText('Speed bubble');
const reads = () => within(bubble()).getByRole('img').props['aria-label'];
const paint = () => StyleSheet.flatten(bubble().props.style).backgroundColor;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useDrivingSettings.setState(defaults);
  registerDrivingTask();
  await settle();
});

afterEach(async () => {
  await act(async () => stopDriving());
  jest.useRealTimers();
});

describe('the bubble', () => {
  test('warns in colour and in words, alerts once, and shows "--" when fixes stop', async () => {
    await showDriving();
    expect(reads()).toBe('Finding GPS, Speed unknown, Limit 50 km/h, default');
    expect(useKeepAwake).toHaveBeenCalled();
    await drive([55, 55]);
    expect([reads(), paint()]).toEqual([
      'Speed 55 km/h, Limit 50 km/h, default',
      PALETTES.light.onPaint,
    ]);
    await drive([60, 60]);
    expect(screen.getByText('Too fast')).toBeTruthy();
    expect(paint()).toBe(PALETTES.light.sun);
    await drive([70, 70]);
    expect(screen.getByText('Slow down')).toBeTruthy();
    expect(paint()).toBe(PALETTES.light.alarm);

    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(screen.queryByText('--')).toBeNull();
    await act(() => jest.advanceTimersByTimeAsync(200));
    expect(screen.getByText('--')).toBeTruthy();
    expect(paint()).toBe(PALETTES.light.onPaint);
    expect(reads()).toMatch(/^GPS lost, Speed unknown/);
    await drive([70], { accuracyM: 80 });
    expect(reads()).toMatch(/^Weak GPS, Speed unknown/);
    await drive([-1]);
    expect(reads()).toMatch(/^Speed unknown/);
    await act(() => jest.advanceTimersByTimeAsync(35_000));
    expect(play).toHaveBeenCalledTimes(1);
    const twoPulses = Platform.OS === 'ios' ? [0, 600] : [0, 300, 150, 300];
    expect(vibrate.mock.calls).toEqual([[twoPulses]]);
  });

  test("takes the road's limit offline, marks an estimate, and follows Settings", async () => {
    await showDriving();
    await setOnline(false);
    await drive([85, 85, 85], OPEN_ROAD);
    expect(reads()).toBe('Speed 85 km/h, Limit 90 km/h, estimated');
    expect(vibrate).not.toHaveBeenCalled();

    await press('radio', 'Motorcycle');
    await press('radio', 'mph');
    await press('switch', 'Alert sound');
    await drive([85, 85], OPEN_ROAD);
    expect(reads()).toBe('Slow down, Speed 53 mph, Limit 37 mph, estimated');
    expect(vibrate).toHaveBeenCalledTimes(1);
    expect(play).not.toHaveBeenCalled();

    await press('button', 'Default limit: fewer');
    await drive([30]);
    expect(reads()).toBe('Speed 19 mph, Limit 25 mph, default');
  });

  test('is all that a reading redraws', async () => {
    await showDriving();
    await drive([30, 30, 30, 30]);
    const before = homeRenders;
    expect(before).toBeGreaterThan(0);
    for (const kmh of [40, 60, 70, 70, 20]) {
      jest.setSystemTime(Date.now() + 1000);
      await act(() => deliverFixes({ speedMs: kmh / 3.6 }));
      expect(reads()).toContain(`Speed ${kmh} km/h`);
    }
    expect(homeRenders).toBe(before);
  });

  test('speaks French, and Settings can try the alert', async () => {
    await show('fr');
    await press('button', 'Tester l’alerte');
    expect(play).toHaveBeenCalledTimes(1);
    await press('switch', 'Mode conduite');
    expect(
      screen.getByLabelText('Attente GPS, Vitesse inconnue, Limite 50 km/h, par défaut'),
    ).toBeTruthy();
  });
});

describe('the location task', () => {
  const expectNothingLeft = () => {
    expect(phoneLocation.tasks.size).toBe(0);
    expect(screen.queryByLabelText('Speed bubble')).toBeNull();
    expect(screen.getByRole('switch', { name: 'Driving mode' })).not.toBeChecked();
  };

  test('alerts behind another app, with a notification and background audio, until ✕', async () => {
    await showDriving();
    expect([...phoneLocation.tasks.values()]).toMatchObject([
      {
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: 'Driving mode is on', killServiceOnDestroy: true },
      },
    ]);
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ shouldPlayInBackground: true, playsInSilentMode: true }),
    );
    await act(async () => useForeground.setState(false));
    await act(() => deliverFixes({ atMs: 1000, speedMs: 20 }, { atMs: 2000, speedMs: 20 }));
    expect(play).toHaveBeenCalledTimes(1);
    await press('button', 'Stop speed tracking');
    expectNothingLeft();
  });

  test('ends when ✕ comes before it has started', async () => {
    let finishStarting = () => {};
    phoneLocation.starting = new Promise((resolve) => (finishStarting = resolve));
    await showDriving();
    const started = startDriving();
    expect(locationModule.startLocationUpdatesAsync).toHaveBeenCalled();
    await press('button', 'Stop speed tracking');
    await act(async () => finishStarting());
    expect(await started).toBe(false);
    expectNothingLeft();
  });

  test('started twice, ends with one stop; stopped and started at once, runs', async () => {
    await show();
    expect(await act(() => Promise.all([startDriving(), startDriving()]))).toEqual([true, true]);
    expect(locationModule.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
    await act(() => (stopDriving(), startDriving()));
    await drive([42]);
    expect(reads()).toContain('Speed 42');
    await press('button', 'Stop speed tracking');
    expectNothingLeft();
  });

  test('ends when the app is swiped away; if it was killed, at launch or by its next fix', async () => {
    await showDriving();
    screen.unmount();
    await settle();
    expect(phoneLocation.tasks.size).toBe(0);

    phoneLocation.tasks.set('driving', {});
    registerDrivingTask();
    await settle();
    expect(phoneLocation.tasks.size).toBe(0);
    phoneLocation.tasks.set('driving', {});
    await deliverFixes({ atMs: 1000, speedMs: 30 }, { atMs: 2000, speedMs: 30 });
    expect([phoneLocation.tasks.size, useDrivingMode.getState()]).toEqual([0, 'off']);
    expect(vibrate).not.toHaveBeenCalled();
  });

  test('never starts without precise location, and leads to the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    phoneLocation.permission = 'denied';
    await showDriving();
    await press('button', 'Open settings');
    Object.assign(phoneLocation, { permission: 'granted', precise: false });
    await press('switch', 'Driving mode');
    expect(screen.getByText('Driving mode needs your precise location')).toBeTruthy();
    await press('button', 'Open settings');
    expect(openSettings).toHaveBeenCalledTimes(2);
    expect(locationModule.startLocationUpdatesAsync).not.toHaveBeenCalled();
    expectNothingLeft();
  });

  test('says so when location is off, or withdrawn on the way', async () => {
    phoneLocation.servicesEnabled = false;
    await showDriving();
    expectNothingLeft();
    phoneLocation.servicesEnabled = true;
    await press('switch', 'Driving mode');
    await act(() => failTasks(0));
    expect(phoneLocation.tasks.size).toBe(1);
    await act(() => failTasks(1));
    expectNothingLeft();
    expect(toasts()).toEqual([
      'Turn on location on this phone, then try again',
      'Driving mode stopped: location is no longer allowed',
    ]);
  });

  onAndroid("waits for the app to be visible again after Android 13's question", async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    jest.spyOn(PermissionsAndroid, 'request').mockImplementationOnce(async () => {
      useForeground.setState(false);
      return 'denied';
    });
    await showDriving();
    expect(phoneLocation.tasks.size).toBe(0);
    await act(async () => useForeground.setState(true));
    expect(phoneLocation.tasks.size).toBe(1);
    version.mockRestore();
  });
});
