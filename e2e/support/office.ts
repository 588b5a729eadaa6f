import { DEMO_CODE } from '@carpool/rules/sign-in';
import { expect, type Page } from '@playwright/test';
import type { TestUser } from '../../apps/server/test/clients';

export const DESK = { viewport: { width: 1280, height: 800 } };

/** Opens a page of the back office with a session that `server.admin()` started. */
export async function openOffice(page: Page, { token }: TestUser, path = '') {
  await page.goto('/health');
  await page.evaluate((value) => localStorage.setItem('office.token', value), token);
  await page.goto(`/office/${path}`);
  return page;
}

/** Goes through Sign-in by keyboard. It must be on screen, in English. */
export async function signInToOffice(page: Page, phone: string, code = DEMO_CODE) {
  await page.getByLabel('WhatsApp number').fill(phone);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Code')).toBeFocused();
  await page.keyboard.type(`${code}\n`);
}

export async function openSection(page: Page, name: string) {
  await page.getByRole('navigation').getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

/** Presses a button that asks first, writes the note if there is one, and confirms. */
export async function confirm(page: Page, name: string, note?: string) {
  await page.getByRole('main').getByRole('button', { name, exact: true }).click();
  const dialog = page.getByRole('dialog');
  if (note) await dialog.getByRole('textbox').fill(note);
  await dialog.getByRole('button', { name, exact: true }).click();
  await expect(dialog).toBeHidden();
}
