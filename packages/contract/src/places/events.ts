import type { z } from 'zod';

export const placesEvents = [] as const satisfies readonly z.ZodObject[];
