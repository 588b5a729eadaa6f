import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Keeps Expo's command line off the network. */
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs one of the project's own command lines, and rejects if it fails. */
export async function run(command: string, options: SpawnOptions = {}): Promise<void> {
  const env = { ...process.env, ...EXPO_ENV, ...options.env };
  const child = spawn(command, { shell: true, stdio: 'inherit', ...options, env });
  const [code] = (await once(child, 'exit')) as [number | null];
  if (code !== 0) throw new Error(`Failed: ${command}`);
}

export type Step = [title: string, action: () => Promise<void>];

/** Runs every step even after a failure, so that one run shows all that is wrong. */
export async function runSteps(steps: Step[]): Promise<void> {
  const results: string[] = [];
  for (const [title, action] of steps) {
    console.log(`\n▶ ${title}`);
    const started = performance.now();
    const outcome = await action().then(
      () => 'ok    ',
      (error: Error) => {
        console.error(error.message);
        process.exitCode = 1;
        return 'FAILED';
      },
    );
    results.push(`${outcome} ${title} (${Math.round((performance.now() - started) / 1000)} s)`);
  }
  console.log(`\n${results.join('\n')}`);
}
