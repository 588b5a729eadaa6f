import type { Point } from '@carpool/rules/geo';
import { expect, type Page } from '@playwright/test';

/** What the page has asked of the browser since it was loaded. */
interface Log {
  watches: number[];
  fixes: number;
  sounds: number;
  vibrations: number;
  spoken: string[];
}

/** Counts calls on their way to the browser's own functions. Speech is only noted: it has no voice. */
function keepLog() {
  const log: Log = { watches: [], fixes: 0, sounds: 0, vibrations: 0, spoken: [] };
  Object.assign(window, { vehicleLog: log });
  const { geolocation } = navigator;
  const watch = geolocation.watchPosition.bind(geolocation);
  const clear = geolocation.clearWatch.bind(geolocation);
  const vibrate = navigator.vibrate.bind(navigator);
  const { play } = HTMLMediaElement.prototype;
  geolocation.watchPosition = (onFix, ...rest) => {
    const id = watch((fix) => (onFix(fix), log.fixes++), ...rest);
    log.watches.push(id);
    return id;
  };
  geolocation.clearWatch = (id) => {
    log.watches = log.watches.filter((other) => other !== id);
    clear(id);
  };
  navigator.vibrate = (pattern) => (log.vibrations++, vibrate(pattern as VibratePattern));
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).then(() => void log.sounds++);
  };
  speechSynthesis.speak = ({ text }) => void log.spoken.push(text);
}

interface Fix extends Point {
  speedMs?: number | null;
  headingDeg?: number | null;
  accuracyM?: number | null;
}

/** Puts a page in a vehicle. Call it before the page is opened. */
export async function inVehicle(page: Page) {
  await page.addInitScript(keepLog);
  // Playwright's own `setGeolocation` cannot give a speed.
  const devTools = await page.context().newCDPSession(page);
  const log = () => page.evaluate<Log>('vehicleLog');
  const bubble = page.getByRole('group', { name: 'Speed bubble' });
  const toggle = page.getByRole('switch', { name: 'Driving mode' });

  const moveTo = (fix: Fix) =>
    devTools.send('Emulation.setGeolocationOverride', {
      latitude: fix.lat,
      longitude: fix.lng,
      accuracy: fix.accuracyM ?? 5,
      speed: fix.speedMs ?? undefined,
      heading: fix.headingDeg ?? undefined,
    });

  /** Sends each fix once the page has had the one before. */
  async function drive(fixes: Iterable<Fix>) {
    for (const fix of fixes) {
      const before = (await log()).fixes;
      await moveTo(fix);
      await expect
        .poll(async () => (await log()).fixes, { intervals: [10] })
        .toBeGreaterThan(before);
    }
  }

  return {
    log,
    bubble,
    toggle,
    moveTo,
    drive,
    driveAt: (at: Point, ...speedsKmh: number[]) =>
      drive(speedsKmh.map((kmh) => ({ ...at, speedMs: kmh / 3.6 }))),
    /** As a screen reader says it: `Slow down, Speed 70 km/h, Limit 50 km/h, default`. */
    expectBubble: (words: string | RegExp) =>
      expect(bubble.getByRole('img').first()).toHaveAccessibleName(words),
    async start() {
      await toggle.click();
      await expect.poll(async () => (await log()).watches).toHaveLength(1);
    },
    stop: () => bubble.getByRole('button', { name: 'Stop speed tracking' }).click(),
  };
}
