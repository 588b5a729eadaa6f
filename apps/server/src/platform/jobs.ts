import type { Bus, Channel } from './bus';
import type { Clock } from './clock';
import type { Log } from './log';

/**
 * Timed work. Every process runs it, at start and then at its interval, so it claims its rows in
 * SQL and finds all that is overdue rather than what fell due since its last run.
 */
export interface Job {
  name: string;
  everyMs: number;
  /** Runs it early when this event arrives. */
  wakeOn?: Channel<unknown>;
  run(): Promise<unknown>;
}

const TICK_MS = 1000;

/** Starts the jobs. The returned function stops them and waits for those under way. */
export function startJobs(
  jobs: Job[],
  { bus, clock, log }: { bus: Bus; clock: Clock; log: Log },
): () => Promise<void> {
  const dueAt = new Map<Job, number>();
  const running = new Map<Job, Promise<unknown>>();
  let stopped = false;

  function tick(): void {
    for (const job of jobs) {
      if (stopped || running.has(job) || clock.now() < (dueAt.get(job) ?? 0)) continue;
      dueAt.set(job, clock.now() + job.everyMs);
      const run = job
        .run()
        .catch((err: unknown) => log.error({ err, job: job.name }, 'job failed'));
      running.set(
        job,
        run.finally(() => running.delete(job)),
      );
    }
  }

  for (const job of jobs) {
    if (!job.wakeOn) continue;
    bus.on(job.wakeOn, () => {
      dueAt.delete(job);
      tick();
    });
  }
  const timer = setInterval(tick, TICK_MS);
  tick();

  return async () => {
    stopped = true;
    clearInterval(timer);
    await Promise.all(running.values());
  };
}
