import { DAY_MS, HOUR_MS, toIso } from '@carpool/rules/time';
import type { Job } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';

/** Days for which each kind of record is kept. The privacy page quotes these. */
export const ACCOUNT_RETENTION_DAYS = { codes: 1, wrongGuesses: 365, messages: 365, audit: 730 };

export const retentionJob = ({ store: { db }, clock }: Pick<Platform, 'store' | 'clock'>): Job => ({
  name: 'erase old sign-in records, messages and audit entries',
  everyMs: HOUR_MS,
  async run() {
    const ago = (days: number): string => toIso(clock.now() - days * DAY_MS);
    const { codes, wrongGuesses, messages, audit } = ACCOUNT_RETENTION_DAYS;
    await db.deleteFrom('sessions').where('expiresAt', '<=', ago(0)).execute();
    await db.deleteFrom('signInCodes').where('createdAt', '<', ago(codes)).execute();
    await db.deleteFrom('signInFailures').where('lastFailedAt', '<', ago(wrongGuesses)).execute();
    await db.deleteFrom('contactMessages').where('createdAt', '<', ago(messages)).execute();
    await db.deleteFrom('auditEntries').where('createdAt', '<', ago(audit)).execute();
  },
});
