import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import Fastify from 'fastify';
import { serveSinglePageApp } from '../apps/server/src/features/web/single-page-app';
import { readyForOffline } from './support/phone';

test.use({ locale: 'en-GB', viewport: { width: 360, height: 640 } });

/** Changes the page and its revision in the worker's list, as building a new version does. */
async function release(folder: string, version: string) {
  const edit = async (name: string, pattern: RegExp, text: string) =>
    writeFile(
      join(folder, name),
      (await readFile(join(folder, name), 'utf8')).replace(pattern, text),
    );
  await edit('index.html', /<body[^>]*>/, `<body data-version="${version}">`);
  await edit('sw.js', /(?<="index\.html",revision:")\w+/, version);
}

test('the web build takes updates, and reopens any screen with its server gone', async ({
  page,
}, testInfo) => {
  const folder = testInfo.outputPath('app');
  await cp('dist/app', folder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  await release(folder, 'first');
  const server = Fastify({ forceCloseConnections: true });
  const fetched: string[] = [];
  server.addHook('onRequest', async ({ url }) => void fetched.push(url));
  await serveSinglePageApp(server, '/app', folder);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const version = page.locator('body');
  const update = page.getByRole('button', { name: 'Update', exact: true });

  try {
    await page.goto(`${url}/app/`);
    await readyForOffline(page);
    expect(fetched.filter((path) => /maplibre/.test(path))).toEqual([]);
    await expect(update).toBeHidden();

    await test.step('an open page is offered the new version', async () => {
      await release(folder, 'second');
      await page.reload();
      await expect(update).toBeVisible();
      await expect(version).toHaveAttribute('data-version', 'first');
      await update.click();
      await expect(version).toHaveAttribute('data-version', 'second');
    });

    await test.step('an ignored offer is taken at the next launch', async () => {
      await release(folder, 'third');
      await page.reload();
      await expect(update).toBeVisible();
      await page.reload();
      await expect(version).toHaveAttribute('data-version', 'third');
    });
  } finally {
    await server.close();
  }

  await page.goto(`${url}/app/about`);
  await expect(page.getByRole('heading', { name: 'Write to us' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL(`${url}/app/`);
  await expect(page.getByText('offline', { exact: true })).toBeVisible();
});
