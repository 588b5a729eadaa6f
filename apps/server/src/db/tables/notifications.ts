import type { Notice } from '@carpool/contract/notifications/schemas';
import type { Language } from '@carpool/rules/language';
import type { Generated } from 'kysely';

export interface NotificationsTables {
  notifications: {
    id: Generated<string>;
    position: Generated<number>;
    userId: string;
    notice: Notice;
    createdAt: string;
    readAt: string | null;
  };
  pushDevices: { token: string; sessionId: string; language: Language };
  pushOutbox: {
    id: Generated<string>;
    notificationId: string;
    token: string;
    attempts: Generated<number>;
    /** Null until Expo has taken the message; from then on the row waits for its receipt. */
    ticketId: string | null;
    dueAt: string;
    expiresAt: string;
  };
}
