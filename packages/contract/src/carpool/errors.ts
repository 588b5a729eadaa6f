import type { ErrorTable } from '../error-table';

export const carpoolErrors = {} as const satisfies ErrorTable;
