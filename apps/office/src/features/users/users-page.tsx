import { USER_GROUPS } from '@carpool/contract/office/schemas';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../../api/hooks';
import { formatTime } from '../../i18n/format';
import { useAddressChoice, useAddressText } from '../../ui/address-state';
import { Board } from '../../ui/board';
import { Choice } from '../../ui/choice';
import { PagedTable } from '../../ui/data-table';
import { PersonLink } from '../../ui/links';
import { Page } from '../../ui/page';
import { SearchField } from '../../ui/search-field';
import { Standing } from './standing';

export function UsersPage(): ReactNode {
  const { t } = useTranslation(['users', 'common']);
  const [q, setQ] = useAddressText('q');
  const [group, setGroup] = useAddressChoice('group', USER_GROUPS);
  return (
    <Page title={t('common:sections.users')} lead={t('lead')}>
      <Group gap="sm">
        <SearchField label={t('search')} initial={q} onSearch={setQ} />
        <Choice
          label={t('common:show')}
          options={USER_GROUPS}
          labelOf={(option) => t(`groups.${option}`)}
          value={group}
          onChange={setGroup}
        />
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
