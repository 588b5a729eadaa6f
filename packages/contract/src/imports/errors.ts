import type { ErrorTable } from '../error-table';

export const importsErrors = {} as const satisfies ErrorTable;
