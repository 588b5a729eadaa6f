import type { ErrorTable } from '../error-table';

export const driversErrors = {
  too_many_vehicles: [409, 'You have as many vehicles as an account may hold'],
  vehicle_in_use: [409, 'An upcoming trip needs this vehicle and its seats'],
  document_changed: [409, 'The document was reviewed or erased in the meantime'],
  too_many_pixels: [422, 'The image has too many pixels'],
} as const satisfies ErrorTable;
