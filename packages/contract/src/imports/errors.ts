import type { ErrorTable } from '../error-table';

export const importsErrors = {
  import_refused: [422, 'The file has problems, so nothing was imported; preview it to see them'],
} as const satisfies ErrorTable;
