import { ApiError } from '@carpool/contract/errors';
import sharp from 'sharp';

/** Above a 64-megapixel camera. Checked in the header, before any pixel is decoded. */
const MAX_IMAGE_PIXELS = 70_000_000;

export interface ImageOptions {
  /** The longer side is reduced to this. A smaller image is not enlarged. */
  maxSidePx: number;
  format?: 'jpeg' | 'webp';
  quality?: number;
}

export interface CleanImage {
  data: Buffer;
  width: number;
  height: number;
}

// libvips picks a decoder by content. Strangers' bytes reach these three only: no SVG, TIFF or HEIF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No image is decoded twice, and identity papers should not linger in memory.
sharp.cache(false);

async function reencode(upload: Buffer, options: ImageOptions): Promise<CleanImage> {
  const { maxSidePx, format = 'jpeg', quality = 80 } = options;
  // Some phone cameras write harmless warnings into every file, so only errors are fatal.
  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata();
  if (width * height > MAX_IMAGE_PIXELS) throw new ApiError('too_many_pixels');
  const { data, info } = await image
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toFormat(format, { quality })
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/**
 * Redraws an uploaded JPEG, PNG or WebP, whatever name and type it came with: upright, reduced,
 * and without its metadata, which often holds the position of the owner's home.
 * It takes real time, so call it before a transaction and not inside one.
 */
export async function cleanImage(upload: Buffer, options: ImageOptions): Promise<CleanImage> {
  try {
    return await reencode(upload, options);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('invalid_image');
  }
}
