import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Names that carry a hash or a version, and so never change content. */
const IMMUTABLE = /(^|\/app\/)(_expo\/static\/|assets\/|maplibre-)/;

/** Larger than any screen. What is over it, Home's own script aside, is the map library. */
const LARGE_BYTES = 600_000;

/**
 * Every screen is stored as the app first opens, so that any link reopens offline. The map library
 * weighs as much as all the rest, and is stored only once someone has opened a map.
 */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['index.html', 'logo.svg', '_expo/static/**/*', 'assets/**/*.{woff2,wav,mp3}'],
    manifestTransforms: [
      (entries) => ({
        manifest: entries.filter(
          ({ url, size }) => size < LARGE_BYTES || /\/(index|__common)-\w+\.js$/.test(url),
        ),
      }),
    ],
    maximumFileSizeToCacheInBytes: 5_000_000,
    dontCacheBustURLsMatching: IMMUTABLE,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^[^?]*\.\w+$/],
    runtimeCaching: [
      {
        urlPattern: IMMUTABLE,
        handler: 'CacheFirst',
        options: { cacheName: 'on-demand', expiration: { maxEntries: 12 } },
      },
    ],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
