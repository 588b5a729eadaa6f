import { useState, type ReactNode } from 'react';
import { ChoiceGrid } from '../../ui/choice-grid';
import { SelectField, type SelectProps } from '../../ui/select-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { HourGrid } from '../carpool/parts';
import { useDriverTripWords } from './driver-trip-words';

const MINUTES = Array.from({ length: 12 }, (_, step) => String(step * 5).padStart(2, '0'));

interface TimeFieldProps extends SelectProps {
  /** `07:30` */
  value: string | undefined;
  onChange: (time: string) => void;
}

/** The hour, then the minutes: two taps, on a 24-hour clock whatever the phone's setting. */
export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactNode {
  const t = useDriverTripWords();
  const [open, setOpen] = useState(false);
  const [hour, minute = '00'] = value?.split(':') ?? [];
  return (
    <>
      <SelectField
        {...field}
        icon="clock"
        text={value}
        placeholder={t('chooseTime')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <HourGrid
          label={t('hour')}
          value={hour}
          onChoose={(chosen) => onChange(`${chosen}:${minute}`)}
        />
        <Text variant="label">{t('minutes')}</Text>
        <ChoiceGrid
          label={t('minutes')}
          columns={6}
          value={value}
          choices={MINUTES.map((each) => {
            const time = `${hour ?? '--'}:${each}`;
            return { value: time, text: each, spoken: time, disabled: !hour };
          })}
          onChoose={(time) => {
            onChange(time);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
