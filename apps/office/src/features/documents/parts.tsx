import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../../api/hooks';
import { formatAge } from '../../i18n/format';
import { Queue } from '../../ui/queue';
import { DocumentReview, DocumentStatusPlate } from './document-review';

/** One person's documents. None opens unasked, since they are private. */
export function DocumentsOf({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <Queue
      pages={usePages('listDocumentsToReview', { ownerId: userId })}
      empty={t('noneSent')}
      prompt={t('choose')}
      summarise={({ kind, status, createdAt }) => ({
        title: t(`kinds.${kind}`),
        caption: formatAge(createdAt),
        mark: <DocumentStatusPlate status={status} />,
      })}
    >
      {(document) => <DocumentReview document={document} />}
    </Queue>
  );
}
