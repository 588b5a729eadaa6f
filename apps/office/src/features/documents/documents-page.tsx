import { DOCUMENT_STATUSES } from '@carpool/contract/drivers/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../../api/hooks';
import { formatAge, nameOfPerson } from '../../i18n/format';
import { Page } from '../../ui/page';
import { Queue } from '../../ui/queue';
import { useTabs } from '../../ui/use-tabs';
import { DocumentReview } from './document-review';

export function DocumentsPage(): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const [status, tabs] = useTabs('status', DOCUMENT_STATUSES, (option) => t(`tabs.${option}`));
  const pages = usePages('listDocumentsToReview', { status });
  return (
    <Page title={t('common:sections.documents')} lead={t('lead')} actions={tabs}>
      <Queue
        pages={pages}
        empty={t(`empty.${status}`)}
        summarise={({ owner, kind, createdAt }) => ({
          title: nameOfPerson(owner),
          caption: `${t(`kinds.${kind}`)} · ${formatAge(createdAt)}`,
        })}
      >
        {(document) => <DocumentReview document={document} />}
      </Queue>
    </Page>
  );
}
