import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import logo from './logo.svg';

export function Brand(): ReactNode {
  const { t } = useTranslation();
  return (
    <Group gap="xs" wrap="nowrap">
      <img src={logo} alt="" width={44} height={44} />
      <div>
        <Text className="sign" fz="min(1.25rem, 7.5vw)" lh={1.1}>
          En Route
        </Text>
        <Text fz="min(0.8125rem, 6vw)" fw={700}>
          {t('backOffice')}
        </Text>
      </div>
    </Group>
  );
}
