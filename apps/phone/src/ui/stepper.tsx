import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCommon } from '../i18n/words';
import { IconButton } from './button';
import { Stack } from './stack';
import { Text } from './text';

/** With less room than this for the label, the buttons go under it. */
const LABEL_WIDTH = 100;

interface StepperProps {
  label: string;
  detail?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** How the value reads, if not as the bare number. */
  display?: string;
  onChange: (value: number) => void;
}

export function Stepper(props: StepperProps): ReactNode {
  const { label, detail, value, min, max, step = 1, display, onChange } = props;
  const t = useCommon();
  const { fontScale } = useWindowDimensions();
  return (
    <Stack row wrap gap="sm" role="group" aria-label={label}>
      <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: LABEL_WIDTH * fontScale }}>
        <Text variant="label">{label}</Text>
        {!!detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Stack>
      <Stack row gap="sm">
        <IconButton
          icon="minus"
          paint="board"
          label={t('fewer', { label })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="figure" center aria-live="polite" style={{ minWidth: 36 }}>
          {display ?? value}
        </Text>
        <IconButton
          icon="plus"
          paint="board"
          label={t('more', { label })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Stack>
    </Stack>
  );
}
