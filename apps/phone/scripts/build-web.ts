// Exports the web build to the root's dist/app, which the server serves at /app/.
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import maplibre from 'maplibre-gl/package.json';
import { run } from '../../../scripts/run';
import { writeServiceWorker } from './service-worker';

const OUTPUT = '../../dist/app';
const MAP_FOLDER = `maplibre-${maplibre.version}`;

/** Files that the page or the map asks for by address, so that Metro never sees them. */
const STATIC_FILES = {
  'assets/alfa-slab-one.woff2':
    '@fontsource/alfa-slab-one/files/alfa-slab-one-latin-400-normal.woff2',
  [`${MAP_FOLDER}/maplibre-gl-worker.mjs`]: 'maplibre-gl/dist/maplibre-gl-worker.mjs',
  [`${MAP_FOLDER}/maplibre-gl.css`]: 'maplibre-gl/dist/maplibre-gl.css',
};

async function buildWeb(): Promise<void> {
  await run(`expo export --platform web --output-dir .expo/web`);
  await cp('.expo/web', OUTPUT, { recursive: true });
  for (const [name, source] of Object.entries(STATIC_FILES)) {
    await cp(require.resolve(source), join(OUTPUT, name));
  }
  await writeServiceWorker(OUTPUT);
}

void buildWeb();
