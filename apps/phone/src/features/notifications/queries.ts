import type { Notification } from '@carpool/contract/notifications/schemas';
import type { List } from '@carpool/contract/shapes';
import { toIso } from '@carpool/rules/time';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { api } from '../../api/client';
import { keptOffline } from '../../api/kept-offline';
import { queryClient } from '../../api/query-client';
import { useUser } from '../../api/session';
import { currentLanguage } from '../../i18n/language';
import { pushToken } from '../../platform/push';
import { t } from './words';

type Pages = InfiniteData<List<Notification>>;

const ALL = ['notifications'];
const LIST = [...ALL, 'list'];
const UNREAD = [...ALL, 'unread'];
const PAGE_SIZE = 20;

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: UNREAD,
    queryFn: ({ signal }) => api.countUnreadNotifications({ signal }),
    enabled: !!useUser(),
    ...keptOffline,
  });
  return data?.unreadCount ?? 0;
}

export function useNotifications(): UseInfiniteQueryResult<Pages> {
  return useInfiniteQuery({
    queryKey: LIST,
    queryFn: ({ pageParam, signal }): Promise<List<Notification>> =>
      api.listNotifications({
        query: { cursor: pageParam ?? undefined, limit: PAGE_SIZE },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    ...keptOffline,
  });
}

export const refetchNotifications = (): void =>
  void queryClient.invalidateQueries({ queryKey: ALL });

/** Some were read, here or on another device. The list catches up when it is next opened. */
export function applyRead(unread: { unreadCount: number }): void {
  queryClient.setQueryData(UNREAD, { unreadCount: unread.unreadCount });
  void queryClient.invalidateQueries({ queryKey: LIST, refetchType: 'none' });
}

/** If this fails they stay unread, and are marked the next time they are seen. */
export function markRead(ids: string[]): void {
  const read = (item: Notification): Notification =>
    ids.includes(item.id) ? { ...item, readAt: toIso(Date.now()) } : item;
  api.markNotificationsRead({ body: { ids } }).then(
    (unread) => {
      queryClient.setQueryData<Pages>(
        LIST,
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page) => ({ ...page, items: page.items.map(read) })),
          },
      );
      applyRead(unread);
    },
    () => undefined,
  );
}

/** The list is the source of truth, so a failure here only waits for the next launch. */
export async function registerForPush({ ask }: { ask: boolean }): Promise<void> {
  try {
    const token = await pushToken({ ask, channelName: t('channel') });
    if (token) await api.registerPushToken({ body: { token, language: currentLanguage() } });
  } catch (error) {
    console.warn('Could not register for push', error);
  }
}

/** Asks for the permission. Call it when the user has just done something that awaits an answer. */
export const offerPush = (): void => void registerForPush({ ask: true });
