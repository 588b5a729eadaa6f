import type { BuildOptions } from 'esbuild';
import manifest from '../package.json';

/** The workspace packages are bundled; the root package's dependencies are installed beside it. */
export const serverBundle: BuildOptions = {
  entryPoints: {
    carpool: 'apps/server/src/main.ts',
    'engine-thread': 'apps/server/src/db/embedded/engine-worker.ts',
  },
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys({ ...manifest.dependencies, ...manifest.optionalDependencies }),
  logLevel: 'warning',
};
