import type { Endpoint, Output, ParsedInput } from '@carpool/contract/endpoint';
import { endpoints } from '@carpool/contract/endpoints';
import { ApiError } from '@carpool/contract/errors';

type Table = typeof endpoints;
type Name = keyof Table;
type Handler<E> = (input: ParsedInput<E>) => Output<E> | Promise<Output<E>>;
export type Handlers = { [N in Name]?: Handler<Table[N]> };

let handlers: Handlers = {};

/** Set `behindMs` to have the phone's clock run late, or early, against the server's. */
export const phoneClock = { behindMs: 0 };

/** Every request so far, with its input as the real server would have parsed it. */
export const requests: { name: Name; input: Record<string, unknown>; token?: string }[] = [];

/** Answers these endpoints; throw an `ApiError` to refuse. Any other answers `not_found`. */
export function serve(added: Handlers) {
  Object.assign(handlers, added);
}

export function resetServer() {
  handlers = {};
  requests.length = 0;
  phoneClock.behindMs = 0;
}

function route(method: string, path: string) {
  const matches = (Object.entries(endpoints) as [Name, Endpoint][]).flatMap(([name, endpoint]) => {
    const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
    return match && endpoint.method === method ? [{ name, endpoint, params: match.groups }] : [];
  });
  return matches.find(({ params }) => !params) ?? matches[0];
}

const reply = (status: number, body: unknown) => ({
  ok: status < 400,
  status,
  headers: new Map([
    ['cache-control', 'no-store'],
    ['date', new Date(Date.now() + phoneClock.behindMs).toUTCString()],
  ]),
  json: async () => JSON.parse(JSON.stringify(body)),
  text: async () => JSON.stringify(body),
});

/** Stands in for `fetch`, holding requests and replies to the contract's schemas. */
export async function fakeFetch(address: string, init: RequestInit = {}) {
  const url = new URL(address);
  const found = route(init.method ?? 'GET', url.pathname);
  if (!found) throw new Error(`Not in the contract: ${address}`);
  const { name, endpoint, params } = found;
  const headers = (init.headers ?? {}) as Record<string, string>;
  try {
    const input = {
      params: endpoint.params?.parse(params),
      query: endpoint.query?.parse(Object.fromEntries(url.searchParams)),
      headers: endpoint.headers?.parse(headers),
      body: typeof init.body === 'string' ? endpoint.body?.parse(JSON.parse(init.body)) : init.body,
    };
    requests.push({ name, input, token: headers.authorization?.replace('Bearer ', '') });
    const handler = handlers[name] as ((input: unknown) => unknown) | undefined;
    if (!handler) throw new ApiError('not_found');
    const output = await handler(input);
    return reply(200, endpoint.output?.parse(output));
  } catch (error) {
    if (error instanceof ApiError) return reply(error.status, error.toBody());
    if ((error as Error).name === 'ZodError') console.error(`${name} broke the contract`, error);
    throw error;
  }
}
