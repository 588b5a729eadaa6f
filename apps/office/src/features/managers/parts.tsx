import type { AdminPlace } from '@carpool/contract/places/admin-schemas';
import { Box, Divider } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Board } from '../../ui/board';
import { LinkForm } from './link-form';
import { LinksTable } from './links-table';

export function ManagersOf({ place }: { place: AdminPlace }): ReactNode {
  const { t } = useTranslation();
  return (
    <Board flush title={t('sections.managers')}>
      <LinksTable placeId={place.id} />
      <Divider />
      <Box p="md">
        <LinkForm station={place} />
      </Box>
    </Board>
  );
}

export function StationsOf({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('managers');
  return (
    <Board flush title={t('stationsManaged')}>
      <LinksTable userId={userId} />
    </Board>
  );
}
