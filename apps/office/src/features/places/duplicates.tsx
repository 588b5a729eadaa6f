import type { AdminPlace } from '@carpool/contract/places/admin-schemas';
import { formatHours } from '@carpool/contract/places/hours-text';
import { distanceM } from '@carpool/rules/geo';
import { formatPhone } from '@carpool/rules/phone';
import type { Place } from '@carpool/rules/place';
import { Box, Divider, Group, Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useReply } from '../../api/hooks';
import { formatNumber, nameOfPlace } from '../../i18n/format';
import { currentLanguage } from '../../i18n/i18n';
import { Board } from '../../ui/board';
import { ConfirmButton } from '../../ui/confirm-button';
import { DataTable } from '../../ui/data-table';
import { Caption } from '../../ui/links';
import { PlacePicker } from '../../ui/place-picker';
import { Empty, Loaded } from '../../ui/states';
import { PlaceLink } from './places-table';

const metresBetween = (a: Place, b: Place): string =>
  `${formatNumber(Math.round(distanceM(a, b)))} m`;

/** What tells two places of the same name apart. */
function Particulars({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation('places');
  const known = [
    place.brand,
    place.address,
    place.phone && formatPhone(place.phone),
    place.hours && formatHours(place.hours, currentLanguage()),
    place.services.map(({ type }) => t(`services.${type}`)).join(', '),
  ];
  return <Caption>{known.filter(Boolean).join(' · ')}</Caption>;
}

function MergeButton({
  kept,
  duplicate,
  label,
  onMerged,
}: {
  kept: Place;
  duplicate: Place;
  label: string;
  onMerged?: () => void;
}): ReactNode {
  const { t } = useTranslation('places');
  return (
    <ConfirmButton
      {...t('merge', {
        returnObjects: true,
        kept: nameOfPlace(kept),
        duplicate: nameOfPlace(duplicate),
        distance: metresBetween(kept, duplicate),
      })}
      label={label}
      size="compact-sm"
      action={() =>
        api
          .mergePlaces({ params: { id: kept.id }, body: { duplicateId: duplicate.id } })
          .then(onMerged)
      }
    />
  );
}

/** Every likely pair, with a choice of which to keep. */
export function Duplicates(): ReactNode {
  const { t } = useTranslation('places');
  const side = (kept: Place, duplicate: Place): ReactNode => (
    <Stack gap={4} align="flex-start" pb={4}>
      <PlaceLink place={kept} />
      <Particulars place={kept} />
      <MergeButton kept={kept} duplicate={duplicate} label={t('duplicates.keep')} />
    </Stack>
  );
  return (
    <Board flush>
      <Loaded query={useReply('duplicatePlaces', {})}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty>{t('duplicates.none')}</Empty>
          ) : (
            <DataTable
              label={t('tabs.duplicates')}
              rows={items}
              keyOf={({ a, b }) => a.id + b.id}
              columns={[
                { title: t('place'), cell: ({ a, b }) => side(a, b) },
                { title: t('duplicates.twin'), cell: ({ a, b }) => side(b, a) },
                {
                  title: t('duplicates.distance'),
                  wide: true,
                  cell: ({ a, b }) => metresBetween(a, b),
                },
              ]}
            />
          )
        }
      </Loaded>
    </Board>
  );
}

/** Folds other places into this one: those that look alike, or any that is searched for. */
export function DuplicatesOf({ place }: { place: AdminPlace }): ReactNode {
  const { t } = useTranslation('places');
  const [picked, setPicked] = useState<AdminPlace | null>(null);
  const pairs = useReply('duplicatePlaces', { query: { placeId: place.id } }).data?.items ?? [];
  const likely = pairs.map(({ a, b }) => (a.id === place.id ? b : a));
  const candidates =
    picked && !likely.some(({ id }) => id === picked.id) ? [picked, ...likely] : likely;
  return (
    <Board title={t('tabs.duplicates')}>
      <PlacePicker
        key={place.revision}
        label={t('duplicates.find')}
        exceptId={place.id}
        value={picked}
        onChange={setPicked}
      />
      {candidates.map((duplicate) => (
        <Box key={duplicate.id}>
          <Divider mb="sm" />
          <Group justify="space-between" gap="xs">
            <PlaceLink place={duplicate} />
            <MergeButton
              kept={place}
              duplicate={duplicate}
              label={t('duplicates.mergeHere')}
              onMerged={() => setPicked(null)}
            />
          </Group>
        </Box>
      ))}
    </Board>
  );
}
