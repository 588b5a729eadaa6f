import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Board } from '../../ui/board';
import { Page } from '../../ui/page';
import { useTabs } from '../../ui/use-tabs';
import { ClaimsQueue } from './claims-queue';
import { LinkForm } from './link-form';
import { LinksTable } from './links-table';

const TABS = ['pending', 'linked', 'rejected'] as const;

export function ManagersPage(): ReactNode {
  const { t } = useTranslation(['managers', 'common']);
  const [tab, tabs] = useTabs('tab', TABS, (option) => t(`tabs.${option}`));
  return (
    <Page title={t('common:sections.managers')} lead={t('lead')} actions={tabs}>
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
