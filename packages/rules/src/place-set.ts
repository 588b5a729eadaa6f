import { distanceM, type Point } from './geo';
import { NameIndex, STANDING, type Named, type NameHit } from './name-index';
import { describePlace, newer, type Place } from './place';
import { matchesFilter, type PlaceFilter } from './place-filter';
import { PointIndex, type Bounds, type Neighbour } from './point-index';

export interface NearbyPlace {
  place: Place;
  distanceM: number;
}

/** Indexes point at slots, so a place can be replaced without touching them. */
export interface Slot {
  place: Place;
  /** The server's serialised form of `place`, cleared when that changes. */
  encoded?: Uint8Array;
}

/** The places that a filter finds. Only `inStock` depends on statuses. */
interface View {
  filter: PlaceFilter;
  size: number;
  index: PointIndex<Slot>;
  inStock: Set<Slot>;
}

const sameSpot = (a: Place, b: Place): boolean => a.lat === b.lat && a.lng === b.lng;

const sameOffer = (a: Place, b: Place): boolean =>
  a.category === b.category &&
  a.services.length === b.services.length &&
  a.services.every(({ type }, i) => type === b.services[i]?.type);

const sameWords = (a: Place, b: Place): boolean =>
  a.name === b.name && a.brand === b.brand && a.locality === b.locality && a.city === b.city;

const toNamed = ({ place }: Slot): Named => ({
  name: place.name,
  aliases: place.unnamed ? describePlace(place, 'en') : (place.brand ?? ''),
  surroundings: `${place.locality} ${place.city}`,
  standing: STANDING.spot,
  lat: place.lat,
  lng: place.lng,
});

const byDistance = (slots: Iterable<Slot>, from: Point): Neighbour<Slot>[] =>
  Array.from(slots, (item) => ({ item, distanceM: distanceM(from, item.place) })).sort(
    (a, b) => a.distanceM - b.distanceM,
  );

/**
 * Every place, in memory, on the server and on the phone. Changes may arrive in any order. Each
 * index is built when first needed, and a change of stock leaves all of them standing.
 */
export class PlaceSet {
  private readonly slots = new Map<string, Slot>();
  private readonly removedAt = new Map<string, number>();
  private readonly views = new Map<string, View>();
  private names: { slots: Slot[]; index: NameIndex } | null = null;

  constructor(places: Iterable<Place> = []) {
    for (const place of places) this.put(place);
  }

  get size(): number {
    return this.slots.size;
  }

  get(id: string): Place | undefined {
    return this.slots.get(id)?.place;
  }

  /** Adds or replaces a place, unless something newer is known. Says whether anything changed. */
  put(place: Place): boolean {
    if (place.revision <= (this.removedAt.get(place.id) ?? -1)) return false;
    const slot = this.slots.get(place.id);
    if (!slot) {
      this.slots.set(place.id, { place, encoded: undefined });
      this.dropIndexes();
      return true;
    }
    const held = slot.place;
    if (newer(held, place) === held) return false;
    slot.place = place;
    slot.encoded = undefined;
    if (!sameSpot(held, place)) this.dropIndexes();
    if (!sameOffer(held, place)) this.views.clear();
    if (!sameWords(held, place)) this.names = null;
    for (const { filter, inStock } of this.views.values()) {
      if (matchesFilter(place, { ...filter, available: true })) inStock.add(slot);
      else inStock.delete(slot);
    }
    return true;
  }

  /** Removes a place, and remembers it so that an older reply cannot bring it back. */
  remove(id: string, revision: number): boolean {
    if (revision < (this.get(id)?.revision ?? this.removedAt.get(id) ?? 0)) return false;
    this.removedAt.set(id, revision);
    if (!this.slots.delete(id)) return false;
    this.dropIndexes();
    return true;
  }

  /** In no particular order. */
  all(filter: PlaceFilter = {}): Place[] {
    const places = Array.from(this.slots.values(), ({ place }) => place);
    return places.filter((place) => matchesFilter(place, filter));
  }

  nearest(from: Point, filter: PlaceFilter, limit: number): NearbyPlace[] {
    return this.nearestSlots(from, filter, limit).map(({ item, distanceM }) => ({
      place: item.place,
      distanceM,
    }));
  }

  nearestSlots(from: Point, filter: PlaceFilter, limit: number): Neighbour<Slot>[] {
    const { index, inStock, size } = this.viewOf(filter);
    // When few have stock, the tree would be walked almost whole to find them.
    if (filter.available && inStock.size ** 2 < size * limit) {
      return byDistance(inStock, from).slice(0, limit);
    }
    return index.nearestWithDistances(
      from,
      limit,
      filter.available ? (slot) => inStock.has(slot) : undefined,
    );
  }

  within(bounds: Bounds, filter: PlaceFilter = {}): Place[] {
    const { index, inStock } = this.viewOf(filter);
    const slots = index.within(bounds);
    return (filter.available ? slots.filter((slot) => inStock.has(slot)) : slots).map(
      ({ place }) => place,
    );
  }

  /** Every place that a typed name finds, in no particular order. */
  named(query: string, filter: PlaceFilter = {}): Place[] {
    const { slots, index } = this.nameIndex();
    const places = index.all(query).map((entry) => (slots[entry] as Slot).place);
    return places.filter((place) => matchesFilter(place, filter));
  }

  /** The best matches of a typed name, for `PlaceSearch` to merge with localities. */
  suggest(query: string, near: Point, limit: number): (NameHit & Slot)[] {
    const { slots, index } = this.nameIndex();
    return index
      .search(query, near, limit)
      .map((hit) => ({ ...hit, place: (slots[hit.entry] as Slot).place }));
  }

  private dropIndexes(): void {
    if (this.views.size > 0) this.views.clear();
    this.names = null;
  }

  private nameIndex(): { slots: Slot[]; index: NameIndex } {
    if (this.names) return this.names;
    const slots = [...this.slots.values()];
    return (this.names = { slots, index: new NameIndex(slots.map(toNamed)) });
  }

  private viewOf({ category, service }: PlaceFilter): View {
    const key = `${category} ${service}`;
    const known = this.views.get(key);
    if (known) return known;
    const filter = { category, service };
    const stocked = { ...filter, available: true };
    const slots = [...this.slots.values()].filter(({ place }) => matchesFilter(place, filter));
    const view = {
      filter,
      size: slots.length,
      index: new PointIndex(slots, ({ place }) => place),
      inStock: new Set(slots.filter(({ place }) => matchesFilter(place, stocked))),
    };
    this.views.set(key, view);
    return view;
  }
}
