import type { ImportProblem } from '@carpool/contract/imports/schemas';

/** A table's row or a GeoJSON feature, with its recognised fields as text. */
export interface SourceRow<Field extends string> {
  row: number;
  cells: Partial<Record<Field, string>>;
  /** Each field's heading in the file, for messages. */
  headings: Partial<Record<Field, string>>;
  /** Features only. Not yet checked. */
  geometry?: unknown;
  /** Set when the row's shape is wrong, so that its cells cannot be trusted. */
  problem?: ImportProblem;
}

export interface Source<Field extends string> {
  rows: SourceRow<Field>[];
  ignoredColumns: string[];
}

/** What a file holds once its rows have been understood. */
export interface Reading<Entry> {
  entries: { row: number; entry: Entry }[];
  problems: ImportProblem[];
  ignoredColumns: string[];
}

/**
 * Adds an entry unless the file already has it. A plain repeat is dropped, and one that says
 * something else is a problem, since either could be the truth.
 */
export function onceEach<Entry>(
  reading: Reading<Entry>,
  keyOf: (entry: Entry) => string,
): (row: number, entry: Entry) => void {
  const seen = new Map<string, { row: number; entry: Entry }>();
  return (row, entry) => {
    const key = keyOf(entry);
    const earlier = seen.get(key);
    if (!earlier) {
      seen.set(key, { row, entry });
      reading.entries.push({ row, entry });
    } else if (JSON.stringify(earlier.entry) !== JSON.stringify(entry)) {
      reading.problems.push({ code: 'duplicate_row', row, value: String(earlier.row) });
    }
  };
}
