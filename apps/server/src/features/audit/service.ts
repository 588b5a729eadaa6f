import type { DriverDocument } from '@carpool/contract/drivers/schemas';
import { ApiError } from '@carpool/contract/errors';
import { toIso } from '@carpool/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { jsonb } from '../../db/database';
import type { AnyHandler, AnyRequest } from '../../http/register';
import type { Platform } from '../../platform/platform';
import type { Tx } from '../../platform/store';

type Details = Record<string, string | number | boolean>;

interface Filing {
  subjectId?: string;
  details?: RawBuilder<Details>;
}

const MAX_TEXT = 300;

/** Enough to tell what was done, without keeping a phone number past its owner's deletion. */
function detailsOf({ params, query, body, file }: AnyRequest): Details {
  const details: Details = file ? { file: file.name.replaceAll('\0', '').slice(0, MAX_TEXT) } : {};
  const fields = { ...(params as object), ...(query as object), ...(body as object) };
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === 'number' || typeof value === 'boolean') details[name] = value;
    if (typeof value !== 'string' || name === 'id') continue;
    details[name] =
      name === 'phone' ? `…${value.slice(-4)}` : [...value].slice(0, MAX_TEXT).join('');
  }
  return details;
}

const idOf = (value: unknown): string | undefined => (value as { id?: string } | undefined)?.id;

/** A document's row goes when it is replaced, so its review is filed under its owner. */
function filingOf(result: unknown, subjectId: string | undefined, details: Details): Filing {
  const { ownerId, kind } = (result ?? {}) as Partial<DriverDocument>;
  return ownerId && kind
    ? { subjectId: ownerId, details: jsonb({ ...details, kind }) }
    : { subjectId: subjectId ?? idOf(result) };
}

/**
 * Records each call of an administrator's handler. The entry is written first and withdrawn if
 * the call is refused, so that not even a crash leaves an action unrecorded.
 */
export function audited(
  { store, clock }: Pick<Platform, 'store' | 'clock'>,
  action: string,
  handler: AnyHandler,
): AnyHandler {
  return async (request) => {
    const subjectId = idOf(request.params);
    const details = detailsOf(request);
    const { id } = await store.db
      .insertInto('auditEntries')
      .values({
        adminId: request.caller?.id,
        action,
        subjectId,
        details: jsonb(details),
        createdAt: toIso(clock.now()),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    try {
      const result = await handler(request);
      await store.db
        .updateTable('auditEntries')
        .set({ confirmed: true, ...filingOf(result, subjectId, details) })
        .where('id', '=', id)
        .execute();
      return result;
    } catch (error) {
      if (error instanceof ApiError) {
        await store.db.deleteFrom('auditEntries').where('id', '=', id).execute();
      }
      throw error;
    }
  };
}

/** Entries about a deleted account still say who did what and when, but not to whom or why. */
export async function anonymiseAuditEntries({ db }: Tx, userId: string): Promise<void> {
  await db
    .updateTable('auditEntries')
    .set({
      subjectId: sql`nullif(subject_id, ${userId})`,
      details: sql`details - 'userId' - 'reason'`,
    })
    .where(sql<boolean>`${userId} in (subject_id, details ->> 'userId')`)
    .execute();
}
