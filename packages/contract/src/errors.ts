import { accountsErrors } from './accounts/errors';
import { placesErrors } from './places/errors';
import { driversErrors } from './drivers/errors';
import { carpoolErrors } from './carpool/errors';
import { officeErrors } from './office/errors';
import { importsErrors } from './imports/errors';
import { commonErrors } from './error-table';

export const errors = {
  ...commonErrors,
  ...accountsErrors,
  ...placesErrors,
  ...driversErrors,
  ...carpoolErrors,
  ...officeErrors,
  ...importsErrors,
};

export type ErrorCode = keyof typeof errors;

export interface ErrorDetail {
  message?: string;
  /** Seconds until the same request may succeed. */
  retryAfterS?: number;
}

export interface ErrorBody {
  error: ErrorDetail & { code: ErrorCode; message: string };
}

/** A refusal. The server throws it, and the client throws it again on the other side. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterS: number | undefined;

  constructor(code: ErrorCode, { message, retryAfterS }: ErrorDetail = {}) {
    // An installed phone may meet a code that was added after it was built.
    const [status, standard] = errors[code in errors ? code : 'internal'];
    super(message ?? standard);
    this.code = code;
    this.status = status;
    this.retryAfterS = retryAfterS;
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message, retryAfterS: this.retryAfterS } };
  }
}

/** No reply came: the device is offline, or the request timed out. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}
