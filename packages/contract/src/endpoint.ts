import type { z } from 'zod';

/**
 * Who may call an endpoint. `optional` is public, but tells the handler who is signed in.
 * `user` and `manager` endpoints still check that the resource is the caller's own.
 */
export type Access = 'public' | 'optional' | 'user' | 'manager' | 'admin';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodType;
  /** Request headers, by lower-case name. */
  headers?: z.ZodObject;
  /** JSON, or the text fields of an upload. */
  body?: z.ZodType;
  /** Makes the request multipart, with one part named `file`. */
  upload?: { maxBytes: number };
  /** The JSON reply. Fields that it does not list never leave the server. */
  output?: z.ZodType;
  /** The media type of a reply that is not JSON. */
  produces?: string;
  /** Replies 201 instead of 200. */
  creates?: true;
  /** Counts against the tighter limit per address: it costs money or real work. */
  costly?: true;
}

export type Endpoints = Record<string, Endpoint>;

/** Declares a group of endpoints, keeping their exact types for the server and the clients. */
export const defineEndpoints = <const T extends Endpoints>(endpoints: T): T => endpoints;

export type InputPart = 'params' | 'query' | 'headers' | 'body';

/** A request's parts as a handler receives them: validated and normalised. */
export type ParsedInput<E> = { [K in InputPart & keyof E]: z.output<E[K]> };

/** A request's parts as a client writes them. A part with nothing required may be left out. */
export type ClientInput<E> = {
  [K in InputPart & keyof E as object extends z.input<E[K]> ? never : K]: z.input<E[K]>;
} & { [K in InputPart & keyof E]?: z.input<E[K]> };

export type Output<E> = E extends { output: infer S }
  ? z.output<S>
  : E extends { produces: string }
    ? Blob
    : undefined;
