import { SERVICE_TYPES, type PlaceService } from '@carpool/rules/place';
import { Checkbox, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../../i18n/format';
import type { PlaceFormState } from './place-values';

export function ServicesField({
  form,
  stated,
}: {
  form: PlaceFormState;
  stated: PlaceService[];
}): ReactNode {
  const { t } = useTranslation('places');
  const describe = ({ status, updatedAt }: PlaceService): string =>
    [t(`statuses.${status}`), updatedAt && formatAge(updatedAt)].filter(Boolean).join(', ');
  return (
    <Checkbox.Group
      label={t('fields.services')}
      description={t('fields.servicesHint')}
      {...form.getInputProps('services')}
    >
      <SimpleGrid minColWidth="min(100%, max(7rem, 30%))" spacing="xs" mt="xs">
        {SERVICE_TYPES.map((type) => {
          const service = stated.find((candidate) => candidate.type === type);
          return (
            <Checkbox
              key={type}
              value={type}
              label={t(`services.${type}`)}
              description={service && describe(service)}
            />
          );
        })}
      </SimpleGrid>
    </Checkbox.Group>
  );
}
