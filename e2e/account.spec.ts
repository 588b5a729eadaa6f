import { MINUTE_MS } from '@carpool/rules/time';
import type { Page } from '@playwright/test';
import { refusal } from '../apps/server/test/clients';
import { createStation, makeManager } from '../apps/server/test/places';
import { openSignedIn, readyForOffline, signInOnPhone } from './support/phone';
import { expect, expectAccessible, test } from './support/test';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Everything that the app has stored in this browser. */
const storedOn = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('check 6: the right code signs in and asks for a name; five wrong ones block', async ({
  server,
  device,
}) => {
  const page = await device();
  await page.goto('/app/');
  await expect(page.getByText('Demo mode: sample data')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Settings').click();
  await button(page, 'Sign in').click();
  await expect(page.getByRole('radio', { name: 'Benin +229' })).toBeChecked();

  await test.step('nine digits are refused', async () => {
    await field(page, 'Phone number').fill('97 12 34 567');
    await button(page, 'Send the code').click();
    await expect(page.getByRole('alert')).toHaveText('A Benin number is 01 and 8 digits');
    await expectAccessible(page);
  });

  await test.step('the code still works after the app was closed to read it', async () => {
    await field(page, 'Phone number').fill('01 97 12 34 56');
    await button(page, 'Send the code').click();
    await expect(button(page, /Send again in/)).toBeDisabled();
    await expect(field(page, '6-digit code')).toBeFocused();
    await page.reload();
    await field(page, '6-digit code').fill('123456');
    await field(page, 'Your name').fill('Compte Exemple');
    await button(page, 'Continue').click();
    await button(page, 'Settings').click();
    await expect(page.getByText('+229 01 97 12 34 56')).toBeVisible();
  });

  await test.step('the old eight-digit form is the same account', async () => {
    await button(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await button(page, 'Sign in').click();
    await signInOnPhone(page, { phone: '97 12 34 56' });
    await expect(page.getByText('Compte Exemple')).toBeVisible();
    await expect(page.getByText('+229 01 97 12 34 56')).toBeVisible();
  });

  await test.step('five wrong codes block even the right one', async () => {
    const other = await device({ colorScheme: 'dark', viewport: { width: 320, height: 568 } });
    await other.goto('/app/sign-in');
    await other.getByRole('radio', { name: 'Togo +228' }).click();
    await field(other, 'Phone number').fill('90 11 23 45');
    await button(other, 'Send the code').click();
    for (const said of ['4 tries', '3 tries', '2 tries', '1 try', 'Too many wrong codes']) {
      await field(other, '6-digit code').fill('000000');
      await expect(other.getByRole('alert')).toContainText(said);
    }
    await expect(field(other, '6-digit code')).not.toBeEditable();
    await expectAccessible(other);
    const rightCode = server.api.verifyCode({ body: { phone: '+22890112345', code: '123456' } });
    expect(await refusal(rightCode)).toBe('too_many_attempts');
  });
});

test('check 12: Write to us stores the message and confirms it', async ({ server, device }) => {
  const page = await device();
  await page.goto('/app/');
  await button(page, 'About').click();
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByRole('link', { name: /OpenStreetMap/ })).toBeVisible();
  await expect(button(page, 'Facebook')).toBeVisible();
  const message = { subject: 'Station à Sèmè', body: 'Elle ferme à 22 h.\n<b>Merci</b>' };
  await field(page, 'Subject').fill(message.subject);
  await field(page, 'Message').fill(message.body);
  await expectAccessible(page);
  await button(page, 'Send').click();

  await expect(page.getByText('Message sent. Thank you!')).toBeVisible();
  await expect(field(page, 'Message')).toBeEmpty();
  const { items } = await (await server.admin()).api.listMessages();
  expect(items).toMatchObject([message]);
});

test('an account hears its news, keeps it offline, and leaves nothing once deleted', async ({
  server,
  device,
}) => {
  const [admin, user] = [await server.admin(), await server.user()];
  const page = await device({ locale: 'pt-BR' });
  await openSignedIn(page, user);
  await expect(button(page, 'Carburant')).toBeVisible();
  await expect(button(page, 'Espace station')).toBeHidden();

  await makeManager(admin, user, await createStation(admin, { name: 'Station du Port' }));
  await expect(button(page, 'Espace station')).toBeVisible();
  await button(page, 'Notifications, 1 non lue').click();
  await expect(button(page, /Station du Port/)).toContainText('Nouveau');
  await expect.poll(() => user.api.countUnreadNotifications()).toEqual({ unreadCount: 0 });
  await expectAccessible(page);

  await test.step('offline, the list reopens with its age', async () => {
    await readyForOffline(page);
    await expect.poll(() => storedOn(page)).toContain('manager_linked');
    await page.context().setOffline(true);
    await page.clock.setSystemTime(Date.now() + 5.5 * MINUTE_MS);
    await page.reload();
    await expect(button(page, /Station du Port/)).toBeVisible();
    await expect(page.getByText('Mis à jour il y a 5 min')).toBeVisible();
    await page.context().setOffline(false);
  });

  await test.step('language and theme are remembered', async () => {
    await button(page, 'Retour').click();
    await button(page, 'Réglages').click();
    await page.getByRole('radio', { name: 'Sombre' }).press('Space');
    await page.getByRole('radio', { name: 'English' }).click();
    await page.reload();
    await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
    await expectAccessible(page);
  });

  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await refusal(user.api.getMe())).toBe('unauthenticated');
  await expect.poll(() => storedOn(page)).not.toMatch(new RegExp(`manager_linked|${user.id}`));
});
