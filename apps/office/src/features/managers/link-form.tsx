import type { AdminPlace } from '@carpool/contract/places/admin-schemas';
import { Box, Button, Group, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { NO_PHONE, PhoneField, phoneOf, phoneProblem } from '../../ui/phone-field';
import { PlacePicker } from '../../ui/place-picker';
import { useAction } from '../../ui/use-action';

/** Links a number to the given station, or to one that is searched for. */
export function LinkForm({ station }: { station?: AdminPlace }): ReactNode {
  const { t } = useTranslation('managers');
  const form = useForm({
    initialValues: {
      place: station ?? null,
      phone: { ...NO_PHONE, country: station?.country ?? NO_PHONE.country },
    },
    validate: ({ place, phone }) => ({
      place: place ? null : t('link.chooseStation'),
      phone: phoneProblem(phone),
    }),
  });
  const link = useAction(async ({ place, phone }: typeof form.values) => {
    await api.linkManager({
      params: { id: place?.id ?? '' },
      body: { phone: phoneOf(phone) ?? '' },
    });
    form.setFieldValue('phone.number', '');
  }, t('link.done'));

  function choose(place: AdminPlace | null): void {
    form.setFieldValue('place', place);
    if (place && !form.values.phone.number) form.setFieldValue('phone.country', place.country);
  }

  return (
    <form onSubmit={form.onSubmit((values) => link.mutate(values))}>
      <Group gap="xs" align="flex-start">
        {!station && (
          <Box flex="1 1 16rem">
            <PlacePicker
              label={t('station')}
              value={form.values.place}
              error={form.errors.place}
              onChange={choose}
            />
          </Box>
        )}
        <Box flex="1 1 19rem">
          <PhoneField label={t('link.phone')} {...form.getInputProps('phone')} />
        </Box>
      </Group>
      <Group gap="sm" mt="sm" justify="flex-end">
        <Text size="xs" c="dimmed" flex="1 1 12rem">
          {t('link.hint')}
        </Text>
        <Button type="submit" variant={station ? 'default' : 'filled'} loading={link.isPending}>
          {t('link.label')}
        </Button>
      </Group>
    </form>
  );
}
