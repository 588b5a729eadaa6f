import type { Waiting } from '@carpool/contract/office/schemas';
import { Group, SimpleGrid, Text, UnstyledButton } from '@mantine/core';
import { IconArrowRight, IconCheck } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { formatNumber } from '../../i18n/format';

const QUEUES = [
  ['documents', '/documents'],
  ['claims', '/managers'],
  ['reports', '/reports'],
  ['messages', '/messages'],
] as const;

export function QueueTiles({ waiting }: { waiting: Waiting }): ReactNode {
  const { t } = useTranslation('overview');
  return (
    <SimpleGrid minColWidth="min(100%, max(8rem, 20%))" autoFlow="auto-fit">
      {QUEUES.map(([queue, path]) => {
        const count = waiting[queue];
        const Icon = count > 0 ? IconArrowRight : IconCheck;
        return (
          <UnstyledButton
            key={queue}
            component={Link}
            to={path}
            className="board pressable"
            data-paint={count > 0 ? 'sun' : undefined}
            p="sm"
          >
            <Group justify="space-between" gap={0} mb={4}>
              <Text className="figure" fz={36}>
                {formatNumber(count)}
              </Text>
              <Icon stroke={2.25} color={count > 0 ? undefined : 'var(--success)'} />
            </Group>
            <Text size="sm" fw={700}>
              {t(`queues.${queue}`, { count })}
            </Text>
          </UnstyledButton>
        );
      })}
    </SimpleGrid>
  );
}
