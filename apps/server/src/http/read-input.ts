import { ApiError } from '@carpool/contract/errors';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { toApiError } from './errors';
import type { UploadedFile } from './handlers';

const MAX_PROBLEMS_NAMED = 5;

/** Zod words these two in JavaScript's terms, `undefined` and `NaN`, which no caller sent. */
const inPlainWords: z.core.$ZodErrorMap = ({ input }) =>
  input === undefined ? 'Required' : Number.isNaN(input) ? 'Expected a number' : undefined;

export function parse(schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(value ?? {}, { error: inPlainWords });
  if (result.success) return result.data;
  const message = result.error.issues
    .slice(0, MAX_PROBLEMS_NAMED)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
  throw new ApiError('invalid_input', { message });
}

export interface Upload {
  fields: Record<string, unknown>;
  file: UploadedFile;
}

const FIELD_LIMITS = { fields: 20, fieldSize: 10_000 };

const tooLarge = (maxBytes: number): ApiError =>
  new ApiError('too_large', { message: `The limit is ${maxBytes} bytes` });

/** Fields may come before or after the file. */
async function readParts(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  const fields = new Map<string, unknown>();
  let file: UploadedFile | undefined;
  try {
    const limits = { ...FIELD_LIMITS, files: 1, fileSize: maxBytes };
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        fields.set(part.fieldname, part.value);
        continue;
      }
      file = { name: part.filename, bytes: await part.toBuffer() };
      // toBuffer() can return a file cut at the limit without an error.
      if (part.file.truncated) throw tooLarge(maxBytes);
    }
  } catch (error) {
    if (toApiError(error).code === 'too_large') throw tooLarge(maxBytes);
    throw new ApiError('invalid_input', {
      message: 'Expected a complete multipart/form-data body',
    });
  }
  if (!file) throw new ApiError('invalid_input', { message: 'file: Expected a file' });
  return { fields: Object.fromEntries(fields), file };
}

/** Reads a multipart request. The parser would read an oversized one to its end before refusing. */
export function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  let bytesLeft = maxBytes + FIELD_LIMITS.fields * FIELD_LIMITS.fieldSize;
  return new Promise((resolve, reject) => {
    if (Number(request.headers['content-length']) > bytesLeft) throw tooLarge(maxBytes);
    readParts(request, maxBytes).then(resolve, reject);
    request.raw.on('data', function count({ length }: Buffer) {
      if ((bytesLeft -= length) >= 0) return;
      // The rest is discarded rather than cut off, so that the client gets to read the refusal.
      request.raw.off('data', count).unpipe().resume();
      reject(tooLarge(maxBytes));
    });
  });
}
