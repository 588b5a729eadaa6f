/** The positions of a fixed set of nodes: 16 bytes each, where a Map would take several times that. */
export class NodeTable {
  /** Ascending. Ids have outgrown 32 bits. */
  readonly ids: Float64Array;
  /** Longitude then latitude for each id; `UNSET` until the node is met. */
  private readonly coords: Int32Array;
  private last = 0;

  private static readonly UNSET = -(2 ** 31);

  constructor(ways: readonly { refs: number[] }[]) {
    const all = new Float64Array(ways.reduce((count, { refs }) => count + refs.length, 0));
    ways.reduce((at, { refs }) => (all.set(refs, at), at + refs.length), 0);
    let distinct = 0;
    for (const id of all.sort())
      if (distinct === 0 || id !== all[distinct - 1]) all[distinct++] = id;
    this.ids = all.subarray(0, distinct);
    this.coords = new Int32Array(2 * distinct).fill(NodeTable.UNSET);
  }

  /** Records a position if the node is one of the set. */
  set(id: number, x: number, y: number): void {
    const index = this.seek(id);
    if (this.ids[index] !== id) return;
    this.coords[2 * index] = x;
    this.coords[2 * index + 1] = y;
  }

  get(id: number): [x: number, y: number] | undefined {
    const index = this.seek(id);
    const x = this.coords[2 * index] ?? NodeTable.UNSET;
    if (this.ids[index] !== id || x === NodeTable.UNSET) return undefined;
    return [x, this.coords[2 * index + 1] ?? 0];
  }

  /** The first index whose id is not below `id`. Ids mostly come in order, so it tries nearby first. */
  private seek(id: number): number {
    const { ids, last } = this;
    const near = (ids[last - 1] ?? -Infinity) < id && id <= (ids[last + 1] ?? Infinity);
    let low = near ? last : 0;
    let high = near ? Math.min(last + 1, ids.length) : ids.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((ids[middle] ?? Infinity) < id) low = middle + 1;
      else high = middle;
    }
    return (this.last = low);
  }
}
