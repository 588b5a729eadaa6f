import type { Endpoint } from '@carpool/contract/endpoint';
import { ApiError } from '@carpool/contract/errors';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { UploadedFile } from './handlers';

const MAX_PROBLEMS_NAMED = 5;

export function parse(schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(value ?? {});
  if (result.success) return result.data;
  const message = result.error.issues
    .slice(0, MAX_PROBLEMS_NAMED)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
  throw new ApiError('invalid_input', { message });
}

/** Reads a multipart request, whose fields may come before or after its file. */
export async function readUpload(
  request: FastifyRequest,
  { maxBytes }: NonNullable<Endpoint['upload']>,
): Promise<{ fields: Record<string, unknown>; file: UploadedFile }> {
  const fields = new Map<string, unknown>();
  let file: UploadedFile | undefined;
  const tooLarge = new ApiError('too_large', { message: `The limit is ${maxBytes} bytes` });
  const limits = { fileSize: maxBytes, files: 1, fields: 20, fieldSize: 10_000 };
  if (Number(request.headers['content-length']) > maxBytes + limits.fields * limits.fieldSize) {
    throw tooLarge;
  }
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        fields.set(part.fieldname, part.value);
        continue;
      }
      const bytes = await part.toBuffer();
      // toBuffer() can return a file cut at the limit without an error.
      if (part.file.truncated) throw tooLarge;
      file = { name: part.filename, bytes };
    }
  } catch (error) {
    if (error === tooLarge || (error as { statusCode?: number }).statusCode === 413) throw tooLarge;
    throw new ApiError('invalid_input', {
      message: 'Expected a complete multipart/form-data body',
    });
  }
  if (!file) throw new ApiError('invalid_input', { message: 'file: Expected a file' });
  return { fields: Object.fromEntries(fields), file };
}
