import { defineConfig } from 'vitest/config';

const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** Tests that choose their own engine run once. Without PostgreSQL, its own are reported as skipped. */
const LEFT_TO_THE_OTHER = {
  postgres: ['apps/server/src/db/embedded/**', 'apps/server/src/cli/**'],
  embedded: hasPostgres ? ['**/two-processes.test.ts'] : [],
};

const server = (engine: 'embedded' | 'postgres') => ({
  test: {
    name: engine,
    include: ['apps/server/**/*.test.ts'],
    exclude: ['**/node_modules/**', ...LEFT_TO_THE_OTHER[engine]],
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
      ...(hasPostgres ? [server('postgres')] : []),
    ],
  },
});
