import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../../api/client';
import { abandonSession, useSession } from '../../api/session';
import { toast } from '../../ui/toast';
import { t } from './words';

/** Works offline too: someone handing over their phone cannot wait for a network. */
export function signOut(): void {
  abandonSession();
  toast.done(t('signedOut'));
}

export function useDeleteAccount(): UseMutationResult<undefined, Error, void> {
  return useMutation({
    mutationFn: () => api.deleteMe(),
    onSuccess() {
      useSession.setState({ token: null, user: null, deviceKey: undefined });
      toast.done(t('deleted'));
    },
    onError: (error) => toast.error(error),
  });
}
