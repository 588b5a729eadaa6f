import { zoneInput, type Zone } from '@carpool/contract/zones/schemas';
import { Button, Group, NumberInput, Stack, Text, Textarea, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { Board } from '../../ui/board';
import { ConfirmButton } from '../../ui/confirm-button';
import { Notice } from '../../ui/plate';
import { UnsavedGuard, UnsavedQuestion } from '../../ui/unsaved-guard';
import { useAction } from '../../ui/use-action';
import { inputOf, type ZoneFormState, type ZoneValues } from './zone-values';

interface Props {
  form: ZoneFormState;
  /** Absent for a new zone. */
  zone?: Zone;
  onDone: () => void;
}

export function ZoneEditor({ form, zone, onDone }: Props): ReactNode {
  const { t } = useTranslation(['zones', 'common']);
  const { shape, points } = form.values;
  const [asking, question] = useDisclosure();
  const save = useAction(async (values: ZoneValues) => {
    const body = inputOf(values, zone);
    await (zone ? api.updateZone({ params: { id: zone.id }, body }) : api.createZone({ body }));
    onDone();
  }, t('saved'));

  return (
    <Board title={zone ? t('edit') : t(`draw.${shape}`)}>
      <UnsavedGuard isDirty={() => form.isDirty()} />
      <UnsavedQuestion opened={asking} onStay={question.close} onLeave={onDone} />
      <form onSubmit={form.onSubmit((values) => save.mutate(values))}>
        <Stack gap="sm">
          <Text size="sm" role="status">
            {points ? t('how.reshape') : t(`how.${shape}`)}
          </Text>
          {zone && zone.source !== 'admin' && <Notice>{t('imported')}</Notice>}
          <NumberInput
            label={t('limit')}
            autoFocus
            hideControls
            allowDecimal={false}
            allowNegative={false}
            {...form.getInputProps('limitKmh')}
          />
          <TextInput
            label={t('name')}
            maxLength={zoneInput.shape.name.unwrap().maxLength ?? undefined}
            {...form.getInputProps('name')}
          />
          <Textarea
            label={t('points')}
            description={t('pointsHint')}
            minRows={3}
            maxRows={5}
            {...form.getInputProps('points')}
          />
          <Group gap={4}>
            {points && (
              <Button
                variant="subtle"
                size="compact-sm"
                onClick={() => form.setFieldValue('points', '')}
              >
                {t('redraw')}
              </Button>
            )}
            {zone && (
              <ConfirmButton
                {...t('remove', { returnObjects: true })}
                variant="subtle"
                size="compact-sm"
                action={() => api.deleteZone({ params: { id: zone.id } }).then(onDone)}
              />
            )}
          </Group>
          <Group justify="flex-end" gap="sm">
            <Button variant="default" onClick={() => (form.isDirty() ? question.open() : onDone())}>
              {t('common:cancel')}
            </Button>
            <Button type="submit" loading={save.isPending}>
              {t('common:save')}
            </Button>
          </Group>
        </Stack>
      </form>
    </Board>
  );
}
