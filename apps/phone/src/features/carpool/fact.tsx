import type { ReactNode } from 'react';
import { Icon, type IconSource } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

interface FactProps {
  icon: IconSource;
  text: string;
  label?: string;
}

/** One line of a card, after its icon. */
export function Fact({ icon, text, label }: FactProps): ReactNode {
  return (
    <Stack row gap="sm">
      <Icon name={icon} size={20} color="textMuted" />
      <Stack grow gap="none">
        {!!label && (
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        )}
        <Text>{text}</Text>
      </Stack>
    </Stack>
  );
}
