import type { Country } from './country';
import type { Gazetteer } from './gazetteer';
import type { Point } from './geo';
import type { Language } from './language';
import type { LocalityKind } from './locality';
import { compareHits } from './name-index';
import { placeName } from './place';
import type { PlaceSet } from './place-set';

export interface SearchEntry extends Point {
  name: string;
  city: string;
  countryCode: Country;
  kind: LocalityKind | 'station';
  /** Set for a station. */
  placeId?: string;
}

export interface PlaceSearch {
  search(query: string, near?: Point): SearchEntry[];
}

interface Sources {
  gazetteer: Gazetteer;
  places: PlaceSet;
  language?: Language;
  limit?: number;
}

/** Without a position, ties go to the coast between Cotonou and Lomé, where most people live. */
const COAST: Point = { lat: 6.35, lng: 1.95 };

/** Localities and stations in one ranking. It holds no state, so it is free to create. */
export function createPlaceSearch({
  gazetteer,
  places,
  language = 'fr',
  limit = 10,
}: Sources): PlaceSearch {
  return {
    search(query, near = COAST) {
      const hits = [
        ...gazetteer.suggest(query, near, limit),
        ...places.suggest(query, near, limit),
      ];
      return hits
        .sort(compareHits)
        .slice(0, limit)
        .map((hit): SearchEntry => {
          if ('locality' in hit) {
            const { name, city, countryCode, lat, lng, kind } = hit.locality;
            return { name, city, countryCode, lat, lng, kind };
          }
          const { id, city, country, lat, lng } = hit.place;
          const name = placeName(hit.place, language);
          return { name, city, countryCode: country, lat, lng, kind: 'station', placeId: id };
        });
    },
  };
}
