import { BUNDLED_LOCALITIES } from '@carpool/geodata/gazetteer';
import { distanceM } from '@carpool/rules/geo';
import type { Locality } from '@carpool/rules/locality';
import { nameKey } from '@carpool/rules/names';
import { PointIndex } from '@carpool/rules/point-index';
import { isTown, radiusOf } from './settlements';
import type { Site } from './sites';
import { localityKindOf, nameOf } from './tags';

const CANDIDATE_TOWNS = 8;

const bundledTowns = BUNDLED_LOCALITIES.map(({ name, kind, countryCode, lat, lng }) => ({
  tags: { name, place: kind },
  country: countryCode,
  lat,
  lng,
})).filter(isTown);
const spellings = new Map(bundledTowns.map(({ tags }) => [nameKey(tags.name), tags.name]));

/** Some towns were mapped from a keyboard without accents. */
function spell(town: Pick<Site, 'tags'>): string {
  const name = nameOf(town.tags) ?? '';
  return (/^[ -~]*$/.test(name) && spellings.get(nameKey(name))) || name;
}

/** To about a metre; phones download every digit. */
const roundDegrees = (degrees: number): number => Number(degrees.toFixed(5));

export function localitiesOf(sites: Site[]): Locality[] {
  const named = sites.filter(({ tags }) => nameOf(tags));
  const towns = new PointIndex([...named.filter(isTown), ...bundledTowns], (town) => town);

  /** The town whose edge is nearest, so that a city keeps its outer neighbourhoods. */
  function cityOf(site: Site): string {
    const beyondM = (town: Pick<Site, 'tags' | 'lat' | 'lng'>): number =>
      distanceM(site, town) - radiusOf(town.tags);
    const near = towns.nearest(site, CANDIDATE_TOWNS, ({ country }) => country === site.country);
    return spell(near.reduce((best, town) => (beyondM(town) < beyondM(best) ? town : best)));
  }

  return named.flatMap((site) => {
    const kind = localityKindOf(site.tags);
    if (!kind) return [];
    const name = isTown(site) ? spell(site) : (nameOf(site.tags) ?? '');
    return {
      id: site.id,
      name,
      city: isTown(site) ? name : cityOf(site),
      countryCode: site.country,
      kind,
      lat: roundDegrees(site.lat),
      lng: roundDegrees(site.lng),
    };
  });
}
