import { endpoints } from '@carpool/contract/endpoints';
import type { AdminClaim } from '@carpool/contract/places/admin-schemas';
import { formatPhone } from '@carpool/rules/phone';
import { Anchor, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { usePages } from '../../api/hooks';
import { formatAge, formatTime, nameOfPerson } from '../../i18n/format';
import { Board } from '../../ui/board';
import { ConfirmButton } from '../../ui/confirm-button';
import { Facts, Prose } from '../../ui/facts';
import { Caption, PageLink, PersonLink } from '../../ui/links';
import { Queue } from '../../ui/queue';

function ClaimView({ claim }: { claim: AdminClaim }): ReactNode {
  const { t } = useTranslation('managers');
  const { id, placeName, placePhone } = claim;
  const wording = { returnObjects: true, name: nameOfPerson(claim), place: placeName } as const;
  return (
    <Board title={t('claim.title')}>
      <Facts
        facts={[
          [t('claim.from'), <PersonLink person={{ ...claim, id: claim.userId }} />],
          [
            t('station'),
            <>
              <PageLink to={`/places/${claim.placeId}`}>{placeName}</PageLink>
              <Caption>{claim.placeCity}</Caption>
            </>,
          ],
          [
            t('claim.stationPhone'),
            placePhone ? (
              <Anchor href={`tel:${placePhone}`}>{formatPhone(placePhone)}</Anchor>
            ) : (
              t('claim.noPhone')
            ),
          ],
          [t('claim.sentOn'), formatTime(claim.createdAt)],
          [t('claim.reason'), claim.reason],
        ]}
      />
      {claim.note && <Prose>{claim.note}</Prose>}
      {claim.status === 'pending' && (
        <Group justify="flex-end" gap="sm">
          <ConfirmButton
            {...t('reject', wording)}
            note={{
              label: t('claim.optionalReason'),
              maxLength: endpoints.reviewClaim.body.shape.reason.unwrap().maxLength,
            }}
            action={(reason) =>
              api.reviewClaim({ params: { id }, body: { status: 'rejected', reason } })
            }
          />
          <ConfirmButton
            {...t('approve', wording)}
            variant="filled"
            harmless
            action={() => api.reviewClaim({ params: { id }, body: { status: 'approved' } })}
          />
        </Group>
      )}
    </Board>
  );
}

export function ClaimsQueue({ status }: { status: 'pending' | 'rejected' }): ReactNode {
  const { t } = useTranslation('managers');
  return (
    <Queue
      pages={usePages('adminClaims', { status })}
      empty={t(`empty.${status}`)}
      summarise={(claim) => ({
        title: claim.placeName,
        caption: `${nameOfPerson(claim)} · ${formatAge(claim.createdAt)}`,
      })}
    >
      {(claim) => <ClaimView claim={claim} />}
    </Queue>
  );
}
