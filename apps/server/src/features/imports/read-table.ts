import { recognise, refuseTwins, type Columns, type Headings } from './columns';
import { Problem } from './problems';
import type { Source, SourceRow } from './source-row';

export interface Sheet {
  name?: string;
  /** With the numbers that a spreadsheet shows. */
  rows: { row: number; cells: string[] }[];
}

export interface Layout<Field extends string> {
  headings: Headings<Field>;
  /** The heading of a required column that is not among these fields. */
  missing(fields: Map<Field, number>): string | undefined;
}

/** Titles and notes may stand above the header. */
export const HEADER_WITHIN_ROWS = 40;
/** With no more recognised headings than this, a further sheet is taken for notes and passed over. */
const CHANCE_HEADINGS = 2;

const isBlank = (cells: string[]): boolean => cells.every((cell) => cell.trim() === '');

interface Header<Field extends string> extends Columns<Field> {
  row: number;
  cells: string[];
}

function headerOf<Field extends string>(
  { rows }: Sheet,
  known: Headings<Field>,
): Header<Field> | undefined {
  return rows
    .slice(0, HEADER_WITHIN_ROWS)
    .map((row) => ({ ...row, ...recognise(row.cells, known) }))
    .sort((a, b) => b.positions.size - a.positions.size)[0];
}

function rowsUnder<Field extends string>(
  header: Header<Field>,
  sheet: Sheet,
  prefix: string,
): SourceRow<Field>[] {
  const pick = (cells: string[], before = ''): SourceRow<Field>['cells'] => {
    const picked: SourceRow<Field>['cells'] = {};
    for (const [field, position] of header.positions)
      picked[field] = before + (cells[position] ?? '');
    return picked;
  };
  const headings = pick(header.cells, prefix);
  const repeatsHeader = (cells: string[]): boolean =>
    [...header.positions.values()].every((i) => cells[i] === header.cells[i]);
  return sheet.rows
    .filter(({ row, cells }) => row > header.row && !isBlank(cells) && !repeatsHeader(cells))
    .map(({ row, cells }) => {
      const value = cells.slice(header.cells.length).find((cell) => cell.trim() !== '');
      const problem = value ? new Problem('extra_cells', { row, value }).detail : undefined;
      return { row, cells: pick(cells), headings, problem };
    });
}

/** The rows of every sheet that has a header. */
export function readTable<Field extends string>(
  sheets: Sheet[],
  layout: Layout<Field>,
): Source<Field> {
  if (sheets.every(({ rows }) => rows.every(({ cells }) => isBlank(cells)))) {
    throw new Problem('empty_file');
  }
  const found = sheets
    .flatMap((sheet) => {
      const header = headerOf(sheet, layout.headings);
      return header ? [{ sheet, header }] : [];
    })
    .sort((a, b) => b.header.positions.size - a.header.positions.size);
  const tables = found.filter(
    ({ header }, i) => i === 0 || header.positions.size > CHANCE_HEADINGS,
  );

  const rows = tables.flatMap(({ sheet, header }) => {
    const prefix = tables.length > 1 ? `${sheet.name} › ` : '';
    const column = layout.missing(header.positions);
    if (column) throw new Problem('missing_column', { column: prefix + column });
    refuseTwins(header.cells, header, header.row);
    return rowsUnder(header, sheet, prefix);
  });
  const passedOver = found
    .filter((it) => !tables.includes(it))
    .map(({ sheet }) => `${sheet.name} ›`);
  return {
    rows,
    ignoredColumns: [...tables.flatMap(({ header }) => header.ignored), ...passedOver],
  };
}
