import { File } from 'expo-file-system';
import { Image } from 'react-native-compressor';

export interface Photo {
  /** For showing it. */
  uri: string;
  /** For a multipart request. */
  file: Blob;
  sizeBytes: number;
  /** Erases the copies that were made. */
  discard: () => void;
}

/** A JPEG no larger than the given side, from the picker's copy of a photo. */
export async function shrinkPhoto(picked: string, sidePx: number, quality: number): Promise<Photo> {
  const uri = await Image.compress(picked, {
    // On Android, 'manual' decodes every pixel first: 200 MB for a 50-megapixel camera.
    compressionMethod: 'auto',
    maxWidth: sidePx,
    maxHeight: sidePx,
    quality,
    output: 'jpg',
  });
  return {
    uri,
    // React Native's FormData takes this description and streams the file from disk.
    file: { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob,
    sizeBytes: new File(uri).size,
    discard() {
      for (const copy of [new File(picked), new File(uri)]) if (copy.exists) copy.delete();
    },
  };
}
