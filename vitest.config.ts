import { defineConfig } from 'vitest/config';

/** These choose their engines themselves, so one run is enough. */
const ENGINE_SPECIFIC = ['apps/server/src/db/embedded/**', 'apps/server/src/cli/**'];

const server = (engine: string) => ({
  test: {
    name: engine,
    include: ['apps/server/**/*.test.ts'],
    exclude: ['**/node_modules/**', ...(engine === 'postgres' ? ENGINE_SPECIFIC : [])],
    // Loading the server costs more than most files' tests.
    isolate: false,
    env: { TEST_ENGINE: engine },
    globalSetup: 'apps/server/test/prepare-databases.ts',
    setupFiles: 'scripts/seed-properties.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'packages',
          isolate: false,
          include: ['packages/**/*.test.ts', 'apps/office/**/*.test.ts'],
          setupFiles: 'scripts/seed-properties.ts',
          testTimeout: 60_000,
        },
      },
      server('embedded'),
      { test: { ...server('embedded').test, name: 'faults', include: ['faults/*.test.ts'] } },
      ...(process.env.TEST_DATABASE_URL ? [server('postgres')] : []),
    ],
  },
});
