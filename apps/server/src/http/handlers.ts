import type { Readable } from 'node:stream';
import type { Role } from '@carpool/contract/accounts/schemas';
import type { ParsedInput } from '@carpool/contract/endpoint';
import type { z } from 'zod';

/** Who is calling, as the database has it at this request. */
export interface Caller {
  id: string;
  sessionId: string;
  roles: Role[];
}

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

/** A reply that is sent as it is: an image, a download, or JSON serialised ahead of time. */
export class RawReply {
  constructor(
    readonly body: string | Buffer | Readable,
    /** Lower-case names. They replace the endpoint's media type and the default `no-store`. */
    readonly headers?: Record<string, string>,
    readonly status?: number,
  ) {}
}

type CallerOf<E> = E extends { access: 'public' }
  ? undefined
  : E extends { access: 'optional' }
    ? Caller | undefined
    : Caller;

type Request<E> = ParsedInput<E> & {
  caller: CallerOf<E>;
  /** The client's address, or the one that a trusted proxy forwarded. */
  address: () => string;
} & (E extends { upload: object } ? { file: UploadedFile } : unknown);

type Reply<E> = E extends { output: infer Schema }
  ? z.input<Schema> | RawReply
  : E extends { produces: string }
    ? RawReply
    : unknown;

/** One function for each endpoint of a group. It refuses by throwing an `ApiError`. */
export type Handlers<Group> = {
  [Name in keyof Group]: (
    request: Request<Group[Name]>,
  ) => Reply<Group[Name]> | Promise<Reply<Group[Name]>>;
};
