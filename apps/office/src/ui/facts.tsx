import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatNumber } from '../i18n/format';

/** Labelled values side by side. One without a value is left out. */
export function Facts({ facts }: { facts: [label: string, value: ReactNode][] }): ReactNode {
  return (
    <Group component="dl" m={0} align="flex-start" style={{ gap: '0.5rem 2rem' }}>
      {facts
        .filter(([, value]) => Boolean(value))
        .map(([label, value]) => (
          <div key={label}>
            <Text component="dt" size="xs" c="dimmed">
              {label}
            </Text>
            <Box component="dd" m={0}>
              {value}
            </Box>
          </div>
        ))}
    </Group>
  );
}

/** What a user wrote, with their line breaks. */
export const Prose = ({ children }: { children: string }): ReactNode => (
  <Text p="sm" bg="var(--wall)" bdrs={6} style={{ whiteSpace: 'pre-wrap' }}>
    {children}
  </Text>
);

export const Figures = ({ figures }: { figures: [label: string, value: number][] }): ReactNode => (
  <Facts
    facts={figures.map(([label, value]) => [
      label,
      <Text className="figure" fz={26}>
        {formatNumber(value)}
      </Text>,
    ])}
  />
);
