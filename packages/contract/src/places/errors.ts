import type { ErrorTable } from '../error-table';

export const placesErrors = {
  already_manager: [409, 'You already manage this station'],
  already_in_stock: [409, 'This service is available now'],
  claim_already_reviewed: [409, 'This request has already been answered'],
  place_closed: [409, 'This place is closed; reopen it first'],
  too_many_claims: [409, 'You already have 10 requests waiting'],
  too_many_stock_alerts: [409, 'You are already waiting for 50 services'],
  too_many_photos: [409, 'A place has at most 8 photos'],
} as const satisfies ErrorTable;
