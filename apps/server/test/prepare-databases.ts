import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { readConfig } from '../src/platform/config';
import { createLog } from '../src/platform/log';
import { openPlatform } from '../src/platform/platform';
import { createSandbox, type Engine, type Template } from './databases';

declare module 'vitest' {
  interface ProvidedContext {
    /** Migrated, empty and marked demo. */
    template: Template;
    /** A folder that is removed after the run. */
    scratch: string;
  }
}

/** Creating an embedded database takes seconds, so every test file copies this one. */
export default async function prepareDatabases(project: TestProject): Promise<() => Promise<void>> {
  const sandbox = await createSandbox(project.config.env.TEST_ENGINE as Engine);
  const platform = await openPlatform({
    config: readConfig(sandbox.env),
    dataDir: sandbox.dataDir,
    log: createLog('silent'),
    mode: 'demo',
  });
  await platform.close();
  project.provide('template', sandbox.template);
  const scratch = await mkdtemp(join(tmpdir(), 'carpool-tests-'));
  project.provide('scratch', scratch);
  return () => sandbox.remove().then(() => rm(scratch, { recursive: true }));
}
