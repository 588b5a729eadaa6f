import { DOCUMENT_KINDS } from '@carpool/contract/drivers/schemas';
import type { ReactNode } from 'react';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { DocumentCard } from './document-card';
import { useDocuments } from './queries';
import { standingOf } from './standing';
import { useT } from './words';

export function DocumentsTab(): ReactNode {
  const t = useT();
  return (
    <Loaded query={useDocuments()}>
      {(documents) => (
        <>
          <Text variant="caption" color="textMuted">
            {t('privacy')}
          </Text>
          {DOCUMENT_KINDS.map((kind) => (
            <DocumentCard key={kind} kind={kind} {...standingOf(documents, kind)} />
          ))}
        </>
      )}
    </Loaded>
  );
}
