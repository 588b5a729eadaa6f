import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Point } from './geo';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Small leaves suit short answers: fewer points have their distance worked out for nothing. */
const LEAF_SIZE = 12;

/** A fixed set of items, found by position. */
export class PointIndex<T> {
  private readonly tree: KDBush;

  constructor(
    private readonly items: readonly T[],
    positionOf: (item: T) => Point,
  ) {
    this.tree = new KDBush(items.length, LEAF_SIZE);
    for (const item of items) {
      const { lng, lat } = positionOf(item);
      this.tree.add(lng, lat);
    }
    this.tree.finish();
  }

  /** Nearest first. */
  nearest({ lng, lat }: Point, limit: number, accepts?: (item: T) => boolean): T[] {
    const predicate = accepts && ((id: number) => accepts(this.items[id] as T));
    return this.itemsOf(around(this.tree, lng, lat, limit, undefined, predicate));
  }

  within({ west, south, east, north }: Bounds): T[] {
    return this.itemsOf(this.tree.range(west, south, east, north));
  }

  private itemsOf(ids: number[]): T[] {
    return ids.map((id) => this.items[id] as T);
  }
}
