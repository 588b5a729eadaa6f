// Builds whichever of the server and the two web apps has changed: `tsx scripts/build.ts [name…]`.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { run } from './run';
import { serverBundle } from './server-bundle';

const NOT_INPUT = /^(node_modules|\.cache|\.expo|test|android|ios)$|\.test\.tsx?$/;

async function filesUnder(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { withFileTypes: true });
  const nested = entries
    .filter(({ name }) => !NOT_INPUT.test(name))
    .map(async (entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path) : [path];
    });
  return (await Promise.all(nested)).flat().sort();
}

async function fingerprint(source: string): Promise<string> {
  const hash = createHash('sha256');
  const inputs = await Promise.all([source, 'packages', 'scripts'].map(filesUnder));
  for (const file of ['package-lock.json', ...inputs.flat()]) {
    hash.update(file).update(await readFile(file));
  }
  return hash.digest('hex');
}

/** Compressing once, at the highest level, saves users' data and the server's time. */
async function precompress(folder: string): Promise<void> {
  const files = (await filesUnder(folder)).filter((file) =>
    /\.(m?js|css|html|json|svg|ttf|webmanifest)$/.test(file),
  );
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}

const webApp = (name: string, source: string, command: string): Target => ({
  source,
  async build() {
    await run(command, { cwd: source, stdio: ['ignore', 2, 2] });
    if (!process.argv.includes('--uncompressed')) await precompress(`dist/${name}`);
  },
});

interface Target {
  source: string;
  build(): Promise<unknown>;
}

const targets: Record<string, Target> = {
  server: { source: 'apps/server', build: () => build(serverBundle) },
  app: webApp('app', 'apps/phone', 'tsx scripts/build-web.ts'),
  office: webApp('office', 'apps/office', 'vite build --logLevel warn'),
};

const asked = process.argv.slice(2).filter((argument) => argument in targets);
await mkdir('.cache', { recursive: true });
for (const [name, target] of Object.entries(targets)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  const stamp = `.cache/built-${name}`;
  const wanted = `${await fingerprint(target.source)} ${process.argv.includes('--uncompressed')}`;
  const built = existsSync(stamp) && existsSync(`dist/${name}`) && (await readFile(stamp, 'utf8'));
  if (built === wanted) continue;
  console.error(`Building ${target.source}…`);
  await Promise.all([
    rm(stamp, { force: true }),
    rm(`dist/${name}`, { recursive: true, force: true }),
  ]);
  await target.build();
  await writeFile(stamp, wanted);
}
