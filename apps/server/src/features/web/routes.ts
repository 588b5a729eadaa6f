import { join } from 'node:path';
import { openApiDocument } from '@carpool/contract/openapi';
import helmet from '@fastify/helmet';
import swagger, { type StaticDocumentSpec } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { Feature } from '../../http/feature';
import type { Config } from '../../platform/config';
import type { Platform } from '../../platform/platform';
import { VERSION } from '../../platform/version';
import { serveAppLinks } from './app-links';
import { servePublicPages } from './public-pages';
import { serveSinglePageApp } from './single-page-app';

/** Pages reach this server only, and the host of a configured map style. */
function contentPolicy({ MAP_STYLE_URL }: Config): Record<string, string[] | null> {
  const sources = [
    "'self'",
    'data:',
    'blob:',
    ...(MAP_STYLE_URL ? [new URL(MAP_STYLE_URL).origin] : []),
  ];
  return {
    'connect-src': sources,
    'img-src': sources,
    'media-src': sources,
    'font-src': ["'self'", 'data:'],
    // React Native for Web and Mantine write their styles at run time.
    'style-src': ["'self'", "'unsafe-inline'"],
    'worker-src': ["'self'", 'blob:'],
    'frame-ancestors': ["'none'"],
    // The demo is served over plain HTTP, also to phones on the local network.
    'upgrade-insecure-requests': null,
  };
}

/** Everything that a browser opens: both web apps, the API reference and the public pages. */
export function webFeature({ config, mode }: Platform, webDir: string): Feature {
  return {
    handlers: {},
    async plugin(app) {
      await app.register(helmet, {
        contentSecurityPolicy: { directives: contentPolicy(config) },
        strictTransportSecurity: mode === 'production' && { includeSubDomains: false },
      });
      app.get('/', (_request, reply) => reply.redirect('/app/'));
      await serveSinglePageApp(app, '/app', join(webDir, 'app'));
      await serveSinglePageApp(app, '/office', join(webDir, 'office'));
      serveAppLinks(app, config);
      servePublicPages(app, config);

      const document = openApiDocument(VERSION) as StaticDocumentSpec['document'];
      await app.register(swagger, { mode: 'static', specification: { document } });
      await app.register(swaggerUi, {
        routePrefix: '/docs',
        theme: { title: 'En Route API' },
        uiConfig: { layout: 'BaseLayout', validatorUrl: null },
      });
    },
  };
}
