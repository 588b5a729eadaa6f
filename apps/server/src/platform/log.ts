import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Errors from libraries quote the values that caused them: numbers, codes, positions, tokens. */
const scrub = (text: string): string =>
  text.replace(/\?\S+|Bearer \S+|\w+PushToken\[.*?\]|-?\d+\.\d{3,}|\+?\d{6,}/g, '[hidden]');

/** Keeps what locates a fault. A database error's `detail` and `where` hold whole rows. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: scrub(String(error)) };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  return {
    type: error.name,
    code,
    constraint,
    stack: scrub(error.stack ?? error.message),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** JSON lines. Callers log ids and route patterns, never a URL, a body or a header. */
export function createLog(level: string, destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: describeError } }, destination);
}
