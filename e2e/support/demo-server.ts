import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { apiAt, signInAt } from '../../apps/server/test/clients';
import type { Sandbox } from '../../apps/server/test/databases';
import { runCarpool, startCarpool, type ServerProcess } from '../../apps/server/test/process';

const ADMIN_PHONE = '+2290190000001';

/** The built `carpool demo`, in a process and a data folder of its own. */
export class DemoServer {
  url = '';
  #process?: ServerProcess;
  #shiftMs = 0;

  constructor(
    readonly sandbox: Sandbox,
    private readonly options: { samples: boolean; env: Record<string, string> },
  ) {}

  /** A guest's client. */
  get api() {
    return apiAt(this.url);
  }

  /** The time by the server's clock. */
  now() {
    return Date.now() + this.#shiftMs;
  }

  user(options?: { phone?: string; name?: string }) {
    return signInAt(this.url, options);
  }

  admin() {
    return signInAt(this.url, { phone: ADMIN_PHONE });
  }

  /** Runs another `carpool` command on the same data. */
  command(...args: string[]) {
    return runCarpool(this.sandbox, args);
  }

  /** Moves the server's clock, and so runs timed work within a second. Browsers keep theirs. */
  async skipAhead(ms: number) {
    this.#shiftMs += ms;
    await writeFile(this.#shiftFile, String(this.#shiftMs));
    this.#process!.child.kill('SIGUSR2');
    await expect.poll(() => this.#process!.output()).toContain(`shifted by ${this.#shiftMs} ms`);
  }

  /** After a `stop`, starts again on the same port. */
  async start() {
    await writeFile(this.#shiftFile, String(this.#shiftMs));
    const port = this.url ? ['--port', new URL(this.url).port] : [];
    this.#process = await startCarpool(
      this.sandbox,
      ['demo', ...port, ...(this.options.samples ? [] : ['--empty'])],
      {
        env: { ...this.options.env, CLOCK_SHIFT_FILE: this.#shiftFile },
        nodeOptions: ['--import', new URL('shift-clock.mjs', import.meta.url).href],
      },
    );
    this.url = this.#process.url;
  }

  async stop(signal?: NodeJS.Signals) {
    await this.#process?.stop(signal);
  }

  /** Requests that ended in a fault of the server's. */
  failures() {
    return (this.#process?.output() ?? '')
      .split('\n')
      .filter((line) => line.includes('request failed'));
  }

  get #shiftFile() {
    return join(this.sandbox.dataDir, 'clock-shift');
  }
}
