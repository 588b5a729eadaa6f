import { join } from 'node:path';

/** Whether real map data and traces are at hand. Tests that need them are skipped otherwise. */
export const hasRealData = Boolean(process.env.REAL_DATA_DIR);

export const realData = (path: string): string => join(process.env.REAL_DATA_DIR ?? '', path);
