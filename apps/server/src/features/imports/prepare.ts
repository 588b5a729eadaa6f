import type { ImportKind } from '@carpool/contract/imports/endpoints';
import { IMPORT_ACTIONS, IMPORT_PROBLEMS } from '@carpool/contract/imports/schemas';
import type { ImportProblem, ImportReport } from '@carpool/contract/imports/schemas';
import { toPoint } from '@carpool/rules/geo';
import type { Tx } from '../../platform/store';
import { countActions, importFilePlaces, publicName } from '../places/service';
import { applyDrawnZones } from '../zones/service';
import { problemIn } from './problems';
import { readPlaces } from './read-places';
import { readZones } from './read-zones';

const MOST_SHOWN = { problems: 200, rows: 50, columns: 50 };

type ReportRow = ImportReport['rows'][number] & { kept?: boolean };
type Run<Result> = (tx: Tx, options: { dryRun: boolean }) => Promise<Result>;

interface Understood {
  problems: ImportProblem[];
  ignoredColumns: string[];
  run: Run<ReportRow[]>;
}

const READERS: Record<ImportKind, (bytes: Buffer) => Understood | Promise<Understood>> = {
  async places(bytes) {
    const { entries, ...reading } = await readPlaces(bytes);
    const places = entries.map(({ entry }) => entry);
    const run: Understood['run'] = async (tx, options) =>
      (await importFilePlaces(tx, places, options)).map(({ action, record, kept }, i) => {
        const { category, lat, lng } = record;
        return {
          row: entries[i]?.row ?? 0,
          action,
          kept,
          name: publicName(record),
          category,
          lat,
          lng,
        };
      });
    return { ...reading, run };
  },
  zones(bytes) {
    const { entries, ...reading } = readZones(bytes);
    const zones = entries.map(({ entry }) => entry);
    const run: Understood['run'] = async (tx, options) => {
      const actions = await applyDrawnZones(tx, zones, options);
      return entries.map(({ row, entry: { name, limitKmh, geometry } }, i) => {
        const [start = [0, 0]] =
          geometry.type === 'Polygon' ? geometry.coordinates.flat() : geometry.coordinates;
        return { row, action: actions[i] ?? 'unchanged', name, limitKmh, ...toPoint(start) };
      });
    };
    return { ...reading, run };
  },
};

export interface PreparedImport {
  problems: ImportProblem[];
  /** Writes nothing if the file has a problem, but still reports on its sound rows. */
  run: Run<ImportReport>;
}

/** Reads and checks a whole file. That takes time, so it happens before any transaction. */
export async function prepareImport(kind: ImportKind, bytes: Buffer): Promise<PreparedImport> {
  let understood: Understood;
  try {
    understood = await READERS[kind](bytes);
  } catch (error) {
    understood = {
      problems: [problemIn(error)],
      ignoredColumns: [],
      run: () => Promise.resolve([]),
    };
  }
  const { problems, ignoredColumns } = understood;
  const hasProblems = problems.length > 0;
  return {
    problems,
    async run(tx, { dryRun }) {
      const rows = await understood.run(tx, { dryRun: dryRun || hasProblems });
      return {
        counts: countActions(rows),
        kept: rows.filter(({ kept }) => kept).length,
        problemCount: problems.length,
        problems: problems.slice(0, MOST_SHOWN.problems),
        ignoredColumns: [...new Set(ignoredColumns)].slice(0, MOST_SHOWN.columns),
        rows: IMPORT_ACTIONS.flatMap((it) => rows.filter(({ action }) => action === it)).slice(
          0,
          MOST_SHOWN.rows,
        ),
      };
    },
  };
}

/** `Row 4, Latitude: Expected degrees, such as 6.3654 or 6,3654 ("six")` */
export function describeProblem({ code, row, column, value }: ImportProblem): string {
  const where = [row && `Row ${row}`, column].filter(Boolean).join(', ');
  const found = value
    ? ` (${code === 'duplicate_row' ? `row ${value}` : JSON.stringify(value)})`
    : '';
  return `${where && `${where}: `}${IMPORT_PROBLEMS[code]}${found}`;
}
