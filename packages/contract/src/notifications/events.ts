import { z } from 'zod';
import { notification, unread } from './schemas';

export const notificationsEvents = [
  z.object({ type: z.literal('notification'), notification }),
  /** Some were read, perhaps on another of the user's devices. */
  z.object({ type: z.literal('notifications_read'), ...unread.shape }),
] as const satisfies readonly z.ZodObject[];
