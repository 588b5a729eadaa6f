import { z } from 'zod';

/**
 * A backup is a gzipped tar of `manifest.json`, `tables/NAME.jsonl` with one row to a line, and
 * `files/`. Rows are JSON, so either engine reads what the other wrote.
 */
export const manifest = z.object({
  format: z.literal(1),
  version: z.string(),
  createdAt: z.string(),
  /** The schema that the rows fit. A restore builds that one, loads, and then migrates. */
  migrations: z.array(z.string()),
  rowCounts: z.record(z.string(), z.number()),
  sequences: z.array(z.object({ name: z.string(), value: z.number() })),
});
export type Manifest = z.infer<typeof manifest>;

export const MANIFEST_FILE = 'manifest.json';
export const tableFile = (name: string): string => `tables/${name}.jsonl`;
export const ROWS_PER_BATCH = 500;

export const totalRows = ({ rowCounts }: Manifest): number =>
  Object.values(rowCounts).reduce((sum, count) => sum + count, 0);
