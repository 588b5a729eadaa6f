import { HEARTBEAT_MS, MAX_TOPICS } from '@carpool/contract/live';
import { FakeSocket, openSocket } from '../../test/fake-socket';
import { aUser } from '../../test/users';
import { useForeground } from '../platform/foreground';
import { onLiveMessage, watchLive, type Interest } from './live-channel';
import { useConnection } from './online';
import { endSession, useSession } from './session';

const place = (n: number) =>
  `place:00000000-0000-4000-8000-${String(n).padStart(12, '0')}` as const;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let stops: (() => void)[] = [];
async function watch(interest: Interest) {
  const onRefetch = jest.fn();
  const stop = watchLive({ ...interest, onRefetch });
  stops.push(stop);
  await pass();
  return { onRefetch, stop };
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeSocket.all = [];
  FakeSocket.answering = true;
  useForeground.setState(true);
});

afterEach(async () => {
  for (const stop of stops) stop();
  stops = [];
  endSession();
  await pass(60_000);
  jest.restoreAllMocks();
});

test('one socket carries every topic, and closes when the last screen lets go', async () => {
  const list = await watch({ topics: [place(1), place(2)] });
  const detail = await watch({ topics: [place(1)] });
  list.stop();
  await pass();
  expect(openSocket()!.topics).toEqual([place(1)]);
  expect([list.onRefetch.mock.calls.length, detail.onRefetch.mock.calls.length]).toEqual([1, 1]);

  detail.stop();
  await pass(1000);
  const next = await watch({ topics: ['catalogue'] });
  expect(FakeSocket.all).toHaveLength(1);
  next.stop();
  await pass(5000);
  expect(openSocket()).toBeUndefined();
});

test('a screen refetches only once its own subscription is confirmed', async () => {
  await watch({ topics: ['catalogue'] });
  FakeSocket.answering = false;
  const first = await watch({ topics: [place(1)] });
  const second = await watch({ topics: [place(2)] });
  openSocket()!.push({ type: 'subscribed' });
  expect(first.onRefetch).toHaveBeenCalledTimes(1);
  expect(second.onRefetch).not.toHaveBeenCalled();
});

test('after a drop it subscribes again and refetches, as it does on resync', async () => {
  const { onRefetch } = await watch({ topics: [place(1)] });
  openSocket()!.close();
  await pass(1000);
  expect(openSocket()!.topics).toEqual([place(1)]);
  expect(onRefetch).toHaveBeenCalledTimes(2);
  openSocket()!.push({ type: 'resync' });
  expect(onRefetch).toHaveBeenCalledTimes(3);
});

test('a socket that answers its pings is kept, and a silent one replaced', async () => {
  await watch({ topics: ['catalogue'] });
  await pass(3 * HEARTBEAT_MS);
  expect(FakeSocket.all).toHaveLength(1);
  expect(openSocket()!.received.filter(({ type }) => type === 'ping')).toHaveLength(3);
  FakeSocket.answering = false;
  await pass(HEARTBEAT_MS + 11_000);
  expect(FakeSocket.all.map(({ closed }) => closed)).toEqual([true, false]);
});

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])('waits double up to a cap, spread by chance (%d)', async (chance, expected) => {
  jest.spyOn(Math, 'random').mockReturnValue(chance);
  FakeSocket.answering = false;
  await watch({ topics: ['catalogue'] });
  for (const waitMs of expected) {
    openSocket()!.close();
    await pass(waitMs - 1);
    expect(openSocket()).toBeUndefined();
    await pass(1);
  }
  expect(FakeSocket.all).toHaveLength(expected.length + 1);
});

test('spends nothing offline or in the background, unless a drive needs it', async () => {
  await watch({ topics: ['catalogue'] });
  useConnection.setState({ connected: false });
  await pass(60_000);
  expect(openSocket()).toBeUndefined();
  useConnection.setState({ connected: true });
  expect(FakeSocket.all).toHaveLength(2);

  useForeground.setState(false);
  expect(openSocket()).toBeUndefined();
  await watch({ topics: [place(1)], inBackground: true });
  await pass(60_000);
  expect(openSocket()!.topics).toContain(place(1));
});

test('the token travels in a message, and a refused one ends the session', async () => {
  useSession.setState({ token: 'secret', user: aUser() });
  const { onRefetch } = await watch({ topics: 'account' });
  const socket = openSocket()!;
  expect(socket.url).toBe('ws://localhost:3000/live');
  expect(socket.received[0]).toEqual({ type: 'auth', token: 'secret' });
  expect(onRefetch).toHaveBeenCalledTimes(1);

  socket.push({ type: 'signed_out' });
  await pass();
  expect(useSession.getState().user).toBeNull();
  expect(socket.closed).toBe(true);
});

test('past the limit the newest topics win, and unknown messages are ignored', async () => {
  await watch({ topics: Array.from({ length: MAX_TOPICS }, (_, n) => place(n)) });
  await watch({ topics: ['catalogue'] });
  expect(openSocket()!.topics).toHaveLength(MAX_TOPICS);
  expect(openSocket()!.topics).toContain('catalogue');

  const heard = jest.fn();
  stops.push(onLiveMessage(heard));
  for (const data of ['{"type":"from_a_newer_server"}', '<html>', '{"type":"pong"}']) {
    openSocket()!.onmessage!({ data });
  }
  expect(heard.mock.calls).toEqual([[{ type: 'pong' }]]);
});
