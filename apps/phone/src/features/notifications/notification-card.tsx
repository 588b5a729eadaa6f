import type { Notification } from '@carpool/contract/notifications/schemas';
import { wordNotice } from '@carpool/contract/notifications/wording';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { Badge } from '../../ui/badge';
import { PressableBoard } from '../../ui/board';
import { IconSquare, type IconSource } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import type { Paint } from '../../ui/theme';
import { openSubject } from './subject';
import { useT } from './words';

interface Look {
  name: IconSource;
  paint: Paint;
}

const REFUSED: Look = { name: 'close', paint: 'wall' };
const CHANGED: Look = { name: 'edit', paint: 'sun' };
const MANAGER: Look = { name: 'shop', paint: 'lagoon' };

const LOOKS: Partial<Record<Notification['kind'], Look>> = {
  booking_requested: { name: 'seat', paint: 'sun' },
  booking_accepted: { name: 'check', paint: 'lagoon' },
  booking_declined: REFUSED,
  booking_full: REFUSED,
  booking_cancelled: REFUSED,
  booking_expired: { name: 'clock', paint: 'wall' },
  trip_cancelled: { name: 'ban', paint: 'alarm' },
  trip_withdrawn: { name: 'ban', paint: 'alarm' },
  trip_changed: CHANGED,
  trip_updated: CHANGED,
  trip_alert: { name: 'car', paint: 'lagoon' },
  trip_reminder: { name: 'clock', paint: 'sun' },
  rate_trip: { name: 'star', paint: 'sun' },
  document_approved: { name: 'idCard', paint: 'lagoon' },
  document_rejected: { name: 'idCard', paint: 'alarm' },
  document_revoked: { name: 'idCard', paint: 'alarm' },
  back_in_stock: { name: 'fuel', paint: 'lagoon' },
  claim_approved: MANAGER,
  manager_linked: MANAGER,
  claim_rejected: REFUSED,
};

interface CardProps {
  notification: Notification;
  isNew: boolean;
  nowMs: number;
}

export function NotificationCard({ notification, isNew, nowMs }: CardProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const { title, body } = wordNotice(notification, useLanguage());
  return (
    <PressableBoard label={null} onPress={() => openSubject(notification)}>
      <Stack row align="flex-start">
        <IconSquare name="bell" {...LOOKS[notification.kind]} />
        <Stack grow gap="xs">
          <Text variant="title">{title}</Text>
          <Text variant="caption">{body}</Text>
          <Stack row wrap gap="sm">
            {isNew && <Badge tone="notice" label={t('new')} />}
            <Text variant="caption" color="textMuted">
              {format.age(notification.createdAt, nowMs)}
            </Text>
          </Stack>
        </Stack>
      </Stack>
    </PressableBoard>
  );
}
