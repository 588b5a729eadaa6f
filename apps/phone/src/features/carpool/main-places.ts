import { BUNDLED_LOCALITIES } from '@carpool/geodata/gazetteer';
import type { LocatedPoint } from '@carpool/rules/carpool/planning';
import type { RecentJourney } from './recent';

const towns = (names: string): LocatedPoint[] =>
  names
    .split(' ')
    .flatMap((town) => BUNDLED_LOCALITIES.find(({ name }) => name === town) ?? [])
    .map(({ name, lat, lng, countryCode }) => ({ label: name, lat, lng, country: countryCode }));

/** Offered before the user has typed or searched for anything. */
export const MAIN_CITIES = towns(
  'Cotonou Lomé Abomey-Calavi Porto-Novo Parakou Bohicon Sokodé Kara Kpalimé',
);

export const MAIN_JOURNEYS: RecentJourney[] = [
  'Cotonou Parakou',
  'Cotonou Lomé',
  'Lomé Kara',
  'Cotonou Porto-Novo',
]
  .map(towns)
  .flatMap(([from, to]) => (from && to ? [{ from, to }] : []));
