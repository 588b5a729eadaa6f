import type { ErrorTable } from '../error-table';

export const accountsErrors = {
  wrong_code: [400, 'The code is wrong'],
  code_expired: [400, 'The code has expired or was already used; ask for a new one'],
  account_suspended: [403, 'This account is suspended'],
  not_on_whatsapp: [422, 'This number cannot receive WhatsApp messages'],
  too_many_attempts: [429, 'Too many wrong codes; ask for a new one later'],
  resend_too_soon: [429, 'Wait before asking for another code'],
  code_not_sent: [503, 'Could not send code, try again'],
} as const satisfies ErrorTable;
