import type { ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { Stack } from '../../ui/stack';
import type { When } from './cache';
import { useTripWords } from './shared-words';

interface WhenChipsProps {
  label: string;
  value: When;
  onChange: (when: When) => void;
}

export function WhenChips({ label, value, onChange }: WhenChipsProps): ReactNode {
  const t = useTripWords();
  return (
    <Stack row wrap gap="sm" role="radiogroup" aria-label={label}>
      {(['upcoming', 'past'] as const).map((when) => (
        <Chip
          key={when}
          role="radio"
          label={t(when)}
          selected={when === value}
          onPress={() => onChange(when)}
        />
      ))}
    </Stack>
  );
}
