import { ApiError, type ErrorCode } from '@carpool/contract/errors';

/** For `catch`: after a lost reply, this refusal only means that the first try worked. */
export const alreadyDone =
  (code: ErrorCode) =>
  (error: unknown): null => {
    if (error instanceof ApiError && error.code === code) return null;
    throw error;
  };
