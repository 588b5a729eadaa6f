import { ApiError, type ErrorCode } from '@carpool/contract/errors';

/** Turns a rule's verdict into a refusal. */
export function refuse(problem: ErrorCode | null): void {
  if (problem) throw new ApiError(problem);
}

export const notFound = (): ApiError => new ApiError('not_found');
