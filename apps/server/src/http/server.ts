import { ApiError } from '@carpool/contract/errors';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Platform } from '../platform/platform';
import { refuseUnreadable, sendError, toApiError } from './errors';

const MAX_JSON_BYTES = 256 * 1024;
/** Long enough for a 5 MB upload on a slow mobile link. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;

/** A Fastify server with our errors, limits and request log, and no routes yet. */
export function createHttpServer({
  config,
  log,
}: Pick<Platform, 'config' | 'log'>): FastifyInstance {
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    clientErrorHandler: refuseUnreadable,
    frameworkErrors: (error, _request, reply) => void sendError(reply, toApiError(error)),
  });
  app.decorateRequest('caller', undefined);

  // A POST with nothing to say may still declare JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : void parseJson(request, body as string, done),
  );

  app.setNotFoundHandler((_request, reply) => sendError(reply, new ApiError('not_found')));
  app.setErrorHandler((err, request, reply) => {
    const refusal = toApiError(err);
    if (refusal !== err && refusal.status >= 500) {
      log.error({ err, method: request.method, route: request.routeOptions.url }, 'request failed');
    }
    return sendError(reply, refusal);
  });
  return app;
}
