import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { Problem } from './problems';
import type { Sheet } from './read-table';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
const MAX_PARTS = 1000;
/** The reader fills every cell of the rectangle that a sheet's values span. */
const MAX_CELLS = 10_000_000;
/** Excel's own limit on rows, twice: formatting often runs to the bottom of a sheet. */
const MAX_ROWS = 2 * 1_048_576;
/** Deflate expands at most a thousandfold, so the limit is overshot by 16 MB at worst. */
const BYTES_PER_STEP = 16 * 1024;

/** The XML parts of a workbook. Their real size is counted, whatever the archive declares. */
function unpack(archive: Buffer): Record<string, Buffer> {
  const parts: Record<string, Buffer> = {};
  let [bytes, count] = [0, 0];
  const unzip = new Unzip((part) => {
    if (++count > MAX_PARTS) throw new Problem('file_too_large');
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      if ((bytes += chunk.length) > MAX_UNPACKED_BYTES) throw new Problem('file_too_large');
      chunks.push(chunk);
      if (isLast) parts[part.name] = Buffer.concat(chunks);
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < archive.length; at += BYTES_PER_STEP) {
    unzip.push(archive.subarray(at, at + BYTES_PER_STEP), at + BYTES_PER_STEP >= archive.length);
  }
  return parts;
}

/** One stray value in a far corner would make the reader ask for more memory than there is. */
function refuseVastSheets(parts: Buffer[]): void {
  let [allRows, allCells] = [0, 0];
  for (const part of parts.filter((it) => it.includes('sheetData'))) {
    let [rows, filledRows, filledColumns] = [0, 0, 0];
    const addresses = /\sr\s*=\s*["']([A-Z]*)([^"']{0,20})(?=([^<>]{0,200}\/>)?)/g;
    for (const [, letters = '', digits, isEmpty] of part.toString('latin1').matchAll(addresses)) {
      if (!/^\d+$/.test(digits ?? '')) throw new Problem('unreadable_file');
      rows = Math.max(rows, Number(digits));
      if (isEmpty || !letters) continue;
      const column = [...letters].reduce((sum, it) => sum * 26 + it.charCodeAt(0) - 64, 0);
      filledRows = Math.max(filledRows, Number(digits));
      filledColumns = Math.max(filledColumns, column);
    }
    allRows += rows;
    allCells += filledRows * filledColumns;
  }
  if (allRows > MAX_ROWS || allCells > MAX_CELLS) throw new Problem('file_too_large');
}

export async function readXlsx(archive: Buffer): Promise<Sheet[]> {
  try {
    const parts = unpack(archive);
    if ('content.xml' in parts) throw new Problem('old_spreadsheet');
    refuseVastSheets(Object.values(parts));
    // Packed again, so that the reader sees exactly what was measured.
    const sheets = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 }).buffer));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((cells, i) =>
        cells.some((cell) => cell !== null)
          ? [{ row: i + 1, cells: cells.map((cell) => String(cell ?? '')) }]
          : [],
      ),
    }));
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('unreadable_file');
  }
}
