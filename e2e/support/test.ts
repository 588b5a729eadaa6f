import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { hasRealData } from '../../apps/server/test/real-data';
import { DemoServer } from './demo-server';
import { sandboxFrom, type TemplateName } from './templates';

export { expect };

export const COTONOU = { lat: 6.3703, lng: 2.3912 };
export const LOME = { lat: 6.1375, lng: 1.2228 };

interface DeviceOptions extends BrowserContextOptions {
  /** Where the device is. Null refuses the location permission. */
  at?: { lat: number; lng: number } | null;
}

interface Fixtures {
  /** `test.use({ data: 'osm' })` starts from the real extract, or skips the test without it. */
  data: TemplateName;
  /** Whether the demo adds its sample accounts, stations and trips. */
  samples: boolean;
  settings: Record<string, string>;
  server: DemoServer;
  /** A new device with its own storage: a small English-speaking phone in Cotonou by default. */
  device(options?: DeviceOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  data: ['empty', { option: true }],
  samples: [false, { option: true }],
  settings: [{}, { option: true }],

  async server({ data, samples, settings }, use, testInfo) {
    testInfo.skip(data === 'osm' && !hasRealData, 'REAL_DATA_DIR is not set');
    const server = new DemoServer(await sandboxFrom(data), { samples, env: settings });
    await server.start();
    await use(server);
    await server.stop('SIGKILL');
    await server.sandbox.remove();
    expect(server.failures()).toEqual([]);
  },

  async device({ browser, server }, use) {
    const pages: Page[] = [];
    const crashes: string[] = [];
    await use(async ({ at = COTONOU, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: { width: 360, height: 640 },
        locale: 'en-GB',
        // Far from both countries, so that a time shown in the phone's zone is caught.
        timezoneId: 'America/Los_Angeles',
        reducedMotion: 'reduce',
        permissions: at ? ['geolocation'] : [],
        geolocation: at ? { latitude: at.lat, longitude: at.lng, accuracy: 10 } : undefined,
        ...options,
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      pages.push(page);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(crashes).toEqual([]);
  },
});

/** Fails on any serious or critical accessibility violation in the page as it stands. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => ({ id, html: nodes.map((node) => node.html) }))).toEqual(
    [],
  );
}
