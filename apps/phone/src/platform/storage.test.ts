import { File } from 'expo-file-system';
import { largeStorage } from './large-storage';
import { createSettings } from './settings';
import { smallStorage } from './small-storage';

afterEach(() => jest.restoreAllMocks());

function fillTheDisk() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, text) {
    write.call(this, text.slice(0, 3));
    throw new Error('ENOSPC');
  });
}

test('a large text is stored, replaced and removed', async () => {
  expect(await largeStorage.get('copy/places')).toBeNull();
  await largeStorage.set('copy/places', 'Cotonou');
  await largeStorage.set('copy/places', 'Lomé');
  expect(await largeStorage.get('copy/places')).toBe('Lomé');
  await largeStorage.remove('copy/places');
  expect(await largeStorage.get('copy/places')).toBeNull();
});

test('a write that stops half way leaves the earlier text whole', async () => {
  await largeStorage.set('zones', 'complete');
  fillTheDisk();
  await expect(largeStorage.set('zones', 'interrupted')).rejects.toThrow('ENOSPC');
  expect(await largeStorage.get('zones')).toBe('complete');
});

test('a crash between the deletion of a file and the renaming of its successor loses nothing', () => {
  smallStorage.setItem('theme', 'light');
  const { moveSync } = File.prototype;
  const crash = jest.spyOn(File.prototype, 'moveSync');
  crash.mockImplementation(function (this: File, target, options) {
    if (!target.exists) return moveSync.call(this, target, options);
    target.delete();
    throw new Error('Flat battery');
  });
  expect(() => smallStorage.setItem('theme', 'dark')).toThrow('Flat battery');
  crash.mockRestore();
  expect(smallStorage.getItem('theme')).toBe('dark');
});

describe('settings', () => {
  const first = { name: 'units', version: 1, defaults: { unit: 'kmh' } };
  beforeEach(() => createSettings(first).setState({ unit: 'mph' }));

  test('are there on the first frame after a restart, with defaults for new fields', () => {
    const later = createSettings({ ...first, defaults: { unit: 'kmh', sound: true } });
    expect(later.getState()).toEqual({ unit: 'mph', sound: true });
  });

  test('of another version are migrated, or else dropped', () => {
    const migrate = (stored: unknown) => ({
      unit: (stored as { unit: string }).unit.toUpperCase(),
    });
    expect(createSettings({ ...first, version: 2, migrate }).getState().unit).toBe('MPH');
    expect(createSettings({ ...first, version: 3 }).getState().unit).toBe('kmh');
  });

  test('start from the defaults when unreadable, and hold in memory on a full phone', () => {
    smallStorage.setItem('units', '{"state":');
    const settings = createSettings(first);
    expect(settings.getState().unit).toBe('kmh');
    fillTheDisk();
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    settings.setState({ unit: 'mph' });
    expect(settings.getState().unit).toBe('mph');
    expect(warn).toHaveBeenCalled();
  });
});
