import type { ErrorTable } from '../error-table';

export const placesErrors = {} as const satisfies ErrorTable;
