// Runs every kind of test, or those whose names are given: `npm test -- server journeys`.
import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium';
import { run, runSteps, type Step } from './run';

async function journeys(): Promise<void> {
  if (!findChromium() && !existsSync(chromium.executablePath())) {
    console.log('No Chromium on PATH or in CHROMIUM_PATH: installing one…');
    await run('playwright install chromium');
  }
  await run('playwright test');
}

const steps: Record<string, Step> = {
  server: ['Rules, server and faults', () => run('vitest run')],
  phone: ['Phone app as iOS and Android', () => run('jest', { cwd: 'apps/phone' })],
  bundles: [
    'Android and iOS bundles',
    () => run('tsx scripts/export-native.ts', { cwd: 'apps/phone' }),
  ],
  journeys: ['Journeys in Chromium', journeys],
  package: ['The installed package', () => run('tsx scripts/try-package.ts')],
};

const asked = process.argv.slice(2);
await runSteps(
  (asked.length > 0 ? asked : Object.keys(steps)).map((name) => {
    const step = steps[name];
    if (!step)
      throw new Error(`No tests named "${name}". There are: ${Object.keys(steps).join(', ')}`);
    return step;
  }),
);
if (!process.env.TEST_DATABASE_URL)
  console.log('SKIPPED on PostgreSQL: TEST_DATABASE_URL is not set');
if (!process.env.REAL_DATA_DIR) console.log('SKIPPED on real data: REAL_DATA_DIR is not set');
