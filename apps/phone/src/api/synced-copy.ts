import type { Collection, SyncPage } from '@carpool/contract/catalogue';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createCopyFile } from './synced-copy-file';

/** How a copy holds its items in memory. `put` and `remove` say whether anything changed. */
export interface Contents<Item, Data> {
  put(item: Item): boolean;
  remove(id: string, revision: number): boolean;
  all(): Item[];
  /** What readers get. A new value each time, so that React sees the change. */
  snapshot(): Data;
}

interface CopyState<Data> {
  data: Data;
  /** The phone's storage has been read. */
  opened: boolean;
  /** When the server last confirmed the copy. Null until the whole of it has arrived once. */
  syncedAt: number | null;
  /** Why the last sync failed. */
  error: Error | null;
}

type Changes<Item> = Partial<Pick<SyncPage<Item>, 'items' | 'deleted'>>;

export interface SyncedCopy<Item, Data> {
  name: Collection;
  /** A hook, with `getState` and `subscribe` for code outside React. */
  useState: UseBoundStore<StoreApi<CopyState<Data>>>;
  /** Reads the phone's storage, once. */
  open(): Promise<void>;
  /** Fetches what changed, unless the copy is younger than `maxAgeMs`. It never rejects. */
  sync(options?: { maxAgeMs?: number }): Promise<void>;
  /** Takes in what came another way: an event, or the reply to a request. */
  receive(changes: Changes<Item>): void;
}

interface CopyOptions<Item, Data> {
  name: Collection;
  /** Raise it when a stored item changes shape. */
  format: number;
  /** For a catalogue that seldom changes, whose saves need not be spaced out. */
  saveAtOnce?: boolean;
  fetchPage: (cursor: string | undefined) => Promise<SyncPage<Item>>;
  contents: () => Contents<Item, Data>;
}

/** Contents for items that arrive by sync alone, and so always in order. */
export function listContents<Item extends { id: string }>(): Contents<Item, Item[]> {
  const items = new Map<string, Item>();
  const all = (): Item[] => [...items.values()];
  return {
    put: (item) => !!items.set(item.id, item),
    remove: (id) => items.delete(id),
    all,
    snapshot: all,
  };
}

function apply<Item>(contents: Contents<Item, unknown>, changes: Changes<Item>): boolean {
  const put = (changes.items ?? []).filter((item) => contents.put(item));
  const removed = (changes.deleted ?? []).filter(({ id, revision }) =>
    contents.remove(id, revision),
  );
  return put.length + removed.length > 0;
}

/** The phone's own copy of one of the server's catalogues, kept across restarts. */
export function createSyncedCopy<Item, Data>(
  options: CopyOptions<Item, Data>,
): SyncedCopy<Item, Data> {
  let shown = { contents: options.contents(), cursor: undefined as string | undefined };
  /** After a reset, pages fill a new copy while the old one stays on screen. */
  let filling = shown;
  /** What arrived during this sync may be newer than its pages. */
  let arrivals: Changes<Item>[] | null = null;
  let opening: Promise<void> | undefined;
  let running: Promise<void> | undefined;
  let queued: Promise<void> | undefined;

  const useState = create<CopyState<Data>>(() => ({
    data: shown.contents.snapshot(),
    opened: false,
    syncedAt: null,
    error: null,
  }));
  /** With no whole copy to protect, pages are stored as they come and need not be paid for twice. */
  const isFirstSync = (): boolean => useState.getState().syncedAt === null;
  const file = createCopyFile(options.name, options.format, {
    content() {
      const { cursor, contents } = isFirstSync() ? filling : shown;
      return { cursor, items: contents.all() };
    },
    syncedAt: () => useState.getState().syncedAt,
  });

  const open = (): Promise<void> =>
    (opening ??= file.load().then((stored) => {
      apply(shown.contents, stored ?? {});
      shown.cursor = stored?.cursor;
      const syncedAt = stored?.cursor ? stored.syncedAt : null;
      useState.setState({ data: shown.contents.snapshot(), opened: true, syncedAt });
    }));

  function publish(): void {
    useState.setState({ data: shown.contents.snapshot() });
    // Saving before the stored copy is read would replace it with these few items.
    void open().then(() => file.save('items', { now: options.saveAtOnce }));
  }

  async function pull(): Promise<void> {
    for (let more = true; more;) {
      const page = await options.fetchPage(filling.cursor);
      if (page.reset) filling = { contents: options.contents(), cursor: undefined };
      filling.cursor = page.cursor;
      if (apply(filling.contents, page) && filling === shown) publish();
      else if (page.more && isFirstSync()) file.save('items');
      more = page.more;
    }
    const replaced = filling !== shown;
    if (replaced) for (const changes of arrivals ?? []) apply(filling.contents, changes);
    shown = filling;
    const data = replaced ? shown.contents.snapshot() : useState.getState().data;
    useState.setState({ data, syncedAt: Date.now(), error: null });
    file.save(replaced ? 'items' : 'age', { now: replaced });
  }

  function run(): Promise<void> {
    // One that is under way may have been answered before the change that prompts this one.
    if (running) {
      return (queued ??= running.then(() => {
        queued = undefined;
        return run();
      }));
    }
    arrivals = [];
    return (running = pull()
      .catch((error: Error) => useState.setState({ error }))
      .finally(() => {
        running = undefined;
        arrivals = null;
      }));
  }

  return {
    name: options.name,
    useState,
    open,
    async sync({ maxAgeMs } = {}) {
      await open();
      if (maxAgeMs === undefined) return run();
      const { syncedAt, error } = useState.getState();
      const ageMs = Date.now() - (syncedAt ?? -Infinity);
      if (error || ageMs < 0 || ageMs > maxAgeMs) return running ?? run();
    },
    receive(changes) {
      arrivals?.push(changes);
      if (apply(shown.contents, changes)) publish();
    },
  };
}
