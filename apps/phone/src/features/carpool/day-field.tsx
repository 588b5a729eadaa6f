import { MAX_DAYS_AHEAD } from '@carpool/rules/carpool/trip';
import { instantOf, wallClock, type Country } from '@carpool/rules/country';
import { DAY_MS, toIso } from '@carpool/rules/time';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { ChoiceGrid } from '../../ui/choice-grid';
import { SelectField, type SelectProps } from '../../ui/select-field';
import { Sheet } from '../../ui/sheet';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useServerNow } from '../../ui/use-server-now';
import { useTripWords } from './shared-words';

interface CalendarProps {
  value: string;
  today: string;
  onChange: (date: string) => void;
}

const addDays = (date: string, days: number): string =>
  toIso(Date.parse(date) + days * DAY_MS).slice(0, 10);
const monthOf = (date: string): string => `${date.slice(0, 8)}01`;

function Calendar({ value, today, onChange }: CalendarProps): ReactNode {
  const t = useTripWords();
  const format = useFormat();
  const [month, setMonth] = useState(monthOf(value < today ? today : value));
  const [tomorrow, lastDay] = [addDays(today, 1), addDays(today, MAX_DAYS_AHEAD - 1)];
  const nextMonth = monthOf(addDays(month, 31));
  const days = Array.from({ length: 31 }, (_, day) => addDays(month, day));
  const sinceMonday = (new Date(month).getUTCDay() + 6) % 7;
  const title = format.date(month, 'LLLL yyyy');
  return (
    <Stack gap="xs">
      <Stack row wrap gap="sm">
        <Chip label={t('today')} selected={value === today} onPress={() => onChange(today)} />
        <Chip
          label={t('tomorrow')}
          selected={value === tomorrow}
          onPress={() => onChange(tomorrow)}
        />
      </Stack>
      <Stack row>
        <IconButton
          icon="chevronLeft"
          label={t('previousMonth')}
          disabled={month <= today}
          onPress={() => setMonth(monthOf(addDays(month, -1)))}
        />
        <Text variant="title" center aria-live="polite" style={styles.share}>
          {title}
        </Text>
        <IconButton
          icon="chevronRight"
          label={t('nextMonth')}
          disabled={nextMonth > lastDay}
          onPress={() => setMonth(nextMonth)}
        />
      </Stack>
      <Stack row gap="none" aria-hidden>
        {days.slice(0, 7).map((day) => (
          <Text key={day} variant="caption" color="textMuted" center style={styles.share}>
            {format.date(addDays(day, -sinceMonday), 'EEEEE')}
          </Text>
        ))}
      </Stack>
      <ChoiceGrid
        label={title}
        columns={7}
        offset={sinceMonday}
        value={value}
        onChoose={onChange}
        choices={days
          .filter((day) => day < nextMonth)
          .map((day) => ({
            value: day,
            text: format.date(day, 'd'),
            spoken: format.date(day, 'EEEE d MMMM'),
            disabled: day < today || day > lastDay,
          }))}
      />
    </Stack>
  );
}

interface DayFieldProps extends Omit<SelectProps, 'label'>, Omit<CalendarProps, 'today'> {
  country: Country;
}

/** A day on one country's calendar. The system's picker would use the phone's own zone. */
export function DayField({ value, country, onChange, ...field }: DayFieldProps): ReactNode {
  const t = useTripWords();
  const nowMs = useServerNow();
  const text = useFormat().day(instantOf({ date: value, time: '12:00' }, country), country, nowMs);
  const [open, setOpen] = useState(false);
  function choose(date: string): void {
    setOpen(false);
    onChange(date);
  }
  return (
    <>
      <SelectField
        {...field}
        icon="calendar"
        label={t('day')}
        text={text}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('day')} onClose={() => setOpen(false)}>
        <Calendar value={value} today={wallClock(nowMs, country).date} onChange={choose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ share: { flex: 1 } });
