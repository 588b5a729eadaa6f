import type { Overview } from '@carpool/contract/office/schemas';
import { Group, Progress, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n/format';
import { Board } from '../../ui/board';
import { Figures } from '../../ui/facts';
import { PageLink } from '../../ui/links';
import { Page } from '../../ui/page';
import { Loaded } from '../../ui/states';
import { RecentActions } from '../audit/parts';
import { useOverview } from './queries';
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

export function OverviewPage(): ReactNode {
  const { t } = useTranslation(['overview', 'common']);
  const overview = useOverview();
  const waiting = Object.values(overview.data?.waiting ?? {}).reduce(
    (sum, count) => sum + count,
    0,
  );
  return (
    <Page
      title={t('common:sections.overview')}
      lead={overview.data && (waiting > 0 ? t('waiting', { count: waiting }) : t('nothingWaiting'))}
    >
      <Loaded query={overview}>
        {(data) => (
          <Stack>
            <QueueTiles waiting={data.waiting} />
            <SimpleGrid cols={{ base: 1, sm: 2 }}>
              <FreshStock {...data} />
              <Board title={t('service.title')}>
                <Figures
                  figures={[
                    [t('service.places'), data.places],
                    [t('service.users'), data.users],
                    [t('service.trips'), data.upcomingTrips],
                  ]}
                />
                <Text size="sm" c="dimmed" mt="auto">
                  {t('service.missing')} <PageLink to="/places/new">{t('service.action')}</PageLink>
                </Text>
              </Board>
            </SimpleGrid>
            <RecentActions />
          </Stack>
        )}
      </Loaded>
    </Page>
  );
}
