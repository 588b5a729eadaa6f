import type { Notice } from '@carpool/contract/notifications/schemas';
import { DAY_MS } from '@carpool/rules/time';
import { expect, it } from 'vitest';
import { useTestServer } from '../../../test/server';
import { notify } from './service';

const server = useTestServer();
const rejected = (reason: string): Notice => ({
  kind: 'document_rejected',
  documentKind: 'licence',
  reason,
});
const tell = (to: string | string[], reason: string) =>
  server.platform.store.transact((tx) => notify(tx, to, rejected(reason)));

it('lists newest first, counts the unread and marks only my own as read', async () => {
  const [me, other] = [await server.user(), await server.user()];
  const socket = await server.live({ token: me.token });
  for (const reason of ['first', 'second']) await tell(me.id, reason);
  await tell([me.id, other.id], 'third');

  const page = await me.api.listNotifications({ query: { limit: 2 } });
  expect(page).toMatchObject({ unreadCount: 3, items: [rejected('third'), rejected('second')] });
  const rest = await me.api.listNotifications({ query: { cursor: page.nextCursor } });
  expect(rest.items).toEqual([(await socket.next('notification')).notification]);

  const ids = [page.items[0]!.id];
  expect(await other.api.markNotificationsRead({ body: { ids } })).toEqual({ unreadCount: 1 });
  expect(await me.api.markNotificationsRead({ body: { ids } })).toEqual({ unreadCount: 2 });
  expect(await socket.next('notifications_read')).toMatchObject({ unreadCount: 2 });
  expect(await me.api.markNotificationsRead()).toEqual({ unreadCount: 0 });
  expect(await other.api.countUnreadNotifications()).toEqual({ unreadCount: 1 });
});

it('says nothing of a change that was rolled back, and forgets after 180 days', async () => {
  const me = await server.user();
  const socket = await server.live({ token: me.token });
  const failing = server.platform.store.transact(async (tx) => {
    await notify(tx, me.id, rejected('undone'));
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  await tell(me.id, 'kept');
  expect((await socket.next('notification')).notification).toMatchObject({ reason: 'kept' });

  const kept = async (afterMs: number) => {
    server.clock.advance(afterMs);
    await server.runJobs();
    return (await server.db.selectFrom('notifications').select('id').execute()).length;
  };
  expect([await kept(180 * DAY_MS), await kept(1)]).toEqual([1, 0]);
});
