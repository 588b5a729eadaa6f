import { Directory, File, Paths } from 'expo-file-system';

const folder = new Directory(Paths.document, 'store');

export const storedFile = (key: string): File => new File(folder, encodeURIComponent(key));

/** Writes beside the file and then renames, so that a flat battery never leaves half a file. */
export function writeStoredFile(key: string, text: string): void {
  folder.create({ idempotent: true });
  const partial = storedFile(`${key}.partial`);
  partial.create({ overwrite: true });
  partial.write(text);
  partial.moveSync(storedFile(key), { overwrite: true });
}

export function removeStoredFile(key: string): void {
  const file = storedFile(key);
  if (file.exists) file.delete();
}
