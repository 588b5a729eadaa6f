import { Group, Stack, Title } from '@mantine/core';
import { useId, type ReactNode } from 'react';

interface Props {
  title?: string;
  action?: ReactNode;
  /** Lets a table or a list run to the edges. */
  flush?: boolean;
  children: ReactNode;
}

export function Board({ title, action, flush, children }: Props): ReactNode {
  const titleId = useId();
  return (
    <Stack
      component="section"
      className="board"
      aria-labelledby={title && titleId}
      gap={0}
      style={{ overflow: 'clip' }}
    >
      {title && (
        <Group justify="space-between" gap="xs" px="md" pt="sm" pb={flush ? 'xs' : 0}>
          <Title order={2} id={titleId}>
            {title}
          </Title>
          {action}
        </Group>
      )}
      <Stack gap={flush ? 0 : 'sm'} p={flush ? 0 : 'md'} pt={title && !flush ? 'xs' : undefined}>
        {children}
      </Stack>
    </Stack>
  );
}
