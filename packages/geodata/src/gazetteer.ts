import { COUNTRIES, type Country } from '@carpool/rules/country';
import type { Locality } from '@carpool/rules/locality';
import towns from '../data/towns.json';
import { MAIN_CITIES, NEIGHBOURHOODS, OTHER_TOWNS, SPELLINGS, type Spot } from './corrections';

const town = ([name, lat, lng]: Spot, countryCode: Country): Locality => ({
  id: `bundled:${lng},${lat}`,
  name,
  city: name,
  countryCode,
  kind: MAIN_CITIES.has(name) ? 'city' : 'town',
  lat,
  lng,
});

const added = COUNTRIES.flatMap((country) =>
  OTHER_TOWNS[country].map((spot) => ({ ...town(spot, country), approximate: true })),
);

const surveyed = towns
  .map(({ name, lat, lng, country }) =>
    town([SPELLINGS[name] ?? name, lat, lng], country as Country),
  )
  .filter(({ name }) => !added.some((replacement) => replacement.name === name));

const neighbourhoods = NEIGHBOURHOODS.flatMap(({ city, country, spots }) =>
  spots.map((spot): Locality => ({
    ...town(spot, country),
    city,
    kind: 'neighbourhood',
    approximate: true,
  })),
);

/** What is known before any import, and on a phone before its first sync. */
export const BUNDLED_LOCALITIES: readonly Locality[] = [...surveyed, ...added, ...neighbourhoods];
