import { pathOf, refusalOf } from '@carpool/contract/client';
import type { Endpoint, Output } from '@carpool/contract/endpoint';
import { NetworkError } from '@carpool/contract/errors';
import { MINUTE_MS } from '@carpool/rules/time';
import { serverUrl } from '../platform/server-address';
import { request } from './client';
import { currentToken } from './session';

interface Upload {
  fields: Record<string, string>;
  file: Blob;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Room for a few hundred kilobytes on a 2G link. */
const TIMEOUT_MS = 3 * MINUTE_MS;

function send(endpoint: Endpoint, { fields, file, onProgress, signal }: Upload): Promise<string> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', file);
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(endpoint.method, serverUrl + pathOf(endpoint, {}));
    xhr.setRequestHeader('authorization', `Bearer ${currentToken()}`);
    xhr.timeout = TIMEOUT_MS;
    xhr.upload.onprogress = ({ loaded, total }) => total > 0 && onProgress(loaded / total);
    xhr.onload = () =>
      xhr.status < 300 ? resolve(xhr.responseText) : reject(refusalOf(xhr.responseText));
    xhr.onerror = xhr.ontimeout = xhr.onabort = () => reject(new NetworkError('No connection'));
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(body);
  });
}

/** Sends a file through XMLHttpRequest, since `fetch` reports no progress. */
export async function upload<E extends Endpoint>(endpoint: E, input: Upload): Promise<Output<E>> {
  return JSON.parse(await request(() => send(endpoint, input), input.signal)) as Output<E>;
}
