import { ApiError } from '@carpool/contract/errors';
import { MAX_PHOTOS } from '@carpool/contract/places/admin-schemas';
import type { PhotoSize } from '@carpool/contract/places/schemas';
import { DAY_MS } from '@carpool/rules/time';
import { sql } from 'kysely';
import { RawReply } from '../../http/handlers';
import { cleanImage, type ImageOptions } from '../../platform/images';
import type { Job } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import { changePlace } from './change';
import type { PlaceRecord } from './record';

type Deps = Pick<Platform, 'store' | 'files'>;

const FOLDER = 'photos';
const SIZES: Record<PhotoSize, ImageOptions> = {
  small: { maxSidePx: 360, format: 'webp', quality: 55 },
  large: { maxSidePx: 1080, format: 'webp', quality: 65 },
};

export async function addPhoto(
  { store, files }: Deps,
  placeId: string,
  upload: Buffer,
): Promise<PlaceRecord> {
  const large = await cleanImage(upload, SIZES.large);
  const small = await cleanImage(large.data, SIZES.small);
  const largePath = await files.put(FOLDER, 'webp', large.data);
  const smallPath = await files.put(FOLDER, 'webp', small.data);
  try {
    return await store.transact((tx) =>
      changePlace(tx, placeId, async (record) => {
        if (record.photoIds.length >= MAX_PHOTOS) throw new ApiError('too_many_photos');
        const position = sql<number>`(
          select coalesce(max(position), 0) + 1 from place_photos where place_id = ${placeId})`;
        const { id } = await tx.db
          .insertInto('placePhotos')
          .values({ placeId, position, smallPath, largePath })
          .returning('id')
          .executeTakeFirstOrThrow();
        return { ...record, photoIds: [...record.photoIds, id] };
      }),
    );
  } catch (error) {
    // After any other failure the commit may have gone through, so the sweep decides.
    if (error instanceof ApiError)
      for (const path of [smallPath, largePath]) await files.remove(path);
    throw error;
  }
}

export async function removePhoto(
  { store, files }: Deps,
  { id, photoId }: { id: string; photoId: string },
): Promise<PlaceRecord> {
  let paths: string[] = [];
  const saved = await store.transact((tx) =>
    changePlace(tx, id, async (record) => {
      const photo = await tx.db
        .deleteFrom('placePhotos')
        .where('id', '=', photoId)
        .where('placeId', '=', id)
        .returning(['smallPath', 'largePath'])
        .executeTakeFirstOrThrow(() => new ApiError('not_found'));
      paths = Object.values(photo);
      return { ...record, photoIds: record.photoIds.filter((each) => each !== photoId) };
    }),
  );
  for (const path of paths) await files.remove(path);
  return saved;
}

export async function readPhoto(
  { store, files }: Deps,
  id: string,
  size: PhotoSize,
): Promise<RawReply> {
  const { path } = await store.db
    .selectFrom('placePhotos')
    .select(`${size}Path as path`)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  return new RawReply(await files.read(path), {
    'cache-control': 'public, max-age=31536000, immutable',
  });
}

/** Removes the files of uploads that a crash cut short. */
export const sweepPhotos = ({ store, files, clock }: Deps & Pick<Platform, 'clock'>): Job => ({
  name: 'sweep photos',
  everyMs: DAY_MS,
  async run() {
    const old = (await files.list(FOLDER)).filter((it) => it.writtenAtMs < clock.now() - DAY_MS);
    const rows = await store.db
      .selectFrom('placePhotos')
      .select(['smallPath', 'largePath'])
      .execute();
    const used = new Set(rows.flatMap((row) => Object.values(row)));
    for (const { path } of old) if (!used.has(path)) await files.remove(path);
  },
});
