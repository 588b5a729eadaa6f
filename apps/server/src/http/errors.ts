import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { ApiError } from '@carpool/contract/errors';
import type { FastifyReply } from 'fastify';

/** A foreign key failed: what the request refers to was deleted while it ran. */
const ROW_GONE = '23503';
const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
/** Socket errors, and SQLSTATEs for a lost connection, too many of them, or a shutdown. */
const DATABASE_AWAY = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|53300|57P0.)$/;
/** `pg` gives these no code. */
const CONNECTION_LOST = /^Connection terminated|not queryable|timeout exceeded when trying/;

/** What the client is told about a failure. Only `internal` means a fault in our code. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const {
    code = '',
    message = '',
    statusCode = 500,
  } = error as Error & {
    code?: string;
    statusCode?: number;
  };
  if (statusCode === 413) return new ApiError('too_large');
  if (statusCode === 403 || statusCode === 404) return new ApiError('not_found');
  if (statusCode >= 400 && statusCode < 500) return new ApiError('invalid_input', { message });
  if (code === ROW_GONE) return new ApiError('not_found');
  if (DISK_FULL.test(code)) return new ApiError('storage_full');
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message)) return new ApiError('unavailable');
  return new ApiError('internal');
}

export function sendError(reply: FastifyReply, error: ApiError): FastifyReply {
  if (error.retryAfterS !== undefined) reply.header('retry-after', error.retryAfterS);
  if (error.status === 401) reply.header('www-authenticate', 'Bearer');
  return reply
    .code(error.status)
    .header('cache-control', 'no-store')
    .type('application/json; charset=utf-8')
    .send(error.toBody());
}

/** Answers a request that Node could not parse, for which there is no reply object. */
export function refuseUnreadable({ code }: { code: string }, socket: Socket): void {
  const error = new ApiError(code === 'HPE_HEADER_OVERFLOW' ? 'too_large' : 'invalid_input');
  const body = JSON.stringify(error.toBody());
  const head = [
    `HTTP/1.1 ${error.status} ${STATUS_CODES[error.status]}`,
    'content-type: application/json',
    `content-length: ${Buffer.byteLength(body)}`,
    'connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
