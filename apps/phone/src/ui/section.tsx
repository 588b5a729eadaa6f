import type { ReactNode } from 'react';
import { Stack } from './stack';
import { Text } from './text';
import { space } from './theme';

/** A titled part of a screen. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack style={{ marginTop: space.sm }}>
      <Text variant="sign" role="heading" aria-level={2} style={{ fontSize: 15, lineHeight: 20 }}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}
