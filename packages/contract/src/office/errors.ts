import type { ErrorTable } from '../error-table';

export const officeErrors = {
  own_account: [409, 'You cannot suspend your own account'],
} as const satisfies ErrorTable;
