import { ApiError } from '@carpool/contract/errors';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Platform } from '../platform/platform';
import { sameSecret } from '../platform/secret';

const SLOW_MS = 1000;
const BUCKETS_S = [0.005, 0.025, 0.1, 0.25, 1, 5];

/**
 * Logs and counts requests, by route pattern only: a URL's query holds positions, and its path may
 * hold ids. Quick successful reads are logged at the debug level alone, since they are most of all.
 */
export function observe(
  app: FastifyInstance,
  { config, log, bus }: Pick<Platform, 'config' | 'log' | 'bus'>,
  openSockets: () => number,
): void {
  const token = config.METRICS_TOKEN;
  const registers = [new Registry()] as const satisfies Registry[];
  const durations = new Histogram({
    name: 'carpool_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: BUCKETS_S,
    registers,
  });

  app.addHook('onResponse', (request, { statusCode: status, elapsedTime: ms }, done) => {
    const { method } = request;
    const routine = method === 'GET' && status < 400 && ms < SLOW_MS;
    if (routine && !token && !log.isLevelEnabled('debug')) return done();
    const route = request.routeOptions.url ?? 'unknown';
    log[routine ? 'debug' : 'info']({ method, route, status, ms: Math.round(ms) }, 'request');
    if (token) durations.observe({ method, route, status }, ms / 1000);
    done();
  });
  if (!token) return;

  const [register] = registers;
  const gauge = (name: string, help: string, read: () => number): Gauge =>
    new Gauge({
      name,
      help,
      registers,
      collect() {
        this.set(read());
      },
    });
  collectDefaultMetrics({ register });
  gauge('carpool_live_sockets', 'Open WebSockets', openSockets);
  gauge('carpool_events_connected', 'Whether events arrive from the database', () =>
    Number(bus.listening),
  );

  app.get('/metrics', async (request, reply) => {
    if (!sameSecret(request.headers.authorization ?? '', `Bearer ${token}`)) {
      throw new ApiError('unauthenticated');
    }
    return reply.type(register.contentType).send(await register.metrics());
  });
}
