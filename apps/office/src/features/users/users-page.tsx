import { USER_GROUPS } from '@carpool/contract/office/schemas';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../../api/hooks';
import { formatTime } from '../../i18n/format';
import { useAddressText } from '../../ui/address-state';
import { Board } from '../../ui/board';
import { PagedTable } from '../../ui/data-table';
import { PersonLink } from '../../ui/links';
import { Page } from '../../ui/page';
import { SearchField } from '../../ui/search-field';
import { useTabs } from '../../ui/use-tabs';
import { Standing } from './standing';

export function UsersPage(): ReactNode {
  const { t } = useTranslation(['users', 'common']);
  const [q, setQ] = useAddressText('q');
  const [group, tabs] = useTabs('group', USER_GROUPS, (option) => t(`groups.${option}`));
  return (
    <Page title={t('common:sections.users')} lead={t('lead')}>
      <Group gap="sm">
        <SearchField label={t('search')} initial={q} onSearch={setQ} />
        {tabs}
      </Group>
      <Board flush>
        <PagedTable
          label={t('common:sections.users')}
          pages={usePages('listUsers', { q, group })}
          empty={t(q ? 'noMatch' : 'empty')}
          keyOf={({ id }) => id}
          columns={[
            { title: t('person'), cell: (account) => <PersonLink person={account} /> },
            { title: t('standing'), cell: (account) => <Standing account={account} /> },
            { title: t('joined'), wide: true, cell: ({ createdAt }) => formatTime(createdAt) },
          ]}
        />
      </Board>
    </Page>
  );
}
