import { z } from 'zod';

export const driversEvents = [
  /** To the owner, when one of their documents was sent or reviewed. */
  z.object({ type: z.literal('documents_changed') }),
] as const satisfies readonly z.ZodObject[];
