import { createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { VERSION } from '../../platform/version';
import { ExtractError } from './pbf/elements';
import { progressOf, type Say } from './progress';

/** Several times both countries. A continent would not fit in memory. */
const MAX_BYTES = 600 * 1024 * 1024;
const TOO_LARGE = 'is over 600 MB; cut it down to Benin and Togo with "osmium extract"';

export const nationalExtracts = (baseUrl: string): string[] =>
  ['benin', 'togo'].map((country) => `${baseUrl}/${country}-latest.osm.pbf`);

async function download(url: string, path: string, say: Say): Promise<void> {
  const progress = progressOf(say, `Downloading ${url}`);
  const response = await fetch(url, { headers: { 'user-agent': `carpool/${VERSION}` } });
  const expected = Number(response.headers.get('content-length'));
  const { ok, status, body } = response;
  if (!ok || !body || expected > MAX_BYTES) {
    await body?.cancel();
    throw new ExtractError(
      expected > MAX_BYTES ? TOO_LARGE : `could not be downloaded (HTTP ${status})`,
    );
  }
  await pipeline(async function* () {
    let received = 0;
    for await (const chunk of body as AsyncIterable<Uint8Array>) {
      received += chunk.length;
      if (received > MAX_BYTES) throw new ExtractError(TOO_LARGE);
      if (expected) progress(received / expected);
      yield chunk;
    }
  }, createWriteStream(path));
}

/** The path of a source on this disk. A URL is first downloaded to `downloadTo`. */
export async function fetchSource(source: string, downloadTo: string, say: Say): Promise<string> {
  if (/^https?:\/\//i.test(source)) {
    await download(source, downloadTo, say).catch((error: Error) => {
      if (!(error instanceof TypeError)) throw error;
      const reason = error.cause instanceof Error ? error.cause.message : '';
      throw new ExtractError(`could not be downloaded (${reason || error.message})`);
    });
    return downloadTo;
  }
  const stats = await stat(source).catch(() => undefined);
  if (!stats?.isFile()) throw new ExtractError(stats ? 'is not a file' : 'does not exist');
  if (stats.size > MAX_BYTES) throw new ExtractError(TOO_LARGE);
  return source;
}
