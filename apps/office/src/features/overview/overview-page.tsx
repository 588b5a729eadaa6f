import type { Overview } from '@carpool/contract/office/schemas';
import { Group, Progress, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReply } from '../../api/hooks';
import { formatNumber } from '../../i18n/format';
import { Board } from '../../ui/board';
import { Figures } from '../../ui/facts';
import { PageLink } from '../../ui/links';
import { Page } from '../../ui/page';
import { Loaded } from '../../ui/states';
import { RecentActions } from '../audit/parts';
import { useWaiting } from './queries';
import { QueueTiles } from './queue-tiles';

function FreshStock({ stations, freshStations }: Overview): ReactNode {
  const { t } = useTranslation('overview');
  return (
    <Board title={t('fresh.title')}>
      <Group gap="xs" align="baseline">
        <Text className="figure" fz={36}>
          {formatNumber(freshStations)}
        </Text>
        <Text size="sm">{t('fresh.outOf', { count: stations })}</Text>
      </Group>
      <Progress
        aria-label={t('fresh.title')}
        value={stations && Math.round((100 * freshStations) / stations)}
        size={16}
        radius={3}
        color="var(--lagoon)"
        bg="var(--wall)"
        bd="2px solid var(--outline)"
      />
      <Text size="sm" c="dimmed">
        {t('fresh.explanation')} <PageLink to="/managers?tab=linked">{t('fresh.action')}</PageLink>
      </Text>
    </Board>
  );
}

function Size({ places, users, upcomingTrips }: Overview): ReactNode {
  const { t } = useTranslation('overview');
  return (
    <Board title={t('service.title')}>
      <Figures
        figures={[
          [t('service.places'), places],
          [t('service.users'), users],
          [t('service.trips'), upcomingTrips],
        ]}
      />
      <Text size="sm" c="dimmed">
        {t('service.missing')} <PageLink to="/places/new">{t('service.action')}</PageLink>
      </Text>
    </Board>
  );
}

export function OverviewPage(): ReactNode {
  const { t } = useTranslation(['overview', 'common']);
  const waiting = useWaiting().data;
  const count = Object.values(waiting ?? {}).reduce((sum, each) => sum + each, 0);
  return (
    <Page
      title={t('common:sections.overview')}
      lead={waiting && (count > 0 ? t('waiting', { count }) : t('nothingWaiting'))}
    >
      {waiting && <QueueTiles waiting={waiting} />}
      <Loaded query={useReply('getOverview', {})}>
        {(overview) => (
          <SimpleGrid cols={{ base: 1, sm: 2 }}>
            <FreshStock {...overview} />
            <Size {...overview} />
          </SimpleGrid>
        )}
      </Loaded>
      <RecentActions />
    </Page>
  );
}
