import type { DuplicatePair } from '@carpool/contract/places/admin-schemas';
import { distanceM, METRES_PER_DEGREE } from '@carpool/rules/geo';
import { nameKey } from '@carpool/rules/names';
import type { Place } from '@carpool/rules/place';
import type { PlaceSet } from '@carpool/rules/place-set';

/** Two unnamed stations further apart than this may well face each other across a road. */
const UNNAMED_WITHIN_M = 30;
const NAMESAKES_WITHIN_M = 150;
const REACH_DEGREES = (1.1 * NAMESAKES_WITHIN_M) / METRES_PER_DEGREE;
/** Bounds the work where a file has put thousands of places on one spot. */
const MOST_NEIGHBOURS = 10;

function asDuplicates(a: Place, b: Place): DuplicatePair[] {
  if (a.category !== b.category || a.id === b.id) return [];
  const apartM = distanceM(a, b);
  const pair = [{ a, b, distanceM: Math.round(apartM) }];
  if (apartM > NAMESAKES_WITHIN_M) return [];
  if (a.brand && b.brand && nameKey(a.brand) !== nameKey(b.brand)) return [];
  if (a.unnamed || b.unnamed) return apartM <= UNNAMED_WITHIN_M ? pair : [];
  const [first, second] = [nameKey(a.name), nameKey(b.name)];
  return first.includes(second) || second.includes(first) ? pair : [];
}

/** Sweeps from south to north, comparing each place with the few that are as close in latitude. */
function allPairs(places: Place[]): DuplicatePair[] {
  const sorted = places.sort((a, b) => a.lat - b.lat);
  const pairs: DuplicatePair[] = [];
  sorted.forEach((a, i) => {
    for (let j = i + 1, neighbours = 0; neighbours < MOST_NEIGHBOURS; j++) {
      const b = sorted[j];
      if (!b || b.lat - a.lat > REACH_DEGREES) break;
      if (Math.abs(b.lng - a.lng) > REACH_DEGREES) continue;
      neighbours++;
      pairs.push(...asDuplicates(a, b));
    }
  });
  return pairs;
}

/** Places of one category that stand together and have the same name, or none. */
export function findDuplicates(
  places: PlaceSet,
  { placeId, limit }: { placeId?: string; limit: number },
): DuplicatePair[] {
  const around = (a: Place | undefined): DuplicatePair[] =>
    a
      ? places
          .nearest(a, { category: a.category }, MOST_NEIGHBOURS + 1)
          .flatMap(({ place }) => asDuplicates(a, place))
      : [];
  const pairs = placeId ? around(places.get(placeId)) : allPairs(places.all());
  return pairs.sort((x, y) => x.distanceM - y.distanceM).slice(0, limit);
}
