import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { storeToken } from '../../api/token';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation('signIn');
  // Someone leaving a shared computer must be able to, with or without a connection.
  const signOut = useMutation({
    mutationFn: () => api.signOut({ timeoutMs: 3000 }).finally(() => storeToken(null)),
  });
  return (
    <Button
      variant="default"
      mr={3}
      mb={3}
      loading={signOut.isPending}
      onClick={() => signOut.mutate()}
    >
      {t('signOut')}
    </Button>
  );
}
