import { wallClock } from '@carpool/rules/country';
import { DAY_MS } from '@carpool/rules/time';
import type { Locator, Page } from '@playwright/test';
import { inBenin } from '../../apps/server/test/carpool';

/** A time on Benin's clocks, on the day that the app calls tomorrow. */
export const tomorrowAt = (time: string) =>
  inBenin(time, wallClock(Date.now() + DAY_MS, 'BJ').date);

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name });

/** Text on the screen on top. Those beneath it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** Opens a place field, types, and takes the first suggestion. */
export async function choosePlace(page: Page, field: string, typed: string) {
  await button(page, new RegExp(`^${field}(,|$)`)).click();
  const input = page.getByRole('dialog').getByRole('textbox');
  await input.fill(typed);
  await input.press('Enter');
}

export async function chooseTomorrow(page: Page) {
  await button(page, /^Day, /).click();
  await button(page.getByRole('dialog'), 'Tomorrow').click();
}

export async function chooseDepartureTime(page: Page, time: string) {
  await button(page, /^Time(,|$)/).click();
  await page.getByRole('radio', { name: `${Number(time.slice(0, 2))} h`, exact: true }).click();
  await page.getByRole('radio', { name: time }).click();
}

/** From Carpool search to tomorrow's results. */
export async function searchTomorrow(page: Page, from: string, to: string) {
  await choosePlace(page, 'From', from);
  await choosePlace(page, 'To', to);
  await chooseTomorrow(page);
  await button(page, 'Search').click();
}

export const results = (page: Page) => button(page, /seats? left/);

export const answerQuestion = (page: Page, label: string) =>
  page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();

/** What the app has written down so far to show offline. */
export const keptAnswers = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const opening = indexedDB.open('keyval-store');
        opening.onupgradeneeded = () => opening.transaction!.abort();
        opening.onerror = () => resolve('');
        opening.onsuccess = () => {
          const read = opening.result.transaction('keyval').objectStore('keyval').get('queries');
          read.onsuccess = () => resolve(read.result ?? '');
        };
      }),
  );
