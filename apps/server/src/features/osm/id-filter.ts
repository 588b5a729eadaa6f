const BYTES = 2 ** 25;

const byteOf = (id: number): number => (id >>> 3) & (BYTES - 1);
const bitOf = (id: number): number => 1 << (id & 7);

/** A set of ids in a fixed 32 MB. It may claim an id that it was not given, but never loses one. */
export class IdFilter {
  private readonly bytes = new Uint8Array(BYTES);

  add(id: number): void {
    const at = byteOf(id);
    this.bytes[at] = (this.bytes[at] ?? 0) | bitOf(id);
  }

  has(id: number): boolean {
    return ((this.bytes[byteOf(id)] ?? 0) & bitOf(id)) !== 0;
  }
}
