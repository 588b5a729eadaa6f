import { accountsEndpoints } from '@carpool/contract/accounts/endpoints';
import type { User } from '@carpool/contract/accounts/schemas';
import { createClient } from '@carpool/contract/client';
import { ApiError } from '@carpool/contract/errors';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForeground } from '../platform/foreground';
import { serverUrl } from '../platform/server-address';
import { api } from './client';
import { useLiveAccount, useLiveEvent } from './live';
import { useOnline } from './online';
import { updateUser, useSession } from './session';

/** A failure leaves the stored user in place until the channel next connects. */
const refreshUser = (): void => void api.getMe().then(updateUser, () => undefined);

/** Not through `api`, which would send the token of whoever has signed in since. */
async function revoke(token: string): Promise<void> {
  try {
    await createClient(accountsEndpoints, { baseUrl: serverUrl, token: () => token }).signOut();
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'unauthenticated')) return;
  }
  useSession.setState(({ abandoned }) => ({ abandoned: abandoned.filter((it) => it !== token) }));
}

/**
 * Keeps the stored user's name and roles current, and tells the server of sign-outs, which is what
 * stops their pushes. Mounted once, at the root.
 */
export function useAccountSync(): void {
  useLiveAccount(refreshUser);
  useLiveEvent('account_changed', refreshUser);

  const online = useOnline();
  const visible = useForeground();
  const token = useSession(({ abandoned }) => abandoned[0]);
  useEffect(() => {
    if (token && online && visible) void revoke(token);
  }, [token, online, visible]);
}

export function useRename(): UseMutationResult<User, Error, { displayName: string }> {
  return useMutation({ mutationFn: (body) => api.updateMe({ body }), onSuccess: updateUser });
}
