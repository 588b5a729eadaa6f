import type { ReactNode } from 'react';
import { Board } from './board';
import { Button, type ButtonProps } from './button';
import { Icon, type IconSource } from './icon';
import { Stack } from './stack';
import { Text } from './text';

const TONES = {
  notice: { paint: 'sun', icon: 'info' },
  info: { paint: 'board', icon: 'info' },
  accent: { paint: 'lagoon', icon: 'check' },
  alarm: { paint: 'alarm', icon: 'warning' },
} as const;

interface BannerProps {
  text: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconSource;
  action?: ButtonProps;
}

export function Banner({ text, title, tone = 'notice', icon, action }: BannerProps): ReactNode {
  return (
    <Board
      paint={TONES[tone].paint}
      role={tone === 'alarm' ? 'alert' : undefined}
      aria-live="polite"
    >
      <Stack row>
        <Icon name={icon ?? TONES[tone].icon} />
        <Stack grow gap="none">
          {!!title && <Text variant="title">{title}</Text>}
          <Text variant={title ? 'caption' : 'label'}>{text}</Text>
        </Stack>
      </Stack>
      {action && <Button variant="secondary" compact {...action} />}
    </Board>
  );
}
