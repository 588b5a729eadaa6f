import { placeInput, type AdminPlace } from '@carpool/contract/places/admin-schemas';
import { CATEGORIES, USUAL_SERVICES } from '@carpool/rules/place';
import { Button, Group, NativeSelect, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDidUpdate } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { api } from '../../api/client';
import { Board } from '../../ui/board';
import { PhoneField } from '../../ui/phone-field';
import { UnsavedGuard } from '../../ui/unsaved-guard';
import { useAction } from '../../ui/use-action';
import { HoursFields } from './hours-fields';
import { changesBetween, inputOf, problemsOf, valuesOf, type PlaceValues } from './place-values';
import { PositionField } from './position-field';
import { ServicesField } from './services-field';

const { name, brand, address } = placeInput.shape;

/** Edits a place, or makes one. */
export function PlaceForm({ place }: { place?: AdminPlace }): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const navigate = useNavigate();
  const form = useForm<PlaceValues>({ initialValues: valuesOf(place), validate: problemsOf });
  const isDirty = (): boolean =>
    JSON.stringify(form.getValues()) !== JSON.stringify(form.getInitialValues());

  function show(saved?: AdminPlace): void {
    form.setInitialValues(valuesOf(saved));
    form.reset();
  }

  // A merge or a colleague may change the place; what is being typed is never replaced.
  useDidUpdate(() => {
    if (!isDirty()) show(place);
  }, [place?.revision]);

  form.watch('category', ({ value }) => {
    if (!place) form.setFieldValue('services', [...USUAL_SERVICES[value]]);
  });

  const save = useAction(async (values: PlaceValues) => {
    const saved = place
      ? await api.updatePlace({
          params: { id: place.id },
          body: changesBetween(form.getInitialValues(), values),
        })
      : await api.createPlace({ body: inputOf(values) });
    show(saved);
    if (!place) await navigate(`/places/${saved.id}`, { replace: true });
  }, t('saved'));

  const submit = form.onSubmit(
    (values) => save.mutate(values),
    (errors) => form.getInputNode(Object.keys(errors)[0] ?? '')?.focus(),
  );

  return (
    <form onSubmit={submit}>
      <UnsavedGuard isDirty={isDirty} />
      <Board>
        <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="lg" verticalSpacing="sm">
          <Stack gap="sm">
            <TextInput
              label={t('fields.name')}
              description={t('fields.nameHint')}
              maxLength={name.maxLength ?? undefined}
              {...form.getInputProps('name')}
            />
            <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs">
              <NativeSelect
                label={t('fields.category')}
                data={CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
                {...form.getInputProps('category')}
              />
              <TextInput
                label={t('fields.brand')}
                maxLength={brand.unwrap().unwrap().maxLength ?? undefined}
                {...form.getInputProps('brand')}
              />
            </SimpleGrid>
            <TextInput
              label={t('fields.address')}
              maxLength={address.unwrap().unwrap().maxLength ?? undefined}
              {...form.getInputProps('address')}
            />
            <PhoneField label={t('fields.phone')} {...form.getInputProps('phone')} />
            <ServicesField form={form} stated={place?.services ?? []} />
          </Stack>
          <PositionField form={form} />
        </SimpleGrid>
        <HoursFields form={form} />
        <Group
          justify="flex-end"
          gap="sm"
          pos={isDirty() ? 'sticky' : undefined}
          bottom={0}
          bg="var(--board)"
          py="sm"
          mb="calc(-1 * var(--mantine-spacing-sm))"
          style={{ borderTop: '1px solid var(--rule)' }}
        >
          {place && isDirty() && (
            <Text size="xs" c="dimmed">
              {t('common:unsaved.hint')}
            </Text>
          )}
          <Button type="submit" loading={save.isPending}>
            {t(place ? 'common:save' : 'create')}
          </Button>
        </Group>
      </Board>
    </form>
  );
}
