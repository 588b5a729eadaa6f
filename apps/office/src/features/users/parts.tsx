import { suspension } from '@carpool/contract/office/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useReply } from '../../api/hooks';
import { nameOfPerson } from '../../i18n/format';
import { ConfirmButton } from '../../ui/confirm-button';

/** Suspends an account, or restores a suspended one. */
export function SuspensionButton({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('users');
  const params = { id: userId };
  const user = useReply('getUser', { params }).data;
  const me = useReply('getMe', {}).data;
  if (!user || user.id === me?.id) return null;
  const wording = { returnObjects: true, name: nameOfPerson(user) } as const;
  return user.suspendedAt ? (
    <ConfirmButton
      key="restore"
      {...t('restore', wording)}
      harmless
      action={() => api.restoreUser({ params })}
    />
  ) : (
    <ConfirmButton
      key="suspend"
      {...t('suspend', wording)}
      note={{ label: t('reason'), maxLength: suspension.shape.reason.unwrap().maxLength }}
      action={(reason) => api.suspendUser({ params, body: { reason } })}
    />
  );
}
