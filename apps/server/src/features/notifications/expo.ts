import { SECOND_MS } from '@carpool/rules/time';
import {
  Expo,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import { Pool } from 'undici';

type PushMessage = ExpoPushMessage & { to: string };

export interface PushService {
  /** A ticket for each message, in order; none for a message that should be tried again. */
  send(messages: PushMessage[]): Promise<(ExpoPushTicket | undefined)[]>;
  receipts(ticketIds: string[]): Promise<Record<string, ExpoPushReceipt>>;
  close(): Promise<void>;
}

const MAX_REPLY_BYTES = 1024 * 1024;

/** Expo's SDK has neither an address option nor a timeout, so its connection pool gives both. */
export function openPushService(
  baseUrl: string,
  accessToken: string | undefined,
  timeoutMs = 10 * SECOND_MS,
): PushService {
  const { origin } = new URL(baseUrl);
  const prefix = new URL(baseUrl).pathname.replace(/\/$/, '');
  const pool = new Pool(origin, {
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
    maxResponseSize: MAX_REPLY_BYTES,
  });
  const httpAgent = pool.compose(
    (dispatch) => (request, handler) =>
      dispatch({ ...request, origin, path: prefix + request.path }, handler),
  );
  const expo = new Expo({ accessToken, httpAgent });

  async function send(messages: PushMessage[]): ReturnType<PushService['send']> {
    try {
      return await expo.sendPushNotificationsAsync(messages);
    } catch (error) {
      const { code, details } = error as { code?: string; details?: Record<string, string[]> };
      if (code !== 'PUSH_TOO_MANY_EXPERIENCE_IDS' || !details) throw error;
      // One token from another Expo project fails the whole request. The error groups them.
      const tickets = new Map<PushMessage, ExpoPushTicket | undefined>();
      const groups = Object.values(details).map(async (tokens) => {
        const group = messages.filter(({ to }) => tokens.includes(to));
        const theirs = await expo.sendPushNotificationsAsync(group);
        group.forEach((message, i) => tickets.set(message, theirs[i]));
      });
      await Promise.allSettled(groups);
      return messages.map((message) => tickets.get(message));
    }
  }

  return {
    send,
    receipts: (ticketIds) => expo.getPushNotificationReceiptsAsync(ticketIds),
    close: () => pool.destroy(),
  };
}
