import type { Photo } from './shrink-photo';

export async function shrinkPhoto(picked: string, sidePx: number, quality: number): Promise<Photo> {
  const image = new Image();
  image.src = picked;
  await image.decode().finally(() => URL.revokeObjectURL(picked));

  const scale = Math.min(1, sidePx / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  // JPEG has no transparency: without paper under it, a transparent scan would come out black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);

  const file = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', quality));
  if (!file) throw new Error('The photo could not be encoded');
  const uri = URL.createObjectURL(file);
  return { uri, file, sizeBytes: file.size, discard: () => URL.revokeObjectURL(uri) };
}
