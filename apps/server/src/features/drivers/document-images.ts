import { DOCUMENT_SIDE_PX } from '@carpool/contract/drivers/schemas';
import { ApiError } from '@carpool/contract/errors';
import type { Caller } from '../../http/handlers';
import type { Files } from '../../platform/files';
import { cleanImage } from '../../platform/images';
import type { Platform } from '../../platform/platform';

export const IMAGE_FOLDER = 'documents';

export async function storeImage(files: Files, upload: Buffer): Promise<string> {
  const { data } = await cleanImage(upload, { maxSidePx: DOCUMENT_SIDE_PX });
  return files.put(IMAGE_FOLDER, 'jpg', data);
}

export async function removeImages(files: Files, paths: string[]): Promise<void> {
  for (const path of paths) await files.remove(path);
}

/** Anyone but the owner or an administrator is told that there is no such document. */
export async function readImage(
  { store, files }: Pick<Platform, 'store' | 'files'>,
  caller: Caller,
  id: string,
): Promise<Buffer> {
  const document = await store.db
    .selectFrom('documents')
    .select(['ownerId', 'filePath'])
    .where('id', '=', id)
    .executeTakeFirst();
  const entitled = document?.ownerId === caller.id || caller.roles.includes('admin');
  if (!entitled || !document?.filePath) throw new ApiError('not_found');
  return files.read(document.filePath).catch((error: NodeJS.ErrnoException) => {
    // A replacement can remove the image between the two reads.
    throw error.code === 'ENOENT' ? new ApiError('not_found') : error;
  });
}
