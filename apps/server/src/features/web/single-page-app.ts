import { ApiError } from '@carpool/contract/errors';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Metro and Vite both put a hash of the content in these files' names. */
const HASHED = /[\\/](_expo[\\/]static|assets)[\\/]/;

/** Serves a web build under a prefix, with its page for every path that is not a file's. */
export async function serveSinglePageApp(
  app: FastifyInstance,
  prefix: string,
  root: string,
): Promise<void> {
  app.get(prefix, (_request, reply) => reply.redirect(`${prefix}/`));
  await app.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        suppressWarning: true,
        setHeaders(reply, path) {
          const hashed = HASHED.test(path.slice(root.length));
          reply.header(
            'cache-control',
            hashed ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
      scope.setNotFoundHandler((request, reply) => {
        const [path = ''] = request.url.split('?');
        // A missing script must fail as one, and not be cached as a page.
        if (!['GET', 'HEAD'].includes(request.method) || /\.\w+$/.test(path)) {
          throw new ApiError('not_found');
        }
        return reply.code(200).sendFile('index.html');
      });
    },
    { prefix },
  );
}
