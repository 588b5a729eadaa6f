import type { z } from 'zod';

export const carpoolEvents = [] as const satisfies readonly z.ZodObject[];
