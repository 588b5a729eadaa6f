import type { SyncPage } from '@carpool/contract/catalogue';
import { useForeground } from '../platform/foreground';
import { largeStorage } from '../platform/large-storage';
import { createSyncedCopy, listContents } from './synced-copy';

interface Item {
  id: string;
}
type Reply = Partial<Omit<SyncPage<Item>, 'items'>> & { ids?: string[] };

const fetchPage = jest.fn<Promise<SyncPage<Item>>, [string | undefined]>();
const toPage = ({ ids = [], ...rest }: Reply): SyncPage<Item> => ({
  reset: false,
  deleted: [],
  cursor: 'end',
  more: false,
  items: ids.map((id) => ({ id })),
  ...rest,
});
const reply = (...replies: Reply[]) =>
  replies.forEach((it) => fetchPage.mockResolvedValueOnce(toPage(it)));

/** A reply that the test sends when it chooses. */
function laterReply() {
  let send!: (page: SyncPage<Item>) => void;
  fetchPage.mockReturnValueOnce(new Promise((resolve) => (send = resolve)));
  return (it: Reply) => send(toPage(it));
}

/** The copy as a fresh launch of the app finds it. */
function launch(options = {}) {
  const copy = createSyncedCopy({
    name: 'zones',
    format: 1,
    fetchPage,
    contents: listContents<Item>,
    ...options,
  });
  return { ...copy, ids: () => copy.useState.getState().data.map(({ id }) => id) };
}

const tick = () => new Promise((resolve) => setTimeout(resolve));
const cursorsSent = () => fetchPage.mock.calls.map(([cursor]) => cursor);

async function leaveApp() {
  await tick();
  useForeground.setState(true);
  useForeground.setState(false);
  await tick();
}

async function holding(...ids: string[]) {
  const copy = launch();
  reply({ reset: true, ids, cursor: 'held' });
  await copy.sync();
  fetchPage.mockClear();
  return copy;
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(async () => {
  await leaveApp();
  jest.useRealTimers();
  fetchPage.mockReset();
  await largeStorage.remove('copy-zones');
});

it('follows pages and deletions, and after a restart asks only for what changed', async () => {
  const copy = launch();
  reply({ reset: true, ids: ['a', 'b'], cursor: '1', more: true }, { ids: ['c'], cursor: '2' });
  await copy.sync();
  reply({ deleted: [{ id: 'a', revision: 3 }], cursor: '3' });
  await copy.sync();
  await leaveApp();

  const again = launch();
  await again.open();
  expect(again.ids()).toEqual(['b', 'c']);
  expect(again.useState.getState().syncedAt).toBe(copy.useState.getState().syncedAt);
  reply({});
  await again.sync();
  expect(cursorsSent()).toEqual([undefined, '1', '2', '3']);
});

it('saves a quiet catalogue at once, so that a crash or a reload loses no change', async () => {
  const copy = launch({ saveAtOnce: true });
  reply({ reset: true, ids: ['a'] }, { ids: ['b'] });
  await copy.sync();
  await copy.sync();
  await tick();
  const again = launch();
  await again.open();
  expect(again.ids()).toEqual(['a', 'b']);
});

it('spends no data on a copy that is young enough, and keeps its array when nothing changed', async () => {
  const copy = await holding('a');
  const { data } = copy.useState.getState();
  await copy.sync({ maxAgeMs: 3_600_000 });
  expect(fetchPage).not.toHaveBeenCalled();
  jest.setSystemTime(Date.now() + 3_600_001);
  reply({});
  await copy.sync({ maxAgeMs: 3_600_000 });
  expect(fetchPage).toHaveBeenCalledTimes(1);
  expect(copy.useState.getState().data).toBe(data);
});

it('keeps the old copy, on screen and on disk, until a reset has arrived whole', async () => {
  const copy = await holding('old');
  reply({ reset: true, ids: ['a'], cursor: 'new', more: true });
  fetchPage.mockRejectedValueOnce(new Error('No connection'));
  await copy.sync();
  expect(copy.useState.getState().error?.message).toBe('No connection');
  expect(copy.ids()).toEqual(['old']);
  await leaveApp();
  const again = launch();
  await again.open();
  expect(again.ids()).toEqual(['old']);

  reply({ ids: ['b'] });
  await copy.sync({ maxAgeMs: Infinity });
  expect(cursorsSent()).toEqual(['held', 'new', 'new']);
  expect(copy.ids()).toEqual(['a', 'b']);
});

it('takes up a first sync where the app was closed, and calls it whole only at its end', async () => {
  reply({ reset: true, ids: ['a'], cursor: '1', more: true });
  fetchPage.mockRejectedValueOnce(new Error('No connection'));
  await launch().sync();
  await leaveApp();

  const again = launch();
  await again.open();
  expect(again.useState.getState().syncedAt).toBeNull();
  reply({ ids: ['b'] });
  await again.sync();
  expect(cursorsSent()).toEqual([undefined, '1', '1']);
  expect(again.ids()).toEqual(['a', 'b']);
  expect(again.useState.getState().syncedAt).not.toBeNull();
});

it('does not lose an event that overtakes the first sync', async () => {
  const copy = launch();
  const send = laterReply();
  const synced = copy.sync();
  await tick();
  copy.receive({ items: [{ id: 'new' }], deleted: [{ id: 'closed', revision: 2 }] });
  send({ reset: true, ids: ['a', 'closed'] });
  await synced;
  expect(copy.ids()).toEqual(['a', 'new']);
});

it('answers any number of prompts during a sync with one more', async () => {
  const copy = await holding();
  const send = laterReply();
  reply({ ids: ['late'] });
  const syncs = [copy.sync(), copy.sync(), copy.sync()];
  await tick();
  send({});
  await Promise.all(syncs);
  expect(fetchPage).toHaveBeenCalledTimes(2);
  expect(copy.ids()).toEqual(['late']);
});

it('fetches afresh when the stored copy is of another format, or damaged', async () => {
  await holding('a');
  await leaveApp();
  reply({ reset: true }, { reset: true });
  await launch({ format: 2 }).sync();
  await leaveApp();
  await largeStorage.set('copy-zones', '{"format":1,"cursor":"held","items":[{"id');
  await launch().sync();
  expect(cursorsSent()).toEqual([undefined, undefined]);
});

it('goes on from memory when the phone is full', async () => {
  const full = jest.spyOn(largeStorage, 'set').mockRejectedValue(new Error('No space left'));
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const copy = await holding('a');
  await tick();
  expect(copy.ids()).toEqual(['a']);
  expect(warn).toHaveBeenCalledTimes(1);
  full.mockRestore();
  warn.mockRestore();
});
