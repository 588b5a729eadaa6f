import type { ErrorTable } from '../error-table';

export const driversErrors = {} as const satisfies ErrorTable;
