import { expect, test } from './support/test';

test('the API reference lists the endpoints and calls one', async ({ device }) => {
  const page = await device({ viewport: { width: 1280, height: 800 } });
  await page.goto('/docs');
  await page.getByText('Whether the server and its database are ready').click();
  await page.getByRole('button', { name: 'Try it out' }).click();
  await page.getByRole('button', { name: 'Execute' }).click();
  await expect(page.locator('.live-responses-table')).toContainText('"status": "ok"');
});
