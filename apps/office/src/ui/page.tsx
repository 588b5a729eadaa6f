import { Anchor, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface Props {
  title: string;
  /** One sentence that says what the page is for. */
  lead?: ReactNode;
  parent?: { to: string; label: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, lead, parent, actions, children }: Props): ReactNode {
  useDocumentTitle(`${title} · En Route`);
  return (
    <Stack>
      <Group justify="space-between" align="flex-end" gap="sm">
        <Stack gap={4} flex="1 1 18rem">
          {parent && (
            <Anchor component={Link} to={parent.to} fw={700} w="fit-content">
              <span aria-hidden>← </span>
              {parent.label}
            </Anchor>
          )}
          <Title className="sign">{title}</Title>
          {lead && (
            <Text c="dimmed" size="sm" component="div">
              {lead}
            </Text>
          )}
        </Stack>
        {actions && <Group gap="sm">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
