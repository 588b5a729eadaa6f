import type { AdminPlace } from '@carpool/contract/places/admin-schemas';
import type { Place } from '@carpool/rules/place';
import { isStale, outOfStock } from '@carpool/rules/stock';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pages } from '../../api/hooks';
import { nameOfPlace, whereIs } from '../../i18n/format';
import { Board } from '../../ui/board';
import { PagedTable } from '../../ui/data-table';
import { Caption, PageLink } from '../../ui/links';
import { Plate } from '../../ui/plate';

export function PlaceLink({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation('places');
  return (
    <div>
      <PageLink to={`/places/${place.id}`}>{nameOfPlace(place)}</PageLink>
      <Caption>
        {t(`categories.${place.category}`)} · {whereIs(place)}
      </Caption>
    </div>
  );
}

function Stock({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation('places');
  const stated = place.services.filter(({ updatedAt }) => updatedAt);
  if (stated.length === 0)
    return place.services.length > 0 && <Caption>{t('statuses.unconfirmed')}</Caption>;
  const fresh = stated.some((service) => !isStale(service, Date.now()));
  return (
    <Group gap={4}>
      {outOfStock(place).map(({ type }) => (
        <Plate key={type} paint="alarm">
          {t('outOf', { service: t(`services.${type}`) })}
        </Plate>
      ))}
      <Plate paint={fresh ? 'lagoon' : 'sun'}>{t(fresh ? 'fresh' : 'stale')}</Plate>
    </Group>
  );
}

export function PlacesTable({
  pages,
  empty,
}: {
  pages: Pages<AdminPlace>;
  empty: string;
}): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  return (
    <Board flush>
      <PagedTable
        label={t('common:sections.places')}
        pages={pages}
        empty={empty}
        keyOf={({ id }) => id}
        columns={[
          { title: t('place'), cell: (place) => <PlaceLink place={place} /> },
          { title: t('stock'), cell: (place) => <Stock place={place} /> },
          {
            title: t('common:sections.managers'),
            wide: true,
            cell: ({ managerCount }) => managerCount || '–',
          },
        ]}
      />
    </Board>
  );
}
