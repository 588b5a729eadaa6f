import type { Access, Endpoint, InputPart } from '@carpool/contract/endpoint';
import { ApiError } from '@carpool/contract/errors';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { RawReply, type Caller, type UploadedFile } from './handlers';
import { parse, readUpload, type Upload } from './read-input';

export type AnyRequest = Record<InputPart, unknown> & {
  caller: Caller | undefined;
  address: () => string;
  file?: UploadedFile;
};
export type AnyHandler = (request: AnyRequest) => unknown;

export interface Guards {
  authenticate(token: string): Promise<Caller | undefined>;
  /** Refuses an address that is over its limit. */
  limit(endpoint: Endpoint): ((request: FastifyRequest) => Promise<void>) | undefined;
  /** Wraps a handler so that each of its calls is recorded. */
  audited(action: string, handler: AnyHandler): AnyHandler;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

function checkAccess(access: Access, caller: Caller | undefined): void {
  if (access === 'public' || access === 'optional') return;
  if (!caller) throw new ApiError('unauthenticated');
  if (access !== 'user' && !caller.roles.includes(access)) throw new ApiError('forbidden');
}

function send(reply: FastifyReply, endpoint: Endpoint, result: unknown): FastifyReply {
  const status = endpoint.creates ? 201 : 200;
  reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
  if (result instanceof RawReply) {
    reply
      .code(result.status ?? status)
      .type(endpoint.produces ?? 'application/json; charset=utf-8');
    if (result.headers) reply.headers(result.headers);
    return reply.send(result.body);
  }
  if (!endpoint.output) return reply.code(204).send();
  return reply.code(status).send(endpoint.output.parse(result));
}

/** Serves one endpoint of the contract. Access is settled before the body is read. */
export function registerEndpoint(
  app: FastifyInstance,
  guards: Guards,
  { name, endpoint, handler }: { name: string; endpoint: Endpoint; handler: AnyHandler },
): void {
  const { method, path, access } = endpoint;
  const run = access === 'admin' && method !== 'GET' ? guards.audited(name, handler) : handler;

  async function identify(request: FastifyRequest): Promise<void> {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = token ? await guards.authenticate(token) : undefined;
    checkAccess(access, request.caller);
  }

  const onRequest = [guards.limit(endpoint), access === 'public' ? undefined : identify];
  /** What memory can answer is sent without a promise, which would cost more than the answer. */
  function answer(request: FastifyRequest, reply: FastifyReply, upload?: Upload): unknown {
    const result = run({
      caller: request.caller,
      address: () => request.ip,
      params: parse(endpoint.params, request.params),
      query: parse(endpoint.query, request.query),
      headers: parse(endpoint.headers, request.headers),
      body: parse(endpoint.body, upload ? upload.fields : request.body),
      file: upload?.file,
    });
    if (result instanceof Promise) return result.then((value) => send(reply, endpoint, value));
    send(reply, endpoint, result);
  }

  const route = { method, url: path, onRequest: onRequest.filter((hook) => hook !== undefined) };
  const { upload } = endpoint;
  if (!upload) {
    app.route({ ...route, handler: (request, reply) => answer(request, reply) });
    return;
  }
  // In a scope of its own, because the plugin adds a hook to every route in its reach.
  app.register(async (scope) => {
    await scope.register(multipart);
    scope.route({
      ...route,
      handler: async (request, reply) =>
        answer(request, reply, await readUpload(request, upload.maxBytes)) ?? reply,
    });
  });
}
