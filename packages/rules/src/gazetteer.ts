import type { Country } from './country';
import { distanceM, type Point } from './geo';
import { LOCALITY_KINDS, type Locality, type LocalityKind } from './locality';
import { NameIndex, STANDING, type NameHit } from './name-index';
import { nameKey } from './names';
import { PointIndex } from './point-index';

const STANDINGS: Record<LocalityKind, number> = {
  city: STANDING.town,
  town: STANDING.town,
  neighbourhood: STANDING.locality,
  village: STANDING.locality,
  hamlet: STANDING.spot,
  meeting_point: STANDING.spot,
};

/** How far apart two sources may put the same thing. */
const SAME_WITHIN_M: Record<LocalityKind, number> = {
  city: 12_000,
  town: 12_000,
  neighbourhood: 3000,
  village: 3000,
  hamlet: 1000,
  meeting_point: 300,
};

/** Keeps one of each name in each spot: the most prominent, and among equals the first listed. */
function withoutDuplicates(localities: Locality[]): Locality[] {
  const keptByName = new Map<string, Locality[]>();
  return LOCALITY_KINDS.flatMap((kind) => localities.filter((each) => each.kind === kind)).filter(
    (locality) => {
      const key = locality.countryCode + nameKey(locality.name);
      const namesakes = keptByName.get(key) ?? [];
      const reachM = SAME_WITHIN_M[locality.kind];
      if (namesakes.some((kept) => distanceM(kept, locality) <= reachM)) return false;
      keptByName.set(key, [...namesakes, locality]);
      return true;
    },
  );
}

/** The bundled and the imported localities as one list, found by name or by position. */
export class Gazetteer {
  readonly localities: readonly Locality[];
  private names: NameIndex | undefined;
  private settlements: PointIndex<Locality> | undefined;

  /** Where both lists have a locality, the imported one is kept: its position is surveyed. */
  constructor(bundled: readonly Locality[], imported: readonly Locality[] = []) {
    this.localities = withoutDuplicates([...imported, ...bundled]);
  }

  suggest(query: string, near: Point, limit: number): (NameHit & { locality: Locality })[] {
    this.names ??= new NameIndex(
      this.localities.map(({ name, city, kind, lat, lng }) => ({
        name,
        aliases: '',
        surroundings: city,
        standing: STANDINGS[kind],
        lat,
        lng,
      })),
    );
    return this.names
      .search(query, near, limit)
      .map((hit) => ({ ...hit, locality: this.localities[hit.entry] as Locality }));
  }

  /** The nearest neighbourhood, village or town, in one country if it is given. */
  nearest(point: Point, country?: Country): Locality | undefined {
    this.settlements ??= new PointIndex(
      this.localities.filter(({ kind }) => kind !== 'meeting_point'),
      (locality) => locality,
    );
    return this.settlements.nearest(point, 1, (it) => !country || it.countryCode === country)[0];
  }
}
