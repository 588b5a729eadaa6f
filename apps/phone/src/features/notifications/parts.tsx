import { notification as notificationSchema } from '@carpool/contract/notifications/schemas';
import { wordNotice } from '@carpool/contract/notifications/wording';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveAccount, useLiveEvent } from '../../api/live';
import { onSignOut, useSession } from '../../api/session';
import { useLanguage } from '../../i18n/language';
import { forgetPushes, onPushTapped } from '../../platform/push';
import { IconButton } from '../../ui/button';
import { navigationRef, useNavigation, whenNavigable } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { makeStyles, PaintContext, shape } from '../../ui/theme';
import { toast } from '../../ui/toast';
import {
  applyRead,
  markRead,
  refetchNotifications,
  registerForPush,
  useUnreadCount,
} from './queries';
import { openSubject } from './subject';
import { useT } from './words';

function openPush(data: unknown): void {
  const notification = notificationSchema.safeParse(data).data;
  if (!notification) return navigationRef.navigate('Notifications');
  markRead([notification.id]);
  openSubject(notification);
}

/** Mounted at the root: keeps the count current, announces news, and looks after push. */
export function NotificationsLive(): ReactNode {
  const language = useLanguage();
  const token = useSession((session) => session.token);
  useLiveAccount(refetchNotifications);
  useLiveEvent('notifications_read', applyRead);
  useLiveEvent('notification', ({ notification }) => {
    refetchNotifications();
    if (navigationRef.getCurrentRoute()?.name !== 'Notifications')
      toast.news(wordNotice(notification, language).title);
  });
  // The server words a push in the language that was last registered for the session.
  useEffect(() => {
    if (token) void registerForPush({ ask: false });
  }, [token, language]);
  useEffect(() => onSignOut(() => void forgetPushes().catch(() => undefined)), []);
  useEffect(() => onPushTapped((data) => whenNavigable(() => openPush(data))), []);
  return null;
}

export function NotificationsBell(): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="bell"
        label={count ? t('bell', { count }) : t('title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <PaintContext value="sun">
            <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.digits}>
              {count > 9 ? '9+' : count}
            </Text>
          </PaintContext>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderWidth: shape.outline,
    borderColor: colors.onPaint,
    borderRadius: shape.plateCorner,
    backgroundColor: colors.sun,
    pointerEvents: 'none',
  },
  digits: { fontSize: 12, lineHeight: 16 },
}));
