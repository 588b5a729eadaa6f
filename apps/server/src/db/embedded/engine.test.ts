import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import fc from 'fast-check';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, inject, test, vi } from 'vitest';
import { createSandbox } from '../../../test/databases';
import { openEngine } from './engine';
import { openGateway } from './gateway';
import { maintain } from './maintenance';
import { message, MessageReader } from './wire';

let sandbox, engine, gateway;
const clients = [];
const fsync = vi.spyOn(fs, 'fsyncSync');
syncBuiltinESMExports();

async function connect(password = gateway.address.password) {
  const client = new pg.Client({
    host: '127.0.0.1',
    port: gateway.address.port,
    user: 'any',
    password,
  });
  client.on('error', () => undefined);
  await client.connect();
  clients.push(client);
  return client;
}

beforeAll(async () => {
  sandbox = await createSandbox(inject('template'));
  engine = await openEngine(join(sandbox.dataDir, 'database'));
  gateway = await openGateway(engine);
  await engine.exec('create table notes (id integer primary key, body text)');
});
afterAll(async () => {
  await Promise.all(clients.map((client) => client.end()));
  await gateway.close();
  await engine.close();
  fsync.mockRestore();
  syncBuiltinESMExports();
  await sandbox.remove();
});

test('every commit is synced to disk before it is acknowledged', async () => {
  const client = await connect();
  for (let id = 0; id < 20; id++) {
    fsync.mockClear();
    await client.query('insert into notes values ($1)', [id]);
    expect(fsync).toHaveBeenCalled();
  }
});

describe('the gateway', () => {
  test('refuses a wrong password', async () => {
    await expect(connect('guess')).rejects.toThrow('Connection terminated');
  });

  test('hides an open transaction from others, and rolls it back when its client vanishes', async () => {
    const [writer, reader] = [await connect(), await connect()];
    await writer.query('begin');
    await writer.query('insert into notes values (100)');
    const read = reader.query('select from notes where id = 100');
    writer.connection.stream.resetAndDestroy();
    expect((await read).rowCount).toBe(0);
  });

  test('stays in step after errors, inside and outside a transaction', async () => {
    const client = await connect();
    for (let i = 0; i < 3000; i++)
      await client.query('select $1::int', ['x']).catch(() => undefined);
    await client.query('begin');
    await expect(client.query('insert into notes values ($1)', [1])).rejects.toMatchObject({
      code: '23505',
    });
    await expect(client.query('select 1')).rejects.toMatchObject({ code: '25P02' });
    await client.query('rollback');
    expect((await client.query('select $1::int as n', [7])).rows).toEqual([{ n: 7 }]);
  });

  test('carries values of several megabytes both ways', async () => {
    const text = 'é'.repeat(4_000_000);
    expect(
      (await (await connect()).query('select $1::text as text', [text])).rows[0].text === text,
    ).toBe(true);
  });

  test('reads the same messages however the stream is cut', () => {
    const bodies = fc.array(fc.uint8Array({ maxLength: 40 }));
    fc.assert(
      fc.property(bodies, fc.infiniteStream(fc.integer({ min: 1, max: 30 })), (parts, sizes) => {
        const sent = parts.map((body) => message('D', Buffer.from(body)));
        const stream = Buffer.concat(sent);
        const reader = new MessageReader();
        const read = [];
        for (let at = 0; at < stream.length;) {
          read.push(...reader.push(stream.subarray(at, (at += sizes.next().value))));
        }
        expect(read).toEqual(sent);
      }),
    );
  });
});

test('maintenance keeps a much-rewritten table and the log from growing', async () => {
  const size = async (query) => Number(Object.values((await engine.query(query)).rows[0])[0]);
  await engine.exec(
    "insert into notes select n, repeat('x', 500) from generate_series(1000, 11000) n",
  );
  const tableAtFirst = await size("select pg_relation_size('notes')");
  for (let round = 0; round < 20; round++) {
    await engine.exec('update notes set body = body');
    await maintain(engine);
  }
  expect(await size("select pg_relation_size('notes')")).toBeLessThan(3 * tableAtFirst);
  expect(await size('select sum(size) from pg_ls_waldir()')).toBeLessThanOrEqual(80 * 1024 * 1024);
});
