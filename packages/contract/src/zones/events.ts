import type { z } from 'zod';

export const zonesEvents = [] as const satisfies readonly z.ZodObject[];
