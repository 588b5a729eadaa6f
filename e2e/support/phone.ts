import { DEMO_CODE } from '@carpool/rules/sign-in';
import { expect, type Page } from '@playwright/test';
import type { TestUser } from '../../apps/server/test/clients';

/** Opens a path of the app with a session that `server.user()` started, without the screens. */
export async function openSignedIn(page: Page, { token, api }: TestUser, path = '/app/') {
  const session = JSON.stringify({ version: 1, state: { token, user: await api.getMe() } });
  await page.goto('/app/logo.svg');
  await page.evaluate((text) => localStorage.setItem('session', text), session);
  await page.goto(path);
}

/** Goes through Sign-in, which must be on screen in English. `name` is for a new account. */
export async function signInOnPhone(page: Page, { phone, name }: { phone: string; name?: string }) {
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('button', { name: 'Send the code' }).click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(DEMO_CODE);
  if (name) {
    await page.getByRole('textbox', { name: 'Your name' }).fill(name);
    await page.getByRole('button', { name: 'Continue' }).click();
  }
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeHidden();
}

/** Waits until the service worker holds the app, so that the page can be reopened offline. */
export async function readyForOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
