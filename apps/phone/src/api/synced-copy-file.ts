import { SECOND_MS } from '@carpool/rules/time';
import { useForeground } from '../platform/foreground';
import { largeStorage } from '../platform/large-storage';

interface StoredCopy<Item> {
  cursor: string | undefined;
  items: Item[];
  syncedAt: number | null;
}

export interface CopyFile<Item> {
  /** Null when there is nothing that this release can read, so the copy is fetched afresh. */
  load(): Promise<StoredCopy<Item> | null>;
  /** Writes soon, or `now`, and in any case before the app goes to the background. */
  save(changed: 'items' | 'age', options?: { now?: boolean }): void;
}

interface Source<Item> {
  content(): Omit<StoredCopy<Item>, 'syncedAt'>;
  syncedAt(): number | null;
}

/** A burst of stock changes must not rewrite a megabyte each time. */
const WRITE_GAP_MS = 3 * SECOND_MS;

/**
 * Items and their cursor are one entry, so they can never disagree. The age is another, because it
 * changes with every sync, even one that brings nothing.
 */
export function createCopyFile<Item>(
  name: string,
  format: number,
  source: Source<Item>,
): CopyFile<Item> {
  const keys = { items: `copy-${name}`, age: `copy-${name}-age` };
  const unsaved = new Set<keyof typeof keys>();
  let resting: ReturnType<typeof setTimeout> | undefined;

  async function write(): Promise<void> {
    clearTimeout(resting);
    resting = undefined;
    const withItems = unsaved.has('items');
    if (unsaved.size === 0) return;
    unsaved.clear();
    if (withItems) resting = setTimeout(() => void write(), WRITE_GAP_MS);
    try {
      const age = JSON.stringify(source.syncedAt());
      if (withItems) {
        await largeStorage.set(keys.items, JSON.stringify({ format, ...source.content() }));
      }
      await largeStorage.set(keys.age, age);
    } catch (error) {
      // On a full phone the copy still serves until the app closes.
      console.warn(`Could not save the copy of ${name}`, error);
      if (withItems) unsaved.add('items');
      clearTimeout(resting);
      resting = undefined;
    }
  }

  useForeground.subscribe((visible) => visible || void write());

  return {
    async load() {
      try {
        const [items, age] = await Promise.all(
          [keys.items, keys.age].map((key) => largeStorage.get(key)),
        );
        const stored = JSON.parse(items ?? '{}') as StoredCopy<Item> & { format?: number };
        if (stored.format !== format) return null;
        return { ...stored, syncedAt: JSON.parse(age ?? 'null') as number | null };
      } catch {
        return null;
      }
    },
    save(changed, { now = false } = {}) {
      unsaved.add(changed);
      if (!resting || now) void write();
    },
  };
}
