import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { endpoints } from '@carpool/contract/endpoints';
import { afterAll, expect, test } from 'vitest';
import { useTestServer } from '../../../test/server';

const webDir = mkdtempSync(join(tmpdir(), 'carpool-web-'));
writeFileSync(join(webDir, 'outside.txt'), 'private');
for (const name of ['app', 'office']) {
  mkdirSync(join(webDir, name, 'assets'), { recursive: true });
  writeFileSync(join(webDir, name, 'index.html'), `<p>${name}`);
  writeFileSync(join(webDir, name, 'assets/a.js'), 'script');
  writeFileSync(join(webDir, name, 'assets/a.js.br'), brotliCompressSync('script'));
}
afterAll(() => rmSync(webDir, { recursive: true }));

const METRICS_TOKEN = 'a-token-for-the-scraper';
const server = useTestServer({
  shared: true,
  mode: 'production',
  webDir,
  env: {
    METRICS_TOKEN,
    OPERATOR_NAME: 'Exemple <b>& Cie',
    SOCIAL_FACEBOOK_URL: 'https://facebook.example/page',
    ANDROID_APP_ID: 'example.app',
    ANDROID_CERT_SHA256: 'aa:bb',
  },
});
const get = (path, headers = {}) => fetch(server.url + path, { headers });
const textOf = async (path, headers = {}) => (await get(path, headers)).text();

test('the root and deep links lead to the right app, and a missing file is not a page', async () => {
  for (const path of ['/', '/app', '/app/trips/42?from=2.4,6.3'])
    expect(await textOf(path)).toBe('<p>app');
  expect(await textOf('/office/places/42')).toBe('<p>office');
  for (const path of ['/app/assets/gone.js', '/app/..%2Foutside.txt', '/nowhere']) {
    const response = await get(path);
    expect([response.status, (await response.json()).error.code]).toEqual([404, 'not_found']);
  }
});

test('hashed files come compressed and are cached for good; the page is always revalidated', async () => {
  const { headers } = await get('/app/assets/a.js', { 'accept-encoding': 'br' });
  expect(headers.get('content-encoding')).toBe('br');
  expect(headers.get('cache-control')).toContain('immutable');
  expect((await get('/app/trips/42')).headers.get('cache-control')).toBe('no-cache');
});

test('pages carry security headers, and API replies are neither cached nor sniffed', async () => {
  const { headers } = await get('/office/');
  expect(headers.get('content-security-policy')).toMatch(/script-src 'self';/);
  expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  expect(headers.get('strict-transport-security')).toContain('max-age');
  expect(Object.fromEntries((await get('/health')).headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test('the OpenAPI document has every endpoint', async () => {
  const { paths } = JSON.parse(await textOf('/docs/json'));
  const ids = Object.values(paths).flatMap((path) =>
    Object.values(path).map((op) => op.operationId),
  );
  expect(ids.sort()).toEqual(Object.keys(endpoints).sort());
});

test('the public pages are in French unless English is asked for, and name the operator as text', async () => {
  expect(await textOf('/privacy')).toContain('<h1>Confidentialité');
  expect(await textOf('/privacy')).toContain('Exemple &#60;b&#62;&#38; Cie');
  expect(await textOf('/delete-account', { 'accept-language': 'en-GB' })).toContain('<h1>Delete');
  expect(await textOf('/delete-account?lang=fr', { 'accept-language': 'en' })).toContain(
    '<h1>Supprimer',
  );
});

test('settings reach the apps, and production offers no sample account', async () => {
  expect(await server.api.serviceInfo()).toMatchObject({
    demo: false,
    sampleAccounts: [],
    socialLinks: [{ network: 'facebook', url: 'https://facebook.example/page' }],
  });
  expect(JSON.parse(await textOf('/.well-known/assetlinks.json'))[0].target).toMatchObject({
    package_name: 'example.app',
    sha256_cert_fingerprints: ['AA:BB'],
  });
});

test('metrics need their own token, and count requests by route', async () => {
  const admin = await server.admin();
  await admin.api.getMe();
  expect((await get('/metrics')).status).toBe(401);
  expect((await get('/metrics', { authorization: `Bearer ${admin.token}` })).status).toBe(401);
  expect(await textOf('/metrics', { authorization: `Bearer ${METRICS_TOKEN}` })).toContain(
    'carpool_request_duration_seconds_count{method="GET",route="/me",status="200"} 1',
  );
});
