/** Each error code with its HTTP status and the English message for programs that call the API. */
export type ErrorTable = Record<string, readonly [status: number, message: string]>;

export const commonErrors = {
  invalid_input: [400, 'The request is not valid'],
  unauthenticated: [401, 'Sign in first'],
  forbidden: [403, 'You may not do this'],
  not_found: [404, 'Not found'],
  too_large: [413, 'The request is too large'],
  outside_countries: [422, 'The point must lie in Benin or Togo'],
  invalid_image: [422, 'The file is not a JPEG, PNG or WebP image'],
  rate_limited: [429, 'Too many requests, try again later'],
  internal: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The service is unavailable, try again'],
  storage_full: [507, 'The server has no disk space left'],
} as const satisfies ErrorTable;
