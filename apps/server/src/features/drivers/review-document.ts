import type { DocumentReview, DriverDocument } from '@carpool/contract/drivers/schemas';
import { ApiError } from '@carpool/contract/errors';
import { toIso } from '@carpool/rules/time';
import type { Platform } from '../../platform/platform';
import type { Tx } from '../../platform/store';
import { announceAccountChange } from '../accounts/service';
import { notify } from '../notifications/service';
import { removeImages } from './document-images';
import { lockDriver } from './driver-lock';
import { deleteDocuments, DOCUMENT_COLUMNS } from './queries';
import type { TripHooks } from './trip-hooks';

async function lockDocument(tx: Tx, id: string): Promise<DriverDocument> {
  const read = (): Promise<DriverDocument> =>
    tx.db
      .selectFrom('documents')
      .select(DOCUMENT_COLUMNS)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  await lockDriver(tx, (await read()).ownerId);
  return read();
}

async function announce(
  tx: Tx,
  trips: TripHooks,
  { ownerId, kind, status, reason }: DriverDocument,
  revoked: boolean,
): Promise<void> {
  const outcome = revoked ? 'revoked' : status === 'approved' ? 'approved' : 'rejected';
  await notify(tx, ownerId, { kind: `document_${outcome}`, documentKind: kind, reason });
  tx.live(`user:${ownerId}`, { type: 'documents_changed' });
  if (kind !== 'licence' || outcome === 'rejected') return;
  announceAccountChange(tx, ownerId);
  if (revoked) await trips.licenceRevoked(tx, ownerId);
}

/** Approves, rejects or revokes. Repeating a decision changes nothing and tells nobody again. */
export async function reviewDocument(
  { store, files }: Pick<Platform, 'store' | 'files'>,
  trips: TripHooks,
  id: string,
  { status, reason, expectedStatus }: DocumentReview,
): Promise<DriverDocument> {
  const { document, superseded } = await store.transact(async (tx) => {
    const before = await lockDocument(tx, id);
    if (before.status === status) return { document: before, superseded: [] };
    const stale = expectedStatus !== undefined && expectedStatus !== before.status;
    const unseen = status === 'approved' && !before.hasFile;
    if (stale || unseen) throw new ApiError('document_changed');

    const { ownerId, kind } = before;
    const superseded = await deleteDocuments(tx.db, (eb) =>
      eb.and({ ownerId, kind }).and('status', 'in', [status, 'rejected']).and('id', '!=', id),
    );
    const decision = {
      status,
      reason: (status === 'rejected' && reason) || null,
      reviewedAt: toIso(tx.nowMs),
    };
    await tx.db.updateTable('documents').set(decision).where('id', '=', id).execute();
    const document = { ...before, ...decision };
    await announce(tx, trips, document, before.status === 'approved');
    return { document, superseded };
  });
  await removeImages(files, superseded);
  return document;
}
