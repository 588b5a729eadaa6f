import { MAX_IMPORT_ROWS } from '@carpool/contract/imports/schemas';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { Problem } from './problems';
import { HEADER_WITHIN_ROWS, type Sheet } from './read-table';

const DELIMITERS = [';', ',', '\t', '|'];
const MAX_ROW_BYTES = 64 * 1024;
/** A spreadsheet saves rows of bare separators as far as its formatting goes. */
const MAX_RECORDS = 2 * MAX_IMPORT_ROWS;

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  max_record_size: MAX_ROW_BYTES,
  ltrim: true,
};

/**
 * The separator is the one under which a header appears. Counting characters would be misled by
 * decimal commas and by lists of services.
 */
export function readCsv(text: string, headerScore: (cells: string[]) => number): Sheet {
  const lines = text.slice(0, MAX_ROW_BYTES).split(/\r\n?|\n/, HEADER_WITHIN_ROWS);
  const scores = DELIMITERS.map((it) =>
    Math.max(...lines.map((line) => headerScore(line.split(it)))),
  );
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))];
  // Bare separators are not counted by the parser's own limit on the size of a row.
  if (text.includes(`${delimiter}`.repeat(MAX_ROW_BYTES / 2))) throw new Problem('unreadable_file');

  const rows: Sheet['rows'] = [];
  try {
    parse(text, {
      ...LENIENT,
      delimiter,
      on_record(cells: string[], { records, empty_lines: emptyLines }) {
        const row = records + emptyLines;
        // An opening quotation mark that was never closed has swallowed the following rows.
        if (cells.some((cell) => /^"[^"]*[\r\n]/.test(cell)))
          throw new Problem('broken_csv', { row });
        if (rows.push({ row, cells }) > MAX_RECORDS) throw new Problem('too_many_rows');
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Problem('broken_csv', { row: Number(error.records) + Number(error.empty_lines) + 1 });
  }
  return { rows };
}
