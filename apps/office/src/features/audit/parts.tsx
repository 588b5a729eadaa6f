import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../../api/hooks';
import { Board } from '../../ui/board';
import { PageLink } from '../../ui/links';
import { AuditTable } from './audit-table';

const A_FEW = 5;

function Actions({ title, subjectId }: { title: string; subjectId?: string }): ReactNode {
  const { t } = useTranslation('audit');
  return (
    <Board
      flush
      title={title}
      action={!subjectId && <PageLink to="/audit">{t('seeAll')}</PageLink>}
    >
      <AuditTable label={title} pages={usePages('listAuditEntries', { subjectId, limit: A_FEW })} />
    </Board>
  );
}

export function RecentActions(): ReactNode {
  const { t } = useTranslation('audit');
  return <Actions title={t('recent')} />;
}

export function HistoryOf({ subjectId }: { subjectId: string }): ReactNode {
  const { t } = useTranslation('audit');
  return <Actions title={t('history')} subjectId={subjectId} />;
}
