import { phone } from '@carpool/contract/shapes';
import { formatPhone } from '@carpool/rules/phone';
import { Command } from 'commander';
import type { Mode } from '../db/migrate';
import { makeAdmin, unlockSignIn } from '../features/accounts/service';
import { backUp } from '../features/backup/backup';
import { totalRows } from '../features/backup/manifest';
import { restore } from '../features/backup/restore';
import { importFiles } from '../features/imports/command';
import { importOsm } from '../features/osm/command';
import { portNumber } from '../platform/config';
import { VERSION } from '../platform/version';
import { demo } from './demo';
import {
  dataDirOption,
  parsedBy,
  platformOptions,
  withExistingPlatform,
  withPlatform,
} from './options';
import { serve } from './serve';

interface Data {
  dataDir: string;
}

export const program = new Command('carpool')
  .description('Stations, speed alerts and carpooling for Benin and Togo')
  .version(VERSION);

const command = (parent: Command, usage: string, description: string, mode?: Mode): Command =>
  parent.command(usage).description(description).addOption(dataDirOption(mode));

const server = (name: string, description: string, mode: Mode): Command =>
  command(program, name, description, mode)
    .option('--port <number>', 'the port to listen on', parsedBy(portNumber), 3000)
    .option('--host <address>', 'the address to listen on', '127.0.0.1');

server('demo', 'run with sample data and the sign-in code 123456', 'demo')
  .option('--osm <file...>', 'import OpenStreetMap data first, instead of sample stations')
  .option('--empty', 'add no samples but the administrator')
  .action(demo);

server('serve', 'run in production', 'production').action(serve);

const imports = program.command('import').description('import map data, places or speed zones');

command(imports, 'osm [file-or-url...]', 'import OpenStreetMap extracts (.osm.pbf)')
  .option('--download', 'fetch the national extracts of Benin and Togo')
  .option('--force', 'accept a file that looks partial or cut short')
  .action((sources: string[], options: Data & { download?: boolean; force?: boolean }) =>
    withPlatform(options, (platform) => importOsm(platform, { sources, ...options })),
  );

for (const [kind, formats] of [
  ['places', 'CSV, xlsx or GeoJSON'],
  ['zones', 'GeoJSON'],
] as const) {
  command(imports, `${kind} <file...>`, `import ${kind} from ${formats}`)
    .option('--preview', 'show what would change, and change nothing')
    .action((files: string[], options: Data & { preview?: boolean }) =>
      withPlatform(options, (platform) => importFiles(platform, { kind, files, ...options })),
    );
}

const admin = program.command('admin').description('manage administrators and sign-in blocks');

command(admin, 'add', 'make a number an administrator')
  .argument('<phone>', 'with its dial code, in quotes if it has spaces', parsedBy(phone))
  .action((number: string, options: Data) =>
    withPlatform(options, async ({ store }) => {
      await store.transact((tx) => makeAdmin(tx, number));
      console.log(`${formatPhone(number)} is an administrator.`);
    }),
  );

command(admin, 'unlock', "clear a number's sign-in block")
  .argument('<phone>', 'with its dial code, in quotes if it has spaces', parsedBy(phone))
  .action((number: string, options: Data) =>
    withExistingPlatform(options, async ({ store }) => {
      await unlockSignIn(store.db, number);
      console.log(`${formatPhone(number)} can sign in again.`);
    }),
  );

command(program, 'backup <file>', 'save the database and files in one archive').action(
  (file: string, options: Data) =>
    withExistingPlatform(options, async (platform) => {
      console.log(
        `Saved ${totalRows(await backUp(platform, file))} rows and all files in ${file}.`,
      );
    }),
);

command(program, 'restore <file>', 'load a backup, into either kind of database')
  .option('--overwrite', 'replace the data that is already there')
  .action(async (file: string, options: Data & { overwrite?: boolean }) => {
    const manifest = await restore(platformOptions(options), file, options);
    console.log(`Restored ${totalRows(manifest)} rows and all files, as of ${manifest.createdAt}.`);
  });
