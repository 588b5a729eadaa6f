import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test } from 'vitest';
import { refusal, signInAt } from '../apps/server/test/clients';
import { uploadDocument } from '../apps/server/test/drivers';
import { canRunPostgres, exec, isRoot, startCluster, temporaryFolder } from './support/cluster';
import { populate, startServer } from './support/world';

const DISK_MB = 160;

test.for(['embedded', 'postgres'])(
  'on %s, a full disk gives a clear error, loses nothing, and is forgotten once there is room',
  { timeout: 180_000 },
  async (engine, { skip }) => {
    skip(engine === 'postgres' && !canRunPostgres, 'POSTGRES_BIN is not set');
    const disk = await temporaryFolder();
    const mount = () => exec('mount', ['-t', 'tmpfs', '-o', `size=${DISK_MB}m`, 'tmpfs', disk]);
    skip(
      !isRoot || !(await mount().catch(() => false)),
      'making a small disk takes the right to mount',
    );
    onTestFinished(() => exec('umount', ['--lazy', disk]));

    const dataDir = join(disk, 'data');
    if (engine === 'embedded') await cp(inject('template').source, dataDir, { recursive: true });
    const env = engine === 'postgres' ? { DATABASE_URL: (await startCluster(disk)).url } : {};
    const server = await startServer({ dataDir, env });
    const world = await populate(server.url);
    const user = await signInAt(server.url);

    const ballast = join(disk, 'ballast');
    await expect(writeFile(ballast, Buffer.alloc(DISK_MB * 2 ** 20))).rejects.toThrow('ENOSPC');
    expect(await refusal(uploadDocument(user))).toBe('storage_full');
    const write = () =>
      refusal(
        user.api.sendContactMessage({
          body: { subject: 'Objet', body: crypto.randomUUID().repeat(20) },
        }),
      );
    let saved = 0;
    let outcome;
    while ((outcome = await write()) === 'accepted') saved++;
    expect(outcome).toBe('storage_full');
    expect((await user.api.getPlace({ params: world.station })).name).toBe('Station');

    await rm(ballast);
    expect(await write()).toBe('accepted');
    expect(await refusal(uploadDocument(user))).toBe('accepted');
    expect((await world.admin.api.listMessages({ query: { limit: 200 } })).items).toHaveLength(
      saved + 1,
    );
  },
);
