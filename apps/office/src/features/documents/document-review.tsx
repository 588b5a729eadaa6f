import {
  documentReview,
  type DocumentStatus,
  type DocumentToReview,
} from '@carpool/contract/drivers/schemas';
import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, FILE_TIMEOUT_MS } from '../../api/client';
import { useReply } from '../../api/hooks';
import { formatTime } from '../../i18n/format';
import { Board } from '../../ui/board';
import { ConfirmButton } from '../../ui/confirm-button';
import { Facts } from '../../ui/facts';
import { PersonLink } from '../../ui/links';
import { Plate, type Paint } from '../../ui/plate';
import { Empty, Loaded } from '../../ui/states';
import { useAction } from '../../ui/use-action';
import { DocumentPhoto } from './document-photo';

const PAINTS: Record<DocumentStatus, Paint> = {
  pending: 'sun',
  approved: 'lagoon',
  rejected: 'alarm',
};

export function DocumentStatusPlate({ status }: { status: DocumentStatus }): ReactNode {
  const { t } = useTranslation('documents');
  return <Plate paint={PAINTS[status]}>{t(`statuses.${status}`)}</Plate>;
}

export function DocumentReview({ document }: { document: DocumentToReview }): ReactNode {
  const { t } = useTranslation('documents');
  const { id, kind, status, hasFile, reviewedAt } = document;
  const photo = useReply(
    'documentFile',
    { params: { id }, timeoutMs: FILE_TIMEOUT_MS },
    { enabled: hasFile, staleTime: 'static', gcTime: 0 },
  );
  const review = (decision: 'approved' | 'rejected', reason?: string): Promise<unknown> =>
    api.reviewDocument({
      params: { id },
      body: { status: decision, reason, expectedStatus: status },
    });
  const approve = useAction(() => review('approved'), t('approved'));
  const refusal = status === 'approved' ? 'revoke' : 'reject';

  return (
    <Board title={t(`kinds.${kind}`)} action={<DocumentStatusPlate status={status} />}>
      <Facts
        facts={[
          [t('sentBy'), <PersonLink person={document.owner} />],
          [t('sentOn'), formatTime(document.createdAt)],
          [t('reviewedOn'), reviewedAt && formatTime(reviewedAt)],
          [t('reason'), document.reason],
        ]}
      />
      {hasFile ? (
        <Loaded query={photo}>
          {(image) => <DocumentPhoto image={image} label={t(`kinds.${kind}`)} />}
        </Loaded>
      ) : (
        <Empty>{t('erased')}</Empty>
      )}
      <Group justify="flex-end" gap="sm">
        {status !== 'rejected' && (
          <ConfirmButton
            label={t(`${refusal}.label`)}
            question={t(`${refusal}.question`)}
            consequence={t(
              refusal === 'revoke' && kind === 'licence' ? 'revoke.licence' : 'reject.consequence',
            )}
            note={{
              label: t('reason'),
              required: true,
              maxLength: documentReview.shape.reason.unwrap().unwrap().maxLength,
              suggestions: Object.values(t('reasons', { returnObjects: true })),
            }}
            action={(reason) => review('rejected', reason)}
            done={t(`${refusal}.done`)}
          />
        )}
        {status !== 'approved' && hasFile && (
          <Button
            disabled={!photo.data}
            loading={approve.isPending}
            // The second click of a double click would approve the next document unseen.
            onClick={({ detail }) => detail < 2 && approve.mutate()}
          >
            {t('approve')}
          </Button>
        )}
      </Group>
    </Board>
  );
}
