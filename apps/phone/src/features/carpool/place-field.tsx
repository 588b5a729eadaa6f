import type { LocatedPoint } from '@carpool/rules/carpool/planning';
import { useState, type ReactNode } from 'react';
import type { IconSource } from '../../ui/icon';
import { SelectField, type SelectProps } from '../../ui/select-field';
import { PlaceSheet, type PlaceHints } from './place-sheet';
import { useTripWords } from './shared-words';

interface PlaceFieldProps extends SelectProps, PlaceHints {
  icon: IconSource;
  value: LocatedPoint | undefined;
  onChange: (point: LocatedPoint) => void;
}

export function PlaceField(props: PlaceFieldProps): ReactNode {
  const { value, onChange, near, suggestions, ...field } = props;
  const t = useTripWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        {...field}
        text={value?.label}
        placeholder={t('choosePlace')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PlaceSheet
          title={field.label}
          near={near}
          suggestions={suggestions}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
