import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Sandbox } from './databases';

/** The built executable: `npm run build` makes it. */
export const CARPOOL = fileURLToPath(new URL('../../../dist/server/carpool.js', import.meta.url));

type Where = Pick<Sandbox, 'dataDir' | 'env'>;

export interface ProcessOptions {
  env?: Record<string, string>;
  nodeOptions?: string[];
}

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  output(): string;
  /** Resolves with the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

function launch(
  where: Where,
  args: string[],
  { env, nodeOptions = [] }: ProcessOptions,
): { child: ChildProcess; output: () => string; exit: Promise<number | null> } {
  const child = spawn(
    process.execPath,
    [...nodeOptions, CARPOOL, ...args, '--data-dir', where.dataDir],
    {
      // An operator's own DATABASE_URL must never reach a test.
      env: { PATH: process.env.PATH, ...where.env, ...env },
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const exit = once(child, 'close').then(([code]) => code as number | null);
  return { child, output: () => output, exit };
}

/** Runs a `carpool` command to its end. */
export async function runCarpool(
  where: Where,
  args: string[],
  options: ProcessOptions = {},
): Promise<{ code: number | null; output: string }> {
  const { output, exit } = launch(where, args, options);
  return { code: await exit, output: output() };
}

/** Starts `carpool demo` or `carpool serve` on a free port, unless the arguments name one. */
export async function startCarpool(
  where: Where,
  [command = 'demo', ...args]: string[],
  options: ProcessOptions = {},
): Promise<ServerProcess> {
  const { child, output, exit } = launch(where, [command, '--port', '0', ...args], options);
  const url = await new Promise<string>((resolve, reject) => {
    const look = (): void => {
      const address = /(?:App +|"url":")(http:\/\/[\d.]+:\d+)/.exec(output())?.[1];
      if (!address) return;
      child.stdout?.off('data', look);
      resolve(address);
    };
    child.stdout?.on('data', look);
    void exit.then(() => reject(new Error(`carpool stopped:\n${output()}`)));
  });
  return {
    url,
    child,
    output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
