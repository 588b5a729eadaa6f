import type { User } from '@carpool/contract/accounts/schemas';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from './client';
import { useLiveAccount, useLiveEvent } from './live';
import { updateUser } from './session';

/** A failure leaves the stored user in place until the channel next connects. */
const refreshUser = (): void => void api.getMe().then(updateUser, () => undefined);

/** Keeps the stored user's name and roles current. Mounted once, at the root. */
export function useAccountSync(): void {
  useLiveAccount(refreshUser);
  useLiveEvent('account_changed', refreshUser);
}

export function useRename(): UseMutationResult<User, Error, { displayName: string }> {
  return useMutation({ mutationFn: (body) => api.updateMe({ body }), onSuccess: updateUser });
}
