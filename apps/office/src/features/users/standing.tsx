import type { Account } from '@carpool/contract/office/schemas';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Plate } from '../../ui/plate';

export function Standing({ account: { roles, suspendedAt } }: { account: Account }): ReactNode {
  const { t } = useTranslation('users');
  // Everyone is a passenger, so it is worth saying only of those who are nothing else.
  const shown = roles.length > 1 ? roles.filter((role) => role !== 'passenger') : roles;
  return (
    <Group gap={4}>
      {suspendedAt && <Plate paint="alarm">{t('suspended')}</Plate>}
      {shown.map((role) => (
        <Plate key={role} paint={role === 'passenger' ? 'plain' : 'lagoon'}>
          {t(`roles.${role}`)}
        </Plate>
      ))}
    </Group>
  );
}
