import { open, type FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import Pbf from 'pbf';
import { ExtractError, FIELD, REQUIRED_FEATURES } from './elements';

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
/** Blocks that inflate on other threads while this one decodes. */
const READ_AHEAD = 4;
const NOT_PBF = 'is not an OpenStreetMap PBF file (.osm.pbf)';
const CUT_SHORT = 'is cut short; download it again';

interface Blob {
  type: string;
  position: number;
  size: number;
}

async function read(file: FileHandle, position: number, size: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(size), 0, size, position);
  return buffer.subarray(0, bytesRead);
}

/** Walks the file's table of contents, which finds most damage before any real work is done. */
async function listBlobs(file: FileHandle, fileSize: number): Promise<Blob[]> {
  if ((await read(file, 6, 9)).toString() !== 'OSMHeader') throw new ExtractError(NOT_PBF);
  const blobs: Blob[] = [];
  for (let position = 0; position < fileSize;) {
    if (position + 4 > fileSize) throw new ExtractError(CUT_SHORT);
    const headerSize = (await read(file, position, 4)).readUInt32BE();
    if (headerSize > MAX_HEADER_BYTES) throw new RangeError('a block header is too large');
    const blob = { type: '', position: position + 4 + headerSize, size: 0 };
    if (blob.position > fileSize) throw new ExtractError(CUT_SHORT);
    const header = new Pbf(await read(file, position + 4, headerSize));
    header.readFields((field) => {
      if (field === FIELD.blobHeader.type) blob.type = header.readString();
      else if (field === FIELD.blobHeader.size) blob.size = header.readVarint();
    });
    if (!(blob.size > 0 && blob.size <= MAX_BLOCK_BYTES)) throw new RangeError('bad block size');
    if (!/^OSM(Header|Data)$/.test(blob.type)) throw new RangeError('unknown kind of block');
    position = blob.position + blob.size;
    if (position > fileSize) throw new ExtractError(CUT_SHORT);
    blobs.push(blob);
  }
  return blobs;
}

async function unpack(file: FileHandle, { position, size }: Blob): Promise<Uint8Array> {
  const blob = new Pbf(await read(file, position, size));
  const parts = new Map<number, Uint8Array>();
  blob.readFields((field) => {
    if (field !== FIELD.blob.rawSize) parts.set(field, blob.readBytes());
  });
  const [raw, zlib] = [parts.get(FIELD.blob.raw), parts.get(FIELD.blob.zlib)];
  if (raw) return raw;
  if (!zlib) throw new ExtractError('is not compressed with zlib; rewrite it with "osmium cat"');
  return promisify(inflate)(zlib, { maxOutputLength: MAX_BLOCK_BYTES, chunkSize: 256 * 1024 });
}

function checkFeatures(bytes: Uint8Array): void {
  const header = new Pbf(bytes);
  header.readFields((field) => {
    if (field !== FIELD.header.requiredFeature) return;
    const feature = header.readString();
    if (!REQUIRED_FEATURES.includes(feature)) {
      throw new ExtractError(`needs "${feature}"; use a plain extract of current data`);
    }
  });
}

/** A file's data blocks from the last to the first, each with the share of the file now read. */
export async function* blocksBackwards(
  path: string,
): AsyncGenerator<{ bytes: Uint8Array; done: number }> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const [header, ...blobs] = await listBlobs(file, size);
    if (!header) throw new ExtractError(NOT_PBF);
    checkFeatures(await unpack(file, header));

    const start = (blob: Blob): Promise<{ bytes: Uint8Array; done: number }> => {
      const block = unpack(file, blob).then((bytes) => ({ bytes, done: 1 - blob.position / size }));
      // A failure is thrown when its turn comes, and must not count as unhandled until then.
      block.catch(() => undefined);
      return block;
    };
    const ahead: ReturnType<typeof start>[] = [];
    for (const blob of blobs.reverse()) {
      if (ahead.push(start(blob)) > READ_AHEAD) yield* ahead.splice(0, 1);
    }
    yield* ahead;
  } finally {
    await file.close();
  }
}
