import {
  LIVE_PATH,
  MAX_TOPICS,
  type PublicTopic,
  type ServerMessage,
} from '@carpool/contract/live';
import { useForeground } from '../platform/foreground';
import { serverUrl } from '../platform/server-address';
import { openLiveSocket, type LiveSocket } from './live-socket';
import { isOnline, useConnection } from './online';
import { currentToken, endSession, useSession } from './session';

export interface Interest {
  /** `account` is the signed-in user's own events. */
  topics: readonly PublicTopic[] | 'account';
  /** Called once no event can be missed any more, and again whenever some may have been. */
  onRefetch?: () => void;
  /** Keeps the channel open behind another app. */
  inBackground?: boolean;
}

/** Going from one screen to the next must not cost a new connection. */
const LINGER_MS = 5000;

const interests = new Set<Interest>();
const listeners = new Set<(message: ServerMessage) => void>();
let socket: LiveSocket | undefined;
let closing: ReturnType<typeof setTimeout> | undefined;
/** The interests that this connection has been told of. */
let told = new WeakSet<Interest>();
/** For each `subscribe` still unanswered, the interests that it was the first to carry. */
let unconfirmed: Interest[][] = [];
let subscribeQueued = false;

function refetch(concerned: Iterable<Interest>): void {
  for (const interest of concerned) if (interests.has(interest)) interest.onRefetch?.();
}

function subscribe(): void {
  const watching = [...interests].filter(({ topics }) => topics !== 'account');
  unconfirmed.push(watching.filter((interest) => !told.has(interest)));
  for (const interest of watching) told.add(interest);
  // Past the limit, the newest interest is the screen on top.
  const topics = new Set(watching.reverse().flatMap((interest) => interest.topics));
  socket?.send({ type: 'subscribe', topics: [...topics].slice(0, MAX_TOPICS) });
}

function onOpen(): void {
  told = new WeakSet();
  unconfirmed = [];
  const token = currentToken();
  if (token) socket?.send({ type: 'auth', token });
  subscribe();
}

function onMessage(message: ServerMessage): void {
  if (message.type === 'subscribed') refetch(unconfirmed.shift() ?? []);
  if (message.type === 'resync') refetch([...interests]);
  if (message.type === 'signed_out') endSession();
  if (message.type === 'authenticated') {
    refetch([...interests].filter(({ topics }) => topics === 'account'));
  }
  for (const listener of [...listeners]) listener(message);
}

function disconnect(): void {
  socket?.close();
  socket = undefined;
}

function openOrClose(): void {
  clearTimeout(closing);
  const visible = useForeground.getState();
  const wanted = [...interests].some(({ inBackground }) => visible || inBackground);
  if (!useConnection.getState().connected) disconnect();
  else if (!wanted) closing = socket && setTimeout(disconnect, LINGER_MS);
  else
    socket ??= openLiveSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH, { onOpen, onMessage });
}

function restart(): void {
  disconnect();
  openOrClose();
}

function onInterestsChanged(): void {
  openOrClose();
  if (subscribeQueued) return;
  subscribeQueued = true;
  // One render adds and removes many interests: say so in one message.
  void Promise.resolve().then(() => {
    subscribeQueued = false;
    if (socket) subscribe();
  });
}

/** Opens the channel if need be, until the returned function is called. */
export function watchLive(interest: Interest): () => void {
  interests.add(interest);
  onInterestsChanged();
  return () => {
    interests.delete(interest);
    onInterestsChanged();
  };
}

/** Hears every message while something else holds the channel open. */
export function onLiveMessage(listener: (message: ServerMessage) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

useForeground.subscribe((visible) => {
  // A phone freezes timers in the background, and may have cut the socket meanwhile.
  if (!visible && ![...interests].some(({ inBackground }) => inBackground)) disconnect();
  openOrClose();
});
useConnection.subscribe((now, before) =>
  isOnline(now) && !isOnline(before) ? restart() : openOrClose(),
);
// A fresh socket, so that nothing meant for one session can reach the next.
useSession.subscribe(({ token }, before) => token !== before.token && restart());
