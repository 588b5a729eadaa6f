import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

export function Price({ xof, note }: { xof: number; note: string }): ReactNode {
  return (
    <Stack gap="none" align="flex-end" style={{ marginLeft: 'auto' }}>
      <Text variant="figure">{useFormat().money(xof)}</Text>
      <Text variant="caption" color="textMuted">
        {note}
      </Text>
    </Stack>
  );
}
