import type { Endpoint } from '@carpool/contract/endpoint';
import { endpoints } from '@carpool/contract/endpoints';
import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';
import { accountDeletionFeature } from './features/account-deletion/routes';
import { accountsFeature } from './features/accounts/routes';
import { authenticate } from './features/accounts/service';
import { audited } from './features/audit/service';
import { carpoolFeature } from './features/carpool/routes';
import { tripHooks } from './features/carpool/service';
import { driversFeature } from './features/drivers/routes';
import { importsFeature } from './features/imports/routes';
import { liveFeature } from './features/live/routes';
import { mapFeature } from './features/map/routes';
import { notificationsFeature } from './features/notifications/routes';
import { officeFeature } from './features/office/routes';
import { placesFeature } from './features/places/routes';
import { routingFeature } from './features/routing/routes';
import { webFeature } from './features/web/routes';
import { zonesFeature } from './features/zones/routes';
import type { Feature } from './http/feature';
import { observe } from './http/observe';
import { createLimits } from './http/rate-limit';
import { registerEndpoint, type AnyHandler, type Guards } from './http/register';
import { createHttpServer } from './http/server';
import type { Platform } from './platform/platform';

export interface App {
  http: FastifyInstance;
  features: Feature[];
  close(): Promise<void>;
}

/** Assembles the server and loads its memory indexes. It neither listens nor starts timed work. */
export async function createApp(platform: Platform, webDir?: string): Promise<App> {
  const routing = routingFeature(platform);
  const features: Feature[] = [
    accountsFeature(platform),
    accountDeletionFeature(platform),
    mapFeature(platform),
    placesFeature(platform),
    zonesFeature(platform),
    importsFeature(platform),
    routing,
    driversFeature(platform, tripHooks),
    notificationsFeature(platform),
    carpoolFeature(platform, routing.provider),
    officeFeature(platform),
    ...(webDir ? [webFeature(platform, webDir)] : []),
  ];
  // Made after the features with indexes, so that sockets refetch only once those are rebuilt.
  const live = liveFeature(platform);
  features.push(live);

  const http = createHttpServer(platform);
  observe(http, platform, () => live.openSockets());
  await http.register(compress, { globalDecompression: false, encodings: ['br', 'gzip'] });
  const guards: Guards = {
    authenticate: (token) => authenticate(platform, token),
    limit: await createLimits(http, platform.config),
    audited: (action, handler) => audited(platform, action, handler),
  };
  for (const feature of features) {
    if (feature.plugin) await http.register(feature.plugin);
    for (const [name, handler] of Object.entries(feature.handlers as Record<string, AnyHandler>)) {
      const endpoint: Endpoint = endpoints[name as keyof typeof endpoints];
      registerEndpoint(http, guards, { name, endpoint, handler });
    }
  }
  await http.ready();
  await platform.bus.start();

  return {
    http,
    features,
    async close() {
      await http.close();
      for (const feature of features) await feature.close?.();
    },
  };
}
