import type { AdminPlace } from '@carpool/contract/places/admin-schemas';
import { Button, Group, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { api } from '../../api/client';
import { useReply } from '../../api/hooks';
import { nameOfPlace, whereIs } from '../../i18n/format';
import { ConfirmButton } from '../../ui/confirm-button';
import { Page } from '../../ui/page';
import { Notice, Plate } from '../../ui/plate';
import { Loaded } from '../../ui/states';
import { useAction } from '../../ui/use-action';
import { HistoryOf } from '../audit/parts';
import { ManagersOf } from '../managers/parts';
import { DuplicatesOf } from './duplicates';
import { PlaceForm } from './place-form';
import { PlacePhotos } from './place-photos';

function PlaceView({ place }: { place: AdminPlace }): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const params = { id: place.id };
  const reopen = useAction(() => api.reopenPlace({ params }), t('reopen.done'));
  return (
    <Page
      title={nameOfPlace(place)}
      parent={{ to: '/places', label: t('common:sections.places') }}
      lead={
        <Group gap="xs">
          {whereIs(place)}
          <Plate>{t(`sources.${place.source}`)}</Plate>
        </Group>
      }
      actions={
        place.closed ? (
          <Button loading={reopen.isPending} onClick={() => reopen.mutate()}>
            {t('reopen.label')}
          </Button>
        ) : (
          <ConfirmButton
            {...t('close', { returnObjects: true, name: nameOfPlace(place) })}
            action={() => api.closePlace({ params })}
          />
        )
      }
    >
      {place.closed ? (
        <Notice>{t('closedNotice')}</Notice>
      ) : (
        <>
          <PlaceForm place={place} />
          <SimpleGrid cols={{ base: 1, lg: 2 }} style={{ alignItems: 'start' }}>
            <ManagersOf place={place} />
            <Stack>
              <PlacePhotos place={place} />
              <DuplicatesOf place={place} />
            </Stack>
          </SimpleGrid>
        </>
      )}
      <HistoryOf subjectId={place.id} />
    </Page>
  );
}

export function PlacePage(): ReactNode {
  const { id = '' } = useParams();
  return (
    <Loaded query={useReply('adminPlace', { params: { id } })}>
      {(place) => <PlaceView key={place.id} place={place} />}
    </Loaded>
  );
}

export function NewPlacePage(): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  return (
    <Page
      title={t('new')}
      lead={t('newLead')}
      parent={{ to: '/places', label: t('common:sections.places') }}
    >
      <PlaceForm />
    </Page>
  );
}
