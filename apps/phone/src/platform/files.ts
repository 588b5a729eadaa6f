import { Directory, File, Paths } from 'expo-file-system';

const folder = new Directory(Paths.document, 'store');

const fileNamed = (name: string): File => new File(folder, encodeURIComponent(name));

/** The last step of a write, which the app may not have lived to take. */
function putInPlace(key: string): void {
  const whole = fileNamed(`${key}.whole`);
  if (whole.exists) whole.moveSync(fileNamed(key), { overwrite: true });
}

export function storedFile(key: string): File {
  putInPlace(key);
  return fileNamed(key);
}

/**
 * A flat battery must leave the old text or the new. Expo replaces a file by deleting it and then
 * renaming, so the new text first takes a name that says it is whole.
 */
export function writeStoredFile(key: string, text: string): void {
  folder.create({ idempotent: true });
  putInPlace(key);
  const partial = fileNamed(`${key}.partial`);
  partial.create({ overwrite: true });
  partial.write(text);
  partial.moveSync(fileNamed(`${key}.whole`));
  putInPlace(key);
}

export function removeStoredFile(key: string): void {
  const file = storedFile(key);
  if (file.exists) file.delete();
}
