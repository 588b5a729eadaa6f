import sharp from 'sharp';
import type { Platform } from '../../platform/platform';
import { listDocuments } from './queries';
import { reviewDocument } from './review-document';
import { submitDocument } from './submit-document';
import type { TripHooks } from './trip-hooks';
import { addVehicle, listVehicles } from './vehicles';

const SAMPLE_VEHICLE = {
  make: 'Toyota',
  model: 'Corolla',
  colour: 'Gris',
  plate: 'EXEMPLE 01',
  seats: 5,
};

/** The outline of a card, with blocks for the portrait and the lines: nobody's real papers. */
function drawCard(band: string): Promise<Buffer> {
  const canvas = (width: number, height: number, background: string) =>
    ({ create: { width, height, channels: 3, background } }) as const;
  const lines = [460, 340, 420, 260].map((width, row) => ({
    input: canvas(width, 28, '#5C5048'),
    left: 320,
    top: 180 + row * 76,
  }));
  return sharp(canvas(856, 540, '#FFEFD9'))
    .composite([
      { input: canvas(856, 110, band), left: 0, top: 0 },
      { input: canvas(220, 280, '#E3D2BA'), left: 50, top: 170 },
      ...lines,
    ])
    .png()
    .toBuffer();
}

/** A vehicle, an approved licence, and an ID card that waits in the back office's queue. */
export async function equipSampleDriver(
  platform: Pick<Platform, 'store' | 'files'>,
  trips: TripHooks,
  ownerId: string,
): Promise<void> {
  const { store } = platform;
  if ((await listVehicles(store.db, ownerId)).length === 0) {
    await store.transact((tx) => addVehicle(tx, trips, ownerId, SAMPLE_VEHICLE));
  }
  const kinds = (await listDocuments(store.db, ownerId)).map((document) => document.kind);
  if (!kinds.includes('licence')) {
    const image = await drawCard('#FF7A59');
    const { id } = await submitDocument(platform, { ownerId, kind: 'licence', image });
    await reviewDocument(platform, trips, id, { status: 'approved' });
  }
  if (!kinds.includes('id_card')) {
    await submitDocument(platform, { ownerId, kind: 'id_card', image: await drawCard('#2EC4B6') });
  }
}
