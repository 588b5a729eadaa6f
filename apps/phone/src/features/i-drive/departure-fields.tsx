import { MAX_REPEATS } from '@carpool/rules/carpool/planning';
import { wallClock } from '@carpool/rules/country';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Board } from '../../ui/board';
import { ChoiceGrid } from '../../ui/choice-grid';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Stepper } from '../../ui/stepper';
import { SwitchRow } from '../../ui/switch';
import { Text } from '../../ui/text';
import { DayField, useTripWords } from '../carpool/parts';
import { useDriverTripWords } from './driver-trip-words';
import { TimeField } from './time-field';
import { departuresOf, type DraftForm, type TripDraft } from './trip-draft';

const MAX_WEEKS = Math.floor(MAX_REPEATS / 7);
/** Any week from Monday to Sunday, to name the days by. */
const WEEK = [1, 2, 3, 4, 5, 6, 7].map((day) => ({ weekday: day % 7, date: `2024-01-0${day}` }));

function Repeat({ form }: { form: DraftForm }): ReactNode {
  const t = useDriverTripWords();
  const format = useFormat();
  const { value: repeat, onChange } = useController({
    control: form.control,
    name: 'repeat',
  }).field;
  const draft = useWatch({ control: form.control }) as Partial<TripDraft>;
  const departures = departuresOf(draft);
  const last = wallClock(Date.parse(departures.at(-1) ?? ''), draft.from?.country ?? 'BJ').date;
  const start = (): unknown => ({ weekdays: [new Date(last).getUTCDay()], weeks: 2 });
  const toggled = (days: number[], day: number): number[] =>
    days.includes(day) ? days.filter((each) => each !== day) : [...days, day];
  return (
    <>
      <Board flush>
        <SwitchRow
          icon="repeat"
          label={t('repeat')}
          value={!!repeat}
          onChange={(on) => onChange(on ? start() : null)}
        />
      </Board>
      {repeat && (
        <>
          <ChoiceGrid
            label={t('repeat')}
            columns={7}
            value={repeat.weekdays}
            choices={WEEK.map(({ weekday, date }) => ({
              value: weekday,
              text: format.date(date, 'EEEEEE'),
              spoken: format.date(date, 'EEEE'),
            }))}
            onChoose={(day) => onChange({ ...repeat, weekdays: toggled(repeat.weekdays, day) })}
          />
          <Stepper
            label={t('weeks')}
            detail={t('until', { count: departures.length, day: format.date(last) })}
            value={repeat.weeks}
            min={1}
            max={MAX_WEEKS}
            onChange={(weeks) => onChange({ ...repeat, weeks })}
          />
        </>
      )}
    </>
  );
}

interface DepartureFieldsProps {
  form: DraftForm;
  locked: boolean;
  canRepeat: boolean;
}

export function DepartureFields({ form, locked, canRepeat }: DepartureFieldsProps): ReactNode {
  const t = useDriverTripWords();
  const shared = useTripWords();
  const format = useFormat();
  const { control } = form;
  const date = useController({ control, name: 'date' }).field;
  const time = useController({ control, name: 'time' });
  const { from } = useWatch({ control });
  return (
    <Section title={t('departure')}>
      <Stack row wrap align="flex-start">
        <DayField
          value={date.value}
          country={from?.country ?? 'BJ'}
          disabled={locked}
          style={styles.half}
          onChange={date.onChange}
        />
        <TimeField
          label={shared('time')}
          value={time.field.value}
          error={time.fieldState.error && t('missingTime')}
          disabled={locked}
          style={styles.half}
          onChange={time.field.onChange}
        />
      </Stack>
      {from?.country && (
        <Text variant="caption" color="textMuted">
          {`${from.label} · ${format.zone(from.country)}`}
        </Text>
      )}
      {canRepeat && <Repeat form={form} />}
    </Section>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
