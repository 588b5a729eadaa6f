import { formatDay, parseDay } from '@carpool/contract/places/hours-text';
import { WEEKDAYS, type Weekday } from '@carpool/rules/hours';
import { Button, Input, SimpleGrid, Stack, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '../../ui/choice';
import { Caption } from '../../ui/links';
import { eachDay, SCHEDULES, type PlaceFormState } from './place-values';

export function HoursFields({ form }: { form: PlaceFormState }): ReactNode {
  const { t } = useTranslation('places');
  const { schedule, days } = form.values;

  /** Shows how what was typed has been understood. */
  function tidy(day: Weekday): void {
    const intervals = parseDay(days[day]);
    if (intervals) form.setFieldValue(`days.${day}`, formatDay(intervals));
  }

  return (
    <Stack gap={4}>
      <Input.Label labelElement="div">{t('hours.label')}</Input.Label>
      <Choice
        label={t('hours.label')}
        options={SCHEDULES}
        labelOf={(option) => t(`hours.${option}`)}
        value={schedule}
        onChange={(value) => form.setFieldValue('schedule', value)}
      />
      {schedule === 'weekly' && (
        <>
          <Caption>{t('hours.hint')}</Caption>
          <SimpleGrid cols={{ base: 1, xs: 2, md: 4 }} spacing="xs">
            {WEEKDAYS.map((day) => (
              <TextInput
                key={day}
                label={t(`weekdays.${day}`)}
                placeholder={t('hours.closed')}
                {...form.getInputProps(`days.${day}`)}
                onBlur={() => tidy(day)}
              />
            ))}
            <Button
              variant="subtle"
              mt="auto"
              px="xs"
              onClick={() =>
                form.setFieldValue(
                  'days',
                  eachDay(() => days.mon),
                )
              }
            >
              {t('hours.copyMonday')}
            </Button>
          </SimpleGrid>
        </>
      )}
    </Stack>
  );
}
