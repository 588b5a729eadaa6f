import type { z } from 'zod';

export const notificationsEvents = [] as const satisfies readonly z.ZodObject[];
