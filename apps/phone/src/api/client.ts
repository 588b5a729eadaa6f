import { createClient } from '@carpool/contract/client';
import { endpoints } from '@carpool/contract/endpoints';
import { ApiError, NetworkError } from '@carpool/contract/errors';
import { serverUrl } from '../platform/server-address';
import { reportReachable, useConnection } from './online';
import { noteServerTime } from './server-clock';
import { currentToken, endSession } from './session';

/**
 * Runs a request to our server: it fails at once without a network, keeps the online state true,
 * and ends a session that the server no longer knows.
 */
export async function request<T>(send: () => Promise<T>, signal?: AbortSignal): Promise<T> {
  if (!useConnection.getState().connected) throw new NetworkError('No connection');
  const token = currentToken();
  try {
    const reply = await send();
    reportReachable(true);
    // What was meant for someone who has since signed out must not reach the next user's cache.
    if (reply && token && token !== currentToken()) throw new ApiError('unauthenticated');
    return reply;
  } catch (error) {
    if (!signal?.aborted) reportReachable(!(error instanceof NetworkError));
    const refused = error instanceof ApiError && error.code === 'unauthenticated';
    if (refused && token && token === currentToken()) endSession();
    throw error;
  }
}

const client = createClient(endpoints, {
  baseUrl: serverUrl,
  token: currentToken,
  async fetch(url, init) {
    const response = await fetch(url, init);
    noteServerTime(response.headers);
    return response;
  },
});

type Call = (input?: { signal?: AbortSignal }) => Promise<unknown>;

/** One typed function for each endpoint of the contract. */
export const api = Object.fromEntries(
  Object.entries(client).map(([name, call]): [string, Call] => [
    name,
    (input) => request(() => (call as Call)(input), input?.signal),
  ]),
) as unknown as typeof client;
