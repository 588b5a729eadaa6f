import { DOCUMENT_RETENTION_DAYS } from '@carpool/contract/drivers/schemas';
import { DAY_MS, HOUR_MS, toIso } from '@carpool/rules/time';
import type { Job } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import { IMAGE_FOLDER, removeImages } from './document-images';
import { deleteDocuments } from './queries';

type Needs = Pick<Platform, 'store' | 'files' | 'clock'>;

/** An upload writes its image before its row, so a young file without a row is not an orphan. */
const ORPHAN_AFTER_MS = HOUR_MS;

/** A decision outlives its image. A document that nobody reviewed goes whole, to be sent again. */
async function forgetOldImages({ store: { db }, clock }: Needs): Promise<void> {
  const ago = (days: number): string => toIso(clock.now() - days * DAY_MS);
  await deleteDocuments(db, (eb) =>
    eb('status', '=', 'pending').and('createdAt', '<', ago(DOCUMENT_RETENTION_DAYS.pending)),
  );
  for (const status of ['approved', 'rejected'] as const) {
    await db
      .updateTable('documents')
      .set({ filePath: null })
      .where('status', '=', status)
      .where('filePath', 'is not', null)
      .where('reviewedAt', '<', ago(DOCUMENT_RETENTION_DAYS[status]))
      .execute();
  }
}

/** Removes every image that no row names: those just forgotten, and any that a crash left. */
async function sweepImages({ store: { db }, files, clock }: Needs): Promise<void> {
  const settledMs = clock.now() - ORPHAN_AFTER_MS;
  const settled = (await files.list(IMAGE_FOLDER)).filter((file) => file.writtenAtMs < settledMs);
  const rows = await db
    .selectFrom('documents')
    .select('filePath')
    .where('filePath', 'is not', null)
    .execute();
  const named = new Set(rows.map((row) => row.filePath));
  const orphans = settled.map((file) => file.path).filter((path) => !named.has(path));
  await removeImages(files, orphans);
}

export const retentionJob = (platform: Needs): Job => ({
  name: 'erase old and orphaned document images',
  everyMs: 6 * HOUR_MS,
  async run() {
    await forgetOldImages(platform);
    await sweepImages(platform);
  },
});
