import type { ErrorTable } from '../error-table';

export const officeErrors = {} as const satisfies ErrorTable;
