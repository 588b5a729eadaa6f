import type { FastifyInstance } from 'fastify';
import type { Config } from '../../platform/config';

/** The files by which Android and iOS let the installed app open this server's `/app/` links. */
export function serveAppLinks(app: FastifyInstance, config: Config): void {
  const { ANDROID_APP_ID, ANDROID_CERT_SHA256, IOS_APP_ID } = config;
  if (ANDROID_APP_ID && ANDROID_CERT_SHA256) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256.toUpperCase().split(/[\s,]+/),
        },
      },
    ]);
  }
  if (IOS_APP_ID) {
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [IOS_APP_ID], components: [{ '/': '/app/*' }] }] },
    }));
  }
}
