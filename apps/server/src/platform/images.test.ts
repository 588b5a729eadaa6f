import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { cleanImage } from './images';

const canvas = (width: number, height: number, background = '#336699') =>
  sharp({ create: { width, height, channels: 4, background } });

const options = { maxSidePx: 400 };

describe('cleanImage', () => {
  it.each(['jpeg', 'png', 'webp'] as const)('reduces a %s and stores a JPEG', async (format) => {
    const { data } = await cleanImage(await canvas(800, 600).toFormat(format).toBuffer(), options);
    expect(await sharp(data).metadata()).toMatchObject({ format: 'jpeg', width: 400, height: 300 });
  });

  it('turns a photo upright, then drops its metadata and whatever trails it', async () => {
    const photo = await canvas(300, 200)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'secret' }, IFD3: { GPSLatitude: '6/1 22/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(photo.includes('secret')).toBe(true);

    const clean = await cleanImage(Buffer.concat([photo, Buffer.from('secret')]), options);
    expect(clean).toMatchObject({ width: 200, height: 300 });
    expect((await sharp(clean.data).metadata()).exif).toBeUndefined();
    expect(clean.data.includes('secret')).toBe(false);
  });

  it('puts a transparent scan on white, where its black text can be read', async () => {
    const { data } = await cleanImage(await canvas(8, 8, '#00000000').png().toBuffer(), options);
    expect((await sharp(data).raw().toBuffer())[0]).toBe(255);
  });

  it.each<[string, () => Buffer | Promise<Buffer>]>([
    ['an empty file', () => Buffer.alloc(0)],
    ['a PDF', () => Buffer.from('%PDF-1.7\n')],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a GIF', () => canvas(9, 9).gif().toBuffer()],
    ['half a JPEG', async () => (await canvas(800, 600).jpeg().toBuffer()).subarray(0, 1500)],
  ])('refuses %s', async (_, file) => {
    await expect(cleanImage(await file(), options)).rejects.toMatchObject({
      code: 'invalid_image',
    });
  });

  it('refuses a small file that declares a huge picture', async () => {
    const png = await canvas(9, 9).png().toBuffer();
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(20_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    await expect(cleanImage(png, options)).rejects.toMatchObject({ code: 'too_many_pixels' });
  });
});
