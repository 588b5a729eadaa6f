import { Box, Group, Text, UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './list-row.module.css';

export interface RowSummary {
  title: string;
  caption: string;
  mark?: ReactNode;
}

export function ListRow({
  title,
  caption,
  mark,
  current,
  onClick,
}: RowSummary & { current?: boolean; onClick: () => void }): ReactNode {
  return (
    <UnstyledButton
      className={classes.row}
      aria-current={current}
      data-paint={current ? 'lagoon' : undefined}
      onClick={onClick}
    >
      <Group justify="space-between" gap="xs">
        <Box flex="1 1 8rem">
          <Text component="span" size="sm" fw={700} lineClamp={2}>
            {title}
          </Text>
          <Text component="span" display="block" size="xs" c={current ? undefined : 'dimmed'}>
            {caption}
          </Text>
        </Box>
        {mark && <span className={classes.mark}>{mark}</span>}
      </Group>
    </UnstyledButton>
  );
}
