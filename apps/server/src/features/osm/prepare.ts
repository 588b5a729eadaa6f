import { join } from 'node:path';
import { COUNTRIES, type Country } from '@carpool/rules/country';
import type { Locality } from '@carpool/rules/locality';
import type { MapEdition } from '../../platform/map-edition';
import { OperatorError } from '../../platform/operator-error';
import type { Platform } from '../../platform/platform';
import type { MapPlace } from '../places/service';
import type { ImportedZone } from '../zones/service';
import { countriesCovered } from './coverage';
import { draftEdition, mergeNetwork } from './edition';
import { mergeExtracts, type Extract } from './extract';
import { localitiesOf } from './localities';
import { releaseMemory } from './memory';
import { ExtractError } from './pbf/elements';
import { placesOf } from './places';
import { progressOf, type Say } from './progress';
import { readExtract } from './read-extract';
import { builtUpTest } from './settlements';
import { sitesOf } from './sites';
import { fetchSource } from './sources';
import { roadClassOf } from './tags';
import { zonesOf } from './zones';

export interface ImportJob {
  sources: string[];
  force: boolean;
  say: Say;
  /** An empty folder on the same disk as the data, and within it the place for the new edition. */
  scratch: string;
  draft: string;
  current: MapEdition | undefined;
}

export interface Prepared {
  countries: Country[];
  places: MapPlace[];
  localities: Locality[];
  zones: ImportedZone[];
  roadCount: number;
  editionId: string;
}

async function readSource(
  source: string,
  job: ImportJob,
): Promise<Extract & { countries: Country[] }> {
  try {
    const path = await fetchSource(source, join(job.scratch, 'download.osm.pbf'), job.say);
    const extract = await readExtract(path, progressOf(job.say, `Reading ${source}`));
    if (extract.looksCut && !job.force) {
      throw new ExtractError(
        'seems cut short, since many of its nodes belong to no way; download it again, or if it was ' +
          'filtered that way run "carpool import osm" with --force',
      );
    }
    const countries = countriesCovered(extract);
    if (countries.length === 0) throw new ExtractError('has nothing in Benin or Togo');
    return { ...extract, countries };
  } catch (cause) {
    if (!(cause instanceof ExtractError)) throw cause;
    throw new OperatorError(`${source} ${cause.message}. Nothing was changed.`, { cause });
  }
}

/** Does all the reading and reckoning, and changes nothing outside the scratch folder. */
export async function prepareImport(
  { files, clock }: Pick<Platform, 'files' | 'clock'>,
  job: ImportJob,
): Promise<Prepared> {
  const read = [];
  for (const source of job.sources) read.push(await readSource(source, job));
  const covered = read.flatMap((each) => each.countries);
  const countries = COUNTRIES.filter((country) => covered.includes(country));
  const isCovered = ({ country }: { country: Country }): boolean => countries.includes(country);
  const extract = mergeExtracts(read);

  releaseMemory();
  job.say('Finding places and speed limits…');
  const sites = sitesOf(extract).filter(isCovered);
  const isRoad = ({ tags }: Extract['ways'][number]): boolean => Boolean(roadClassOf(tags));
  const zones = zonesOf(extract.ways.filter(isRoad), builtUpTest(sites)).filter(isCovered);

  job.say('Drawing the map…');
  const network = await mergeNetwork(extract, countries, job.current);
  return {
    countries,
    places: placesOf(sites, clock.now()),
    localities: localitiesOf(sites),
    zones,
    roadCount: network.ways.filter(isRoad).length,
    editionId: await draftEdition(files, job.draft, network),
  };
}
