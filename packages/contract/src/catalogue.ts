import { z } from 'zod';
import { text } from './shapes';

/** What a phone keeps its own copy of. */
export const COLLECTIONS = ['places', 'localities', 'zones'] as const;
export type Collection = (typeof COLLECTIONS)[number];

export const revision = z.number().int();

/** No cursor asks for everything. */
export const syncQuery = z.object({ cursor: text(200).optional() });

const deletion = z.object({ id: z.string(), revision });

export interface SyncPage<T> {
  /** Drop the copy before applying this page: the cursor was missing, or from before a restore. */
  reset: boolean;
  /** Added or changed. */
  items: T[];
  deleted: z.infer<typeof deletion>[];
  /** Keep it with the copy, and send it next time. */
  cursor: string;
  /** Ask again at once. */
  more: boolean;
}

export const syncPage = <T>(item: z.ZodType<T>): z.ZodType<SyncPage<T>> =>
  z.object({
    reset: z.boolean(),
    items: z.array(item),
    deleted: z.array(deletion),
    cursor: z.string(),
    more: z.boolean(),
  });

/** On the `catalogue` topic: a sync of that collection would bring something. */
export const catalogueChanged = z.object({
  type: z.literal('catalogue_changed'),
  collection: z.enum(COLLECTIONS),
  /** Only a status changed, which matters while a list of places is on screen and can wait otherwise. */
  stockOnly: z.literal(true).optional(),
});
