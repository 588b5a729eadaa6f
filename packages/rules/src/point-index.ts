import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { distanceM, type Point } from './geo';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Neighbour<T> {
  item: T;
  distanceM: number;
}

/** Small leaves suit short answers: fewer points have their distance worked out for nothing. */
const LEAF_SIZE = 12;

/** A fixed set of items, found by position. */
export class PointIndex<T> {
  private readonly tree: KDBush;
  /** Side by side, which is far quicker to read than the items, scattered as those are in memory. */
  private readonly positions: Float64Array;

  constructor(
    private readonly items: readonly T[],
    positionOf: (item: T) => Point,
  ) {
    this.tree = new KDBush(items.length, LEAF_SIZE);
    this.positions = new Float64Array(2 * items.length);
    for (const item of items) {
      const { lng, lat } = positionOf(item);
      const id = this.tree.add(lng, lat);
      this.positions[2 * id] = lng;
      this.positions[2 * id + 1] = lat;
    }
    this.tree.finish();
  }

  /** Nearest first. */
  nearest(from: Point, limit: number, accepts?: (item: T) => boolean): T[] {
    return this.nearestWithDistances(from, limit, accepts).map(({ item }) => item);
  }

  nearestWithDistances(from: Point, limit: number, accepts?: (item: T) => boolean): Neighbour<T>[] {
    const { items, positions } = this;
    const predicate = accepts && ((id: number) => accepts(items[id] as T));
    return around(this.tree, from.lng, from.lat, limit, undefined, predicate).map((id) => {
      const to = { lng: positions[2 * id] as number, lat: positions[2 * id + 1] as number };
      return { item: items[id] as T, distanceM: distanceM(from, to) };
    });
  }

  within({ west, south, east, north }: Bounds): T[] {
    return this.tree.range(west, south, east, north).map((id) => this.items[id] as T);
  }
}
