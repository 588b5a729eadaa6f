import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { ImportKind } from '@carpool/contract/imports/endpoints';
import { MAX_IMPORT_BYTES, type ImportReport } from '@carpool/contract/imports/schemas';
import { OperatorError } from '../../platform/operator-error';
import type { Platform } from '../../platform/platform';
import { describeProblem, prepareImport, type PreparedImport } from './prepare';

interface ImportOptions {
  kind: ImportKind;
  files: string[];
  preview?: boolean;
  say?: (line: string) => void;
}

const MOST_PROBLEMS_PRINTED = 50;

/** One byte past the limit is enough to refuse a file, however large it is. */
const readStart = (file: string): Promise<Buffer> =>
  buffer(createReadStream(file, { end: MAX_IMPORT_BYTES })).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${file}: ${error.message}`);
  });

function summary(file: string, report: ImportReport, preview: boolean): string[] {
  const { counts, kept, ignoredColumns } = report;
  const rows = report.rows.map(
    ({ row, action, name, lat, lng, category, limitKmh }) =>
      `  Row ${row}: ${action}, ${JSON.stringify(name)}, ${category ?? `${limitKmh} km/h`}, ${lat}, ${lng}`,
  );
  return [
    `${file}: ${counts.added} added, ${counts.updated} updated, ${counts.unchanged} unchanged`,
    ...(kept ? [`  Rows that gave way to a closure or a person's later edit: ${kept}`] : []),
    ...(ignoredColumns.length > 0 ? [`  Not read: ${JSON.stringify(ignoredColumns)}`] : []),
    ...(preview ? rows : []),
  ];
}

/** `carpool import places|zones`. Every row of every file is imported, or none. */
export async function importFiles(
  { store }: Pick<Platform, 'store'>,
  { kind, files, preview = false, say = console.log }: ImportOptions,
): Promise<void> {
  const prepared: (PreparedImport & { file: string })[] = [];
  for (const file of files) {
    say(`Reading ${file}…`);
    prepared.push({ file, ...(await prepareImport(kind, await readStart(file))) });
  }

  const problems = prepared.flatMap(({ file, problems }) => problems.map((it) => ({ file, it })));
  if (problems.length > 0) {
    const lines = problems
      .slice(0, MOST_PROBLEMS_PRINTED)
      .map(({ file, it }) => `${file}: ${describeProblem(it)}`);
    throw new OperatorError(
      [...lines, `Nothing was imported. Problems: ${problems.length}.`].join('\n'),
    );
  }

  const lines = await store.transact(async (tx) => {
    const all: string[] = [];
    for (const { file, run } of prepared) {
      all.push(...summary(file, await run(tx, { dryRun: preview }), preview));
    }
    return all;
  });
  say([...lines, ...(preview ? ['This was a preview: nothing was changed.'] : [])].join('\n'));
}
