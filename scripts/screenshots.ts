// Takes the README's pictures from the built demo and its sample data.
// Run `npm run build && npx tsx scripts/screenshots.ts`.
import { mkdir } from 'node:fs/promises';
import { chromium, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';
import { PALETTES } from '@carpool/contract/palette';
import { DemoServer } from '../e2e/support/demo-server';
import { DESK, openOffice } from '../e2e/support/office';
import { sandboxFrom } from '../e2e/support/templates';
import { launchOptions } from './chromium';

const FOLDER = 'docs/screenshots';
const PHONE = { viewport: { width: 360, height: 640 }, deviceScaleFactor: 2 };
const FRAME_PX = 4;
const GAP_PX = 32;
/** For the map to draw its tiles and end its move. */
const SETTLE_MS = 4000;

const server = new DemoServer(await sandboxFrom('empty'), { samples: true, env: {} });
await server.start();
const browser = await chromium.launch(launchOptions);

const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name }).first();

async function picture(
  options: BrowserContextOptions,
  reach: (page: Page) => Promise<unknown>,
): Promise<Buffer> {
  const page = await browser.newPage({
    baseURL: server.url,
    locale: 'fr-FR',
    timezoneId: 'Africa/Porto-Novo',
    reducedMotion: 'reduce',
    permissions: ['geolocation'],
    geolocation: { latitude: 6.3703, longitude: 2.3912 },
    ...options,
  });
  page.setDefaultTimeout(120_000);
  await reach(page);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  const png = await page.screenshot();
  await page.close();
  return png;
}

async function home(page: Page): Promise<void> {
  await page.goto('/app/');
  await page.getByText('Mode démo').waitFor();
}

async function places(page: Page): Promise<void> {
  await page.goto('/app/places?category=fuel');
  await page.getByText('Gasoil en rupture').first().waitFor();
  await page.locator('.maplibregl-marker').first().waitFor();
}

async function speeding(page: Page): Promise<void> {
  await page.goto('/app/simulated-drive');
  await page.locator('.maplibregl-canvas').waitFor();
  await button(page, 'Démarrer le trajet').click();
  const speed = page.getByRole('img', { name: /^Ralentissez/ });
  await speed.waitFor();
  // The samples have no roads to guide along, so the bubble is shown over a station.
  await button(page, 'Retour').click();
  await button(page, 'Carburant').click();
  await button(page, 'Station du Stade').click();
  await button(page, 'Partager').waitFor();
  await speed.hover();
  await page.mouse.down();
  await page.mouse.move(270, 470, { steps: 10 });
  await page.mouse.up();
}

async function trips(page: Page): Promise<void> {
  await page.goto('/app/carpool');
  await button(page, /^Jour/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Demain' }).click();
  await button(page, /Cotonou.*Parakou/).click();
  await button(page, /FCFA/).waitFor();
}

async function office(page: Page): Promise<void> {
  await openOffice(page, await server.admin(), 'places');
  await page.getByPlaceholder('Nom, enseigne ou localité').fill('Parakou');
  await page.locator('.maplibregl-canvas').waitFor();
  await page.getByRole('heading', { level: 1 }).click();
}

/** Side by side, each in a frame of ink. */
async function strip(screens: Buffer[]): Promise<Sharp> {
  const outer = (side: number): number => side * PHONE.deviceScaleFactor + 2 * FRAME_PX;
  const step = outer(PHONE.viewport.width) + GAP_PX;
  const frame = { top: FRAME_PX, bottom: FRAME_PX, left: FRAME_PX, right: FRAME_PX };
  const framed = await Promise.all(
    screens.map((png) =>
      sharp(png)
        .extend({ ...frame, background: PALETTES.light.outline })
        .toBuffer(),
    ),
  );
  const size = { width: screens.length * step - GAP_PX, height: outer(PHONE.viewport.height) };
  return sharp({ create: { ...size, channels: 4, background: 'transparent' } }).composite(
    framed.map((input, index) => ({ input, left: index * step, top: 0 })),
  );
}

const save = (image: Sharp, name: string): Promise<unknown> =>
  image.png({ palette: true, dither: 0, compressionLevel: 9 }).toFile(`${FOLDER}/${name}`);

try {
  await mkdir(FOLDER, { recursive: true });
  const screens = [
    await picture(PHONE, home),
    await picture(PHONE, places),
    await picture({ ...PHONE, colorScheme: 'dark' }, speeding),
    await picture(PHONE, trips),
  ];
  await save(await strip(screens), 'phone.png');
  await save(sharp(await picture(DESK, office)), 'office.png');
} finally {
  await browser.close();
  await server.stop();
  await server.sandbox.remove();
}
