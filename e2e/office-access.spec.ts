import type { Locator, Page } from '@playwright/test';
import { on, search } from '../apps/server/test/carpool';
import { apiAt } from '../apps/server/test/clients';
import { createStation } from '../apps/server/test/places';
import { DESK, openOffice, signInToOffice } from './support/office';
import { expect, expectAccessible, test } from './support/test';

test.use({ samples: true });

/** Fails unless Tab alone can get there. */
async function tabTo(page: Page, target: Locator) {
  await expect(target).toBeEnabled();
  for (let presses = 0; presses < 50; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab never reached ${String(target)}`);
}

/** Runs in the page: whatever scrolls sideways, and words of a sign or tile that are cut in two. */
function misfits() {
  const found = [...document.querySelectorAll('html, :has(> table)')]
    .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
    .map((element) => element.ariaLabel ?? 'the page');
  for (const { firstChild: text } of document.querySelectorAll('.sign, .pressable p')) {
    for (const { 0: word, index } of text!.textContent!.matchAll(/[\p{L}’]{2,14}/gu)) {
      const range = new Range();
      range.setStart(text!, index);
      range.setEnd(text!, index + word.length);
      if (range.getClientRects().length > 1) found.push(word);
    }
  }
  return found;
}

test('only an administrator gets in, and needs no mouse, wide screen or English', async ({
  server,
  device,
}) => {
  test.slow();
  const page = await device(DESK);
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const use = async (target: Locator) => {
    await tabTo(page, target);
    await page.keyboard.press('Enter');
  };

  await test.step('anyone else is told so, and a link survives signing in', async () => {
    await page.goto('/office/documents');
    await expect(button('Use the sample administrator')).toBeVisible();
    await expectAccessible(page);
    await signInToOffice(page, '97 12 34 56');
    await expect(
      page.getByText('+229 01 97 12 34 56 is not an administrator’s number'),
    ).toBeVisible();
    await expect(page.getByRole('navigation')).toBeHidden();
    await use(button('Sign out'));

    await use(button('Use the sample administrator'));
    await expect(page.getByLabel('Code')).toBeFocused();
    await page.keyboard.type('000000\n');
    await expect(page.getByRole('alert')).toHaveText('That code is wrong.');
    await page.getByLabel('Code').fill('123 456');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name: 'Documents' })).toBeVisible();
  });
  const admin = await server.admin();

  await test.step('a rejection needs a reason, and its dialog returns the focus', async () => {
    await use(button('Reject'));
    const dialog = page.getByRole('dialog');
    await use(dialog.getByRole('button', { name: 'Reject' }));
    await expect(dialog.getByText('This is needed')).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expect(button('Reject')).toBeFocused();
  });

  await test.step('a road’s limit is drawn with the keyboard', async () => {
    await use(page.getByRole('link', { name: 'Speed zones' }));
    await use(page.getByRole('combobox', { name: 'Go to a town…' }));
    await page.keyboard.type('bohicon');
    await expect(page.getByRole('option').first()).toHaveText('Bohicon');
    await page.keyboard.press('Enter');
    await use(button('Draw a road'));
    await page.keyboard.type('200\n');
    await expect(page.getByText('Expected a limit from 5 to 130')).toBeVisible();
    await expect(page.getByText(/^Finish the drawing/)).toBeVisible();
    await page.keyboard.press('Backspace');
    await tabTo(page, page.getByRole('region', { name: 'Map', exact: true }));
    for (const key of ['Space', 'ArrowUp', 'Space']) await page.keyboard.press(key);
    await tabTo(page, page.getByLabel('Points'));
    await page.keyboard.press('Control+End');
    await page.keyboard.type('\n7,19; 2,07');
    await expectAccessible(page);
    await use(button('Save'));
    await expect(page.getByRole('button', { name: /Road Drawn here/ })).toBeVisible();
    const { items } = await admin.api.listZones({ query: { bbox: '2,7.1,2.1,7.3' } });
    expect(items).toMatchObject([
      { limitKmh: 20, geometry: { coordinates: { length: 3, 2: [2.07, 7.19] } } },
    ]);
  });

  await test.step('every page fits 320 pixels, also with text doubled, and passes axe, in French and in the dark', async () => {
    const user = await server.user({
      name: 'Compte-de-test-au-nom-interminable-et-sans-aucune-espace',
    });
    const station = await createStation(admin, { hours: { mon: [['06:00', '22:00']] } });
    await admin.api.linkManager({ ...on(station), body: { phone: user.phone } });
    await user.api.claimPlace({ ...on(await createStation(admin)), body: {} });
    await user.api.sendContactMessage({ body: { subject: 'Bonjour', body: 'Une question' } });
    const date = new Date(server.now() + 86_400_000).toISOString().slice(0, 10);
    const [trip] = (await search(user.api, undefined, undefined, { date })).items;
    await user.api.createReport({ body: { tripId: trip!.id, reason: 'other' } });

    const small = await device({
      locale: 'fr-FR',
      colorScheme: 'dark',
      viewport: { width: 320, height: 640 },
    });
    await openOffice(small, admin);
    const browser = await small.context().newCDPSession(small);
    const setTextSize = (standard: number) =>
      browser.send('Page.setFontSizes', { fontSizes: { standard } });
    const pages = {
      '': 'Dernières actions',
      documents: 'Taille réelle',
      managers: 'Je gère cette station',
      'managers?tab=linked': 'Détacher',
      reports: 'Suspendre',
      messages: 'Non lu',
      places: 'À jour',
      'places?tab=duplicates': 'Garder celui-ci',
      [`places/${station.id}`]: 'Fusionner dans ce lieu',
      zones: 'Marché',
      import: 'Choisir un fichier',
      users: 'interminable',
      [`users/${user.id}`]: 'Détacher',
      audit: 'Limite : 20',
    };
    for (const [path, words] of Object.entries(pages)) {
      await small.goto(`/office/${path}`);
      await expect(small.getByRole('main')).toContainText(words);
      await expectAccessible(small);
      for (const pixels of [32, 16]) {
        await setTextSize(pixels);
        await expect(small.locator('html')).toHaveCSS('font-size', `${pixels}px`);
        expect(await small.evaluate(misfits), `${path} at ${pixels}px`).toEqual([]);
      }
    }
    await small.getByRole('button', { name: 'Menu', exact: true }).click();
    await small.getByRole('dialog').getByText('English').click();
    await expect(small.getByRole('link', { name: 'Audit log' })).toBeVisible();
  });

  await test.step('a session that has ended leads back to Sign in', async () => {
    const token = await page.evaluate(() => localStorage.getItem('office.token'));
    await apiAt(server.url, token!).signOut();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  });
});
