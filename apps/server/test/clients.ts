import type { User } from '@carpool/contract/accounts/schemas';
import { createClient, type Client } from '@carpool/contract/client';
import { endpoints } from '@carpool/contract/endpoints';
import { ApiError } from '@carpool/contract/errors';
import { DEMO_CODE } from '@carpool/rules/sign-in';

export type Api = Client<typeof endpoints>;

export interface TestUser {
  id: string;
  phone: string;
  token: string;
  api: Api;
}

export const apiAt = (baseUrl: string, token?: string): Api =>
  createClient(endpoints, { baseUrl, token: () => token, timeoutMs: 60_000 });

let numbersIssued = 0;
export const newPhone = (): string => `+2290197${String(++numbersIssued).padStart(6, '0')}`;

/** Signs in to a demo server as a person would. */
export async function signInAt(
  baseUrl: string,
  { phone = newPhone(), name = 'Compte test' }: { phone?: string; name?: string } = {},
): Promise<TestUser & { user: User }> {
  const guest = apiAt(baseUrl);
  await guest.requestCode({ body: { phone } });
  const { token, user } = await guest.verifyCode({ body: { phone, code: DEMO_CODE } });
  const api = apiAt(baseUrl, token);
  const named = user.displayName ? user : await api.updateMe({ body: { displayName: name } });
  return { id: user.id, phone: user.phone, token, api, user: named };
}

/** The code with which a call is refused, or `accepted`. */
export const refusal = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'accepted',
    (error: unknown) => (error instanceof ApiError ? error.code : Promise.reject(error as Error)),
  );
