import { NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../../api/hooks';
import { useAddressText } from '../../ui/address-state';
import { Board } from '../../ui/board';
import { Page } from '../../ui/page';
import { AuditTable } from './audit-table';

export function AuditPage(): ReactNode {
  const { t } = useTranslation(['audit', 'common']);
  const [action, setAction] = useAddressText('action');
  const actions = Object.entries(t('actions', { returnObjects: true }))
    .map(([value, label]) => ({ value, label }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return (
    <Page
      title={t('common:sections.audit')}
      lead={t('lead')}
      actions={
        <NativeSelect
          aria-label={t('what')}
          data={[{ value: '', label: t('allActions') }, ...actions]}
          value={action}
          onChange={(event) => setAction(event.currentTarget.value)}
        />
      }
    >
      <Board flush>
        <AuditTable
          label={t('common:sections.audit')}
          pages={usePages('listAuditEntries', { action: action || undefined })}
        />
      </Board>
    </Page>
  );
}
