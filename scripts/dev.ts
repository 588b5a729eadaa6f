// The demo with hot reload: the server restarts on a change, and Vite and Metro reload their apps.
import { networkInterfaces } from 'node:os';
import { context } from 'esbuild';
import { run } from './run';
import { serverBundle } from './server-bundle';

const PORT = 3000;

// A phone reaches this computer over the local network.
const address =
  Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address ??
  '127.0.0.1';

const bundler = await context(serverBundle);
await bundler.rebuild();
await bundler.watch();

const inBackground = { stdio: ['ignore', 1, 2] as ['ignore', 1, 2] };
await Promise.all([
  run(
    `node --watch --watch-preserve-output dist/server/carpool.js demo --host 0.0.0.0 --port ${PORT}`,
    inBackground,
  ),
  run('vite --clearScreen false', { ...inBackground, cwd: 'apps/office' }),
  run('expo start', {
    cwd: 'apps/phone',
    env: { SERVER_URL: `http://${address}:${PORT}` },
  }),
]).finally(() => bundler.dispose());
