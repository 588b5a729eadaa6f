import { join } from 'node:path';
import { currentEdition, removeEditionsBut } from '../../platform/map-edition';
import { OperatorError } from '../../platform/operator-error';
import type { Platform } from '../../platform/platform';
import { withScratch } from '../../platform/scratch';
import { routerVersion } from '../routing/service';
import { applyImport, type Changes } from './apply';
import { COUNTRY_NAMES } from './coverage';
import { finishEdition, hasEdition } from './edition';
import { releaseMemory } from './memory';
import { prepareImport, type ImportJob, type Prepared } from './prepare';
import type { Say } from './progress';
import { nationalExtracts } from './sources';

export interface OsmOptions {
  sources: string[];
  download?: boolean;
  /** Takes a file that looks partial. */
  force?: boolean;
  say?: Say;
}

function summarise({ countries, places, roadCount }: Prepared, changes: Changes): string[] {
  const stations = places.filter(({ category }) => category === 'fuel').length;
  return [
    `Imported ${countries.map((country) => COUNTRY_NAMES[country]).join(' and ')}: ` +
      `${stations} fuel stations. The map has ${roadCount} roads.`,
    ...Object.entries(changes).map(([what, counts]) => {
      const parts = (['added', 'updated', 'removed', 'unchanged'] as const).map(
        (how) => `${counts[how]} ${how}`,
      );
      return `  ${what.padEnd(11)} ${parts.join(', ')}`;
    }),
  ];
}

async function run(platform: Platform, job: ImportJob): Promise<void> {
  const { files, store } = platform;
  const prepared = await prepareImport(platform, job);
  releaseMemory();
  const canRoute = routerVersion() !== undefined;
  if (!canRoute) job.say('Valhalla cannot run on this machine, so routes will be straight lines.');
  if (!hasEdition(files, prepared.editionId)) {
    const withTiles = canRoute && prepared.roadCount > 0;
    if (withTiles) job.say('Building road tiles…');
    await finishEdition(files, job.draft, prepared.editionId, withTiles);
  }
  job.say('Saving…');
  const changes = await store.transact((tx) => applyImport(tx, prepared, job.force));
  // The edition just replaced stays until the next import, for a route or a backup under way.
  await removeEditionsBut(files, [job.current, await currentEdition(store.db, files)]);
  for (const line of summarise(prepared, changes)) job.say(line);
}

export async function importOsm(platform: Platform, options: OsmOptions): Promise<void> {
  const { config, dataDir, files, store } = platform;
  const { download, force = false, say = console.log } = options;
  const sources = [
    ...(download ? nationalExtracts(config.OSM_DOWNLOAD_URL) : []),
    ...options.sources,
  ];
  if (sources.length === 0)
    throw new OperatorError('Name a .osm.pbf file or URL, or add --download.');

  await withScratch(dataDir, 'import', async (scratch) => {
    const current = await currentEdition(store.db, files);
    await run(platform, { sources, force, say, scratch, draft: join(scratch, 'edition'), current });
  });
}
