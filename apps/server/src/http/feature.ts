import type { Role } from '@carpool/contract/accounts/schemas';
import type { FastifyPluginAsync } from 'fastify';
import type { Job } from '../platform/jobs';
import type { Handlers } from './handlers';

interface SampleOptions {
  /** The user id of the sample account that has each role. */
  accounts: Record<Role, string>;
}

/** What a feature gives the server. Memory indexes load in `bus.onConnect`, before it listens. */
export interface Feature<Group = object> {
  handlers: Handlers<Group>;
  jobs?: Job[];
  /** Routes outside the contract: webhooks, sockets and pages. */
  plugin?: FastifyPluginAsync;
  /** Runs at every start of the demo, so it adds only what is missing and erases nothing. */
  addSamples?(options: SampleOptions): Promise<void>;
  close?(): void | Promise<void>;
}
