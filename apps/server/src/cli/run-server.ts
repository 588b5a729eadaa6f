import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createApp, type App } from '../app';
import { startJobs } from '../platform/jobs';
import { openPlatform, type Platform, type PlatformOptions } from '../platform/platform';

export interface ListenOptions {
  port: number;
  host: string;
  dataDir: string;
}

export interface Stages {
  /** Before memory indexes are loaded. */
  beforeLoad?(platform: Platform): Promise<void>;
  beforeListen?(platform: Platform, app: App): Promise<void>;
  onListening(platform: Platform, url: string): void;
}

/** The web builds sit beside the server's bundle. */
const WEB_DIR = fileURLToPath(new URL('..', import.meta.url));
const SHUTDOWN_GRACE_MS = 10_000;

/** Serves until SIGINT or SIGTERM, then lets requests and timed work finish. */
export async function runServer(
  options: PlatformOptions,
  { port, host }: ListenOptions,
  stages: Stages,
): Promise<void> {
  const platform = await openPlatform({ ...options, exclusive: true });
  let app: App | undefined;
  try {
    await stages.beforeLoad?.(platform);
    app = await createApp(platform, WEB_DIR);
    await stages.beforeListen?.(platform, app);
    const url = await app.http.listen({ port, host, backlog: 4096 });
    const stopJobs = startJobs(
      app.features.flatMap((feature) => feature.jobs ?? []),
      platform,
    );
    const stop = new AbortController();
    // The handlers stay, because npm passes on a Ctrl-C that the terminal has already sent.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());
    stages.onListening(platform, url);

    await once(stop.signal, 'abort');
    platform.log.info('shutting down');
    const { server } = app.http;
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    await Promise.all([stopJobs(), app.http.close()]);
  } finally {
    await app?.close();
    await platform.close();
  }
}
