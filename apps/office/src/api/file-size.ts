import { ApiError } from '@carpool/contract/errors';

/** A server that cuts an oversized upload short looks like a lost connection, so check first. */
export function withinSize(file: File, maxBytes: number): File {
  if (file.size > maxBytes) throw new ApiError('too_large');
  return file;
}
