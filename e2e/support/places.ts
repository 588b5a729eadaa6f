import { placesEndpoints } from '@carpool/contract/places/endpoints';
import { METRES_PER_DEGREE } from '@carpool/rules/geo';
import type { Page } from '@playwright/test';
import { COTONOU } from './test';

export const PLACES_SYNC = `**${placesEndpoints.syncPlaces.path}*`;

/** So many metres north and east of where a device stands by default. */
export const north = (northM: number, eastM = 0) => ({
  lat: COTONOU.lat + northM / METRES_PER_DEGREE,
  lng: COTONOU.lng + eastM / METRES_PER_DEGREE,
});

const shownCards = (page: Page) => page.getByTestId('place-card').filter({ visible: true });

export const card = (page: Page, name: string) => shownCards(page).filter({ hasText: name });

/** The cards' texts from top to bottom. The list reuses its rows, so the page's order says nothing. */
export const cardTexts = (page: Page) =>
  shownCards(page).evaluateAll((cards) =>
    cards
      .map((each) => ({
        top: each.getBoundingClientRect().top,
        text: (each as HTMLElement).innerText,
      }))
      .sort((a, b) => a.top - b.top)
      .map(({ text }) => text.replace(/\u00a0/g, ' ')),
  );

export const cardNames = async (page: Page) =>
  (await cardTexts(page)).map((text) => text.split('\n')[0]);

export const serviceRow = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });

/** Records what the page hands to other apps, and lets none of it leave. */
export async function catchHandOffs(page: Page) {
  const addresses: string[] = [];
  await page.exposeFunction('handedOff', (address: string) => addresses.push(address));
  await page.addInitScript('window.open = (address) => void handedOff(String(address))');
  return addresses;
}

/** Leaves the map to its sketch, which also spares a journey the cost of WebGL without a GPU. */
export const withoutBaseMap = (page: Page) =>
  page.route('**/maplibre-gl*', (route) => route.abort());
