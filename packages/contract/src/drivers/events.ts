import type { z } from 'zod';

export const driversEvents = [] as const satisfies readonly z.ZodObject[];
