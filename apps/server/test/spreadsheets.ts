import { strToU8, zipSync } from 'fflate';

type Cell = string | number | null;

const NAMESPACE = 'http://schemas.openxmlformats.org';

function cellXml(value: Cell, address: string): string {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  const text = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

const rowsXml = (rows: Cell[][]): string =>
  rows
    .map((cells, r) => {
      const xml = cells.map((cell, c) => cellXml(cell, String.fromCharCode(65 + c) + (r + 1)));
      return `<row r="${r + 1}">${xml.join('')}</row>`;
    })
    .join('');

/** A workbook from each sheet's cells, or from the raw XML of its rows. */
export function xlsx(sheets: Record<string, Cell[][] | string>): Buffer {
  const each = (xml: (n: number, name: string) => string): string =>
    Object.keys(sheets)
      .map((name, i) => xml(i + 1, name))
      .join('');
  const relations = `${NAMESPACE}/officeDocument/2006/relationships`;
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns="${NAMESPACE}/spreadsheetml/2006/main" xmlns:r="${relations}"><sheets>${each(
      (n, name) => `<sheet name="${name}" sheetId="${n}" r:id="rId${n}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${NAMESPACE}/package/2006/relationships">${each(
      (n) =>
        `<Relationship Id="rId${n}" Type="${relations}/worksheet" Target="worksheets/sheet${n}.xml"/>`,
    )}</Relationships>`,
  };
  Object.values(sheets).forEach((rows, i) => {
    const data = typeof rows === 'string' ? rows : rowsXml(rows);
    parts[`xl/worksheets/sheet${i + 1}.xml`] =
      `<worksheet xmlns="${NAMESPACE}/spreadsheetml/2006/main"><sheetData>${data}</sheetData></worksheet>`;
  });
  const files = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)] as const);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}
