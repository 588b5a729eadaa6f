import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddressChoice } from '../../ui/address-state';
import { Board } from '../../ui/board';
import { Choice } from '../../ui/choice';
import { Page } from '../../ui/page';
import { ClaimsQueue } from './claims-queue';
import { LinkForm } from './link-form';
import { LinksTable } from './links-table';

const TABS = ['pending', 'linked', 'rejected'] as const;

export function ManagersPage(): ReactNode {
  const { t } = useTranslation(['managers', 'common']);
  const [tab, setTab] = useAddressChoice('tab', TABS);
  return (
    <Page
      title={t('common:sections.managers')}
      lead={t('lead')}
      actions={
        <Choice
          label={t('common:show')}
          options={TABS}
          labelOf={(option) => t(`tabs.${option}`)}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'linked' ? (
        <>
          <Board title={t('link.title')}>
            <LinkForm />
          </Board>
          <Board flush>
            <LinksTable />
          </Board>
        </>
      ) : (
        <ClaimsQueue status={tab} />
      )}
    </Page>
  );
}
