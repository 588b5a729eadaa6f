import { ApiError } from '@carpool/contract/errors';
import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@carpool/rules/time';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Config } from '../platform/config';
import type { Guards } from './register';

/**
 * Limits per address, counted in each process. They are loose, because a carrier puts thousands of
 * phones behind one address. Public reads come from memory and have none.
 */
export async function createLimits(app: FastifyInstance, config: Config): Promise<Guards['limit']> {
  await app.register(rateLimit, { global: false });
  const limiter = (max: number) => {
    const count = app.createRateLimit({ max, timeWindow: MINUTE_MS });
    return async (request: FastifyRequest): Promise<void> => {
      const usage = await count(request);
      if (!usage.isAllowed && usage.isExceeded) {
        throw new ApiError('rate_limited', { retryAfterS: usage.ttlInSeconds });
      }
    };
  };
  const costly = limiter(config.COSTLY_RATE_LIMIT_PER_MINUTE);
  const writes = limiter(config.RATE_LIMIT_PER_MINUTE);
  return (endpoint) => (endpoint.costly ? costly : endpoint.method === 'GET' ? undefined : writes);
}
