import type { Country } from '@carpool/rules/country';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Chip } from '../../ui/chip';
import { Tabs } from '../../ui/segmented';
import { SelectField } from '../../ui/select-field';
import { Sheet } from '../../ui/sheet';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { DayField } from './day-field';
import { HourGrid } from './hour-grid';
import type { TimeRange } from './search-params';
import { useTripWords } from './shared-words';
import { useT } from './words';

export const ANY_TIME: TimeRange = { timeFrom: undefined, timeTo: undefined };

const PRESETS: ['anyTime' | 'morning' | 'afternoon' | 'evening', TimeRange][] = [
  ['anyTime', ANY_TIME],
  ['morning', { timeFrom: '04:00', timeTo: '12:00' }],
  ['afternoon', { timeFrom: '12:00', timeTo: '18:00' }],
  ['evening', { timeFrom: '18:00', timeTo: '04:00' }],
];

export const rangeText = ({ timeFrom, timeTo }: TimeRange): string | undefined =>
  (timeFrom ?? timeTo) && `${timeFrom ?? '00:00'}–${timeTo ?? '23:59'}`;

interface RangePickerProps {
  value: TimeRange;
  onChange: (range: TimeRange, done: boolean) => void;
}

/** A part of the day in one tap, or any window in two. */
function RangePicker({ value, onChange }: RangePickerProps): ReactNode {
  const t = useT();
  const [end, setEnd] = useState<keyof TimeRange>('timeFrom');
  const ends = {
    timeFrom: t('earliest', { time: value.timeFrom ?? '00:00' }),
    timeTo: t('latest', { time: value.timeTo ?? '23:59' }),
  };
  function chooseHour(hour: string): void {
    onChange({ ...value, [end]: `${hour}:00` }, end === 'timeTo');
    setEnd('timeTo');
  }
  return (
    <>
      <Stack row wrap gap="sm" style={styles.presets}>
        {PRESETS.map(([name, range]) => (
          <Chip
            key={name}
            label={t(name)}
            selected={rangeText(range) === rangeText(value)}
            onPress={() => onChange(range, true)}
          />
        ))}
      </Stack>
      <Tabs
        label={t('window')}
        value={end}
        onChange={setEnd}
        options={[
          { value: 'timeFrom', label: ends.timeFrom },
          { value: 'timeTo', label: ends.timeTo },
        ]}
      />
      <HourGrid label={ends[end]} value={value[end]?.slice(0, 2)} onChoose={chooseHour} />
    </>
  );
}

type Wanted = TimeRange & { date: string };

interface WhenFieldsProps {
  value: Wanted;
  /** Of the pick-up, on whose clocks the day and the window are read. */
  country: Country;
  onChange: (change: Partial<Wanted>) => void;
}

export function WhenFields({ value, country, onChange }: WhenFieldsProps): ReactNode {
  const t = useT();
  const shared = useTripWords();
  const format = useFormat();
  // Held here until the sheet closes, so that half a window costs no search.
  const [draft, setDraft] = useState<TimeRange | null>(null);
  function finish(range: TimeRange | null): void {
    setDraft(null);
    if (range) onChange(range);
  }
  return (
    <Stack row wrap align="stretch">
      <DayField
        value={value.date}
        country={country}
        style={styles.half}
        onChange={(date) => onChange({ date })}
      />
      <SelectField
        icon="clock"
        label={shared('time')}
        text={rangeText(value) ?? t('anyTime')}
        style={styles.half}
        onPress={() => setDraft({ timeFrom: value.timeFrom, timeTo: value.timeTo })}
      />
      {draft && (
        <Sheet visible title={t('window')} onClose={() => finish(draft)}>
          <RangePicker
            value={draft}
            onChange={(range, done) => (done ? finish(range) : setDraft(range))}
          />
          <Text variant="caption" color="textMuted" center>
            {format.zone(country)}
          </Text>
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 }, presets: { rowGap: 0 } });
