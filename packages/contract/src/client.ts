import type { ClientInput, Endpoint, Endpoints, InputPart, Output } from './endpoint';
import { ApiError, NetworkError, type ErrorBody } from './errors';

export interface ClientOptions {
  /** Without a trailing slash; empty for the page's own origin. */
  baseUrl: string;
  token?: () => string | null | undefined;
  timeoutMs?: number;
  fetch?: (url: string, init: RequestInit) => Promise<Response>;
}

type CallInput<E> = ClientInput<E> &
  (E extends { upload: object } ? { file: Blob } : unknown) & {
    signal?: AbortSignal;
    timeoutMs?: number;
  };

export type Client<T extends Endpoints> = {
  [Name in keyof T]: object extends CallInput<T[Name]>
    ? (input?: CallInput<T[Name]>) => Promise<Output<T[Name]>>
    : (input: CallInput<T[Name]>) => Promise<Output<T[Name]>>;
};

type Fields = Record<string, string | number | boolean | null | undefined>;
type AnyInput = Partial<Record<InputPart, Fields>> & {
  file?: Blob;
  signal?: AbortSignal;
  timeoutMs?: number;
};

const DEFAULT_TIMEOUT_MS = 20_000;

/** Null is left out too: it is what a first page's cursor becomes once stored as JSON. */
const pairs = (fields: Fields = {}): [string, string][] =>
  Object.entries(fields).flatMap(([key, value]) =>
    value === undefined || value === null ? [] : [[key, String(value)]],
  );

/** The path and query string of a request. */
export function pathOf(endpoint: Endpoint, input: { params?: Fields; query?: Fields }): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(input.params?.[name])),
  );
  const query = new URLSearchParams(pairs(input.query)).toString();
  return query ? `${path}?${query}` : path;
}

function requestOf(endpoint: Endpoint, input: AnyInput, token?: string | null): RequestInit {
  const { method, access } = endpoint;
  const headers = Object.fromEntries(pairs(input.headers));
  if (token && access !== 'public') headers.authorization = `Bearer ${token}`;
  if (input.file) {
    const body = new FormData();
    for (const [name, value] of pairs(input.body)) body.append(name, value);
    body.append('file', input.file);
    return { method, headers, body };
  }
  if (!input.body) return { method, headers };
  headers['content-type'] = 'application/json';
  return { method, headers, body: JSON.stringify(input.body) };
}

/** The refusal in an error reply. A proxy in front of a stopped server answers in its own words. */
export function refusalOf(replyText: string): ApiError {
  try {
    const { error } = JSON.parse(replyText) as ErrorBody;
    return new ApiError(error.code, error);
  } catch {
    return new ApiError('unavailable');
  }
}

async function call(options: ClientOptions, endpoint: Endpoint, input: AnyInput): Promise<unknown> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, input.timeoutMs ?? options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  input.signal?.addEventListener('abort', abort);
  try {
    const response = await (options.fetch ?? fetch)(options.baseUrl + pathOf(endpoint, input), {
      ...requestOf(endpoint, input, options.token?.()),
      signal: controller.signal,
    });
    if (!response.ok) throw refusalOf(await response.text());
    if (endpoint.output) return await response.json();
    return endpoint.produces ? await response.blob() : undefined;
  } catch (cause) {
    throw cause instanceof ApiError ? cause : new NetworkError('No connection', { cause });
  } finally {
    clearTimeout(timer);
    input.signal?.removeEventListener('abort', abort);
  }
}

/** One typed function for each endpoint. Each rejects with an `ApiError` or a `NetworkError`. */
export function createClient<T extends Endpoints>(endpoints: T, options: ClientOptions): Client<T> {
  const calls = Object.entries(endpoints).map(([name, endpoint]) => [
    name,
    (input: AnyInput = {}) => call(options, endpoint, input),
  ]);
  return Object.fromEntries(calls) as Client<T>;
}
