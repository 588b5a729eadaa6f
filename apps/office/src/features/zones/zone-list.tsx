import type { Zone } from '@carpool/contract/zones/schemas';
import { Center, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { Empty } from '../../ui/states';

const MAX_LISTED = 100;

const LimitSign = ({ limitKmh }: { limitKmh: number }): ReactNode => (
  <Center
    component="span"
    w={40}
    h={40}
    fz={13}
    fw={800}
    bg="var(--onAlarm)"
    c="var(--onPaint)"
    bd="4px solid var(--alarm)"
    bdrs="50%"
  >
    {limitKmh}
  </Center>
);

export function ZoneList({
  zones,
  onChoose,
}: {
  zones: Zone[];
  onChoose: (zone: Zone) => void;
}): ReactNode {
  const { t } = useTranslation('zones');
  if (zones.length === 0) return <Empty>{t('empty')}</Empty>;
  return (
    <Stack gap={0} mah={{ base: 320, md: 'calc(100dvh - 17rem)' }} style={{ overflowY: 'auto' }}>
      {zones.slice(0, MAX_LISTED).map((zone) => (
        <ListRow
          key={zone.id}
          title={zone.name || t(`shapes.${zone.geometry.type}`)}
          caption={t(`sources.${zone.source}`)}
          mark={<LimitSign limitKmh={zone.limitKmh} />}
          onClick={() => onChoose(zone)}
        />
      ))}
      {zones.length > MAX_LISTED && <Empty>{t('tooMany')}</Empty>}
    </Stack>
  );
}
