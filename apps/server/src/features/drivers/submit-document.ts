import type { DocumentKind, DriverDocument } from '@carpool/contract/drivers/schemas';
import { toIso } from '@carpool/rules/time';
import type { Platform } from '../../platform/platform';
import { removeImages, storeImage } from './document-images';
import { lockDriver } from './driver-lock';
import { deleteDocuments, DOCUMENT_COLUMNS } from './queries';

/** Replaces a pending or rejected document of the same kind. An approved one stands meanwhile. */
export async function submitDocument(
  { store, files }: Pick<Platform, 'store' | 'files'>,
  { ownerId, kind, image }: { ownerId: string; kind: DocumentKind; image: Buffer },
): Promise<DriverDocument> {
  // A failure below may hide a commit that went through, so the image is then left to the sweep.
  const filePath = await storeImage(files, image);
  const { document, replaced } = await store.transact(async (tx) => {
    await lockDriver(tx, ownerId);
    const replaced = await deleteDocuments(tx.db, (eb) =>
      eb.and({ ownerId, kind }).and('status', '!=', 'approved'),
    );
    const document = await tx.db
      .insertInto('documents')
      .values({ ownerId, kind, filePath, status: 'pending', createdAt: toIso(tx.nowMs) })
      .returning(DOCUMENT_COLUMNS)
      .executeTakeFirstOrThrow();
    tx.live(`user:${ownerId}`, { type: 'documents_changed' });
    return { document, replaced };
  });
  await removeImages(files, replaced);
  return document;
}
