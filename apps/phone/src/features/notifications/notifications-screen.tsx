import type { Notification } from '@carpool/contract/notifications/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useOnline } from '../../api/online';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { toast } from '../../ui/toast';
import { useServerNow } from '../../ui/use-server-now';
import { SignedInOnly } from '../sign-in/parts';
import { NotificationCard } from './notification-card';
import { markRead, useNotifications } from './queries';
import { useT } from './words';

/** Showing a notification reads it. It keeps its "new" mark until the screen is left. */
function useNewIds(shown: Notification[]): Set<string> {
  const [newIds, setNewIds] = useState(new Set<string>());
  const focused = useIsFocused();
  const online = useOnline();
  const unread = shown.flatMap(({ id, readAt }) => (readAt ? [] : [id])).join(' ');
  useEffect(() => {
    if (!unread || !focused || !online) return;
    const ids = unread.split(' ');
    setNewIds((earlier) => new Set([...earlier, ...ids]));
    markRead(ids);
  }, [unread, focused, online]);
  return newIds;
}

function NotificationList(): ReactNode {
  const t = useT();
  const nowMs = useServerNow();
  const query = useNotifications();
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  const newIds = useNewIds(items);
  const showOlder = (): void => void query.fetchNextPage({ throwOnError: true }).catch(toast.error);
  return (
    <Loaded
      query={query}
      empty={() => !items.length && { icon: 'bell', title: t('emptyTitle'), body: t('emptyBody') }}
    >
      {() => (
        <>
          {items.map((item) => (
            <NotificationCard
              key={item.id}
              notification={item}
              isNew={!item.readAt || newIds.has(item.id)}
              nowMs={nowMs}
            />
          ))}
          {query.hasNextPage && (
            <Button
              variant="link"
              label={t('older')}
              busy={query.isFetchingNextPage}
              onPress={showOlder}
            />
          )}
        </>
      )}
    </Loaded>
  );
}

export function NotificationsScreen(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('title')}>
      <SignedInOnly icon="bell" title={t('guestTitle')} body={t('guestBody')}>
        <NotificationList />
      </SignedInOnly>
    </Screen>
  );
}
