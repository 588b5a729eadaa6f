import type { Manager } from '@carpool/contract/places/admin-schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { usePages } from '../../api/hooks';
import { formatTime, nameOfPerson } from '../../i18n/format';
import { ConfirmButton } from '../../ui/confirm-button';
import { PagedTable, type Column } from '../../ui/data-table';
import { PageLink, PersonLink } from '../../ui/links';

/** Every link, or those of one station or one person. */
export function LinksTable(only: { placeId?: string; userId?: string }): ReactNode {
  const { t } = useTranslation('managers');
  const columns: (Column<Manager> | false)[] = [
    !only.userId && {
      title: t('manager'),
      cell: (link) => <PersonLink person={{ ...link, id: link.userId }} />,
    },
    !only.placeId && {
      title: t('station'),
      cell: ({ placeId, placeName }) => <PageLink to={`/places/${placeId}`}>{placeName}</PageLink>,
    },
    !only.placeId && {
      title: t('since'),
      wide: true,
      cell: ({ linkedAt }) => formatTime(linkedAt),
    },
    {
      title: t('unlink.label'),
      actions: true,
      cell: (link) => (
        <ConfirmButton
          {...t('unlink', { returnObjects: true, name: nameOfPerson(link), place: link.placeName })}
          variant="subtle"
          size="compact-sm"
          action={() => api.unlinkManager({ params: { id: link.placeId, userId: link.userId } })}
        />
      ),
    },
  ];
  return (
    <PagedTable
      label={t('tabs.linked')}
      pages={usePages('adminManagers', only)}
      empty={t('empty.linked')}
      keyOf={({ placeId, userId }) => placeId + userId}
      columns={columns.filter((column) => column !== false)}
    />
  );
}
