import type { ReactNode } from 'react';
import { IconSquare, type IconSource } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';
import { useT } from './words';

interface StepProps {
  icon: IconSource;
  title: string;
  body: string;
  action: ReactNode;
  children: ReactNode;
}

/** One question of the sign-in, with its main action under it. */
export function Step({ icon, title, body, action, children }: StepProps): ReactNode {
  return (
    <Screen title={useT()('title')} footer={action}>
      <Stack row gap="lg" align="flex-start" style={{ marginVertical: space.xs }}>
        {!useLargeText() && <IconSquare name={icon} size={56} />}
        <Stack grow gap="none">
          <Text variant="figure" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {body}
          </Text>
        </Stack>
      </Stack>
      {children}
    </Screen>
  );
}
