import { isUtf8 } from 'node:buffer';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@carpool/contract/imports/schemas';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { recognise, type Headings } from './columns';
import { Problem } from './problems';
import { readCsv } from './read-csv';
import { readGeoJson } from './read-geojson';
import { readTable, type Layout } from './read-table';
import { readXlsx } from './read-xlsx';
import type { Source } from './source-row';

const ZIP = '504b0304';
/** An `.xls` file, or an `.xlsx` with a password. */
const OFFICE_CONTAINER = 'd0cf11e0';

/** A French spreadsheet saves CSV as Windows-1252 unless told otherwise. */
const decode = (bytes: Buffer): string =>
  legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');

const isJson = (text: string): boolean => /^\s*(\{|\[\s*[{\]])/.test(text);

/** A web page, a PDF, or something binary such as an image. */
const isNoTable = (text: string): boolean =>
  /^\s*(<|%PDF)/.test(text) || text.slice(0, 16).includes('\0');

function withinLimits<Field extends string>(source: Source<Field>): Source<Field> {
  if (source.rows.length === 0) throw new Problem('empty_file');
  if (source.rows.length > MAX_IMPORT_ROWS) throw new Problem('too_many_rows');
  return source;
}

export function readFeatures<Field extends string>(
  bytes: Buffer,
  headings: Headings<Field>,
): Source<Field> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new Problem('file_too_large');
  const text = decode(bytes);
  if (!isJson(text)) throw new Problem(text.trim() === '' ? 'empty_file' : 'not_geojson');
  return withinLimits(readGeoJson(text, headings));
}

/** A file is known by its content, since people rename them. */
export async function readRows<Field extends string>(
  bytes: Buffer,
  layout: Layout<Field>,
): Promise<Source<Field>> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new Problem('file_too_large');
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OFFICE_CONTAINER) throw new Problem('old_spreadsheet');
  if (signature === ZIP) return withinLimits(readTable(await readXlsx(bytes), layout));

  // DOS programs end a text file with Ctrl-Z.
  const text = decode(bytes.at(-1) === 0x1a ? bytes.subarray(0, -1) : bytes);
  if (isJson(text)) return withinLimits(readGeoJson(text, layout.headings));
  if (isNoTable(text)) throw new Problem('unreadable_file');
  const sheet = readCsv(text, (cells) => recognise(cells, layout.headings).positions.size);
  return withinLimits(readTable([sheet], layout));
}
