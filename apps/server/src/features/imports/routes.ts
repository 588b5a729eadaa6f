import { ApiError } from '@carpool/contract/errors';
import type { importsEndpoints } from '@carpool/contract/imports/endpoints';
import type { Feature } from '../../http/feature';
import { RawReply } from '../../http/handlers';
import type { Platform } from '../../platform/platform';
import { exportPlaces } from './export-places';
import { describeProblem, prepareImport } from './prepare';

const PROBLEMS_IN_A_REFUSAL = 3;

export function importsFeature({
  store,
}: Pick<Platform, 'store'>): Feature<typeof importsEndpoints> {
  return {
    handlers: {
      async previewImport({ params, file }) {
        const { run } = await prepareImport(params.kind, file.bytes);
        return store.transact((tx) => run(tx, { dryRun: true }));
      },
      async importFile({ params, file }) {
        const { problems, run } = await prepareImport(params.kind, file.bytes);
        if (problems.length > 0) {
          const first = problems.slice(0, PROBLEMS_IN_A_REFUSAL).map(describeProblem).join('. ');
          throw new ApiError('import_refused', { message: `Nothing was imported. ${first}` });
        }
        return store.transact((tx) => run(tx, { dryRun: false }));
      },
      exportPlaces: async ({ query }) =>
        new RawReply(await exportPlaces(store.db, query.language), {
          'content-type': 'text/csv; charset=utf-8',
          'content-disposition': 'attachment; filename="places.csv"',
        }),
    },
  };
}
