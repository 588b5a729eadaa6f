import { Box } from '@mantine/core';
import type { ReactNode } from 'react';

export type Paint = 'lagoon' | 'sun' | 'alarm' | 'plain';

/** A state, always in words as well as colour. */
export function Plate({
  paint = 'plain',
  children,
}: {
  paint?: Paint;
  children: ReactNode;
}): ReactNode {
  return (
    <Box
      component="span"
      data-paint={paint}
      display="inline-block"
      px={6}
      fz="xs"
      fw={700}
      bdrs={3}
    >
      {children}
    </Box>
  );
}

export function Notice({
  paint = 'sun',
  children,
}: {
  paint?: Paint;
  children: ReactNode;
}): ReactNode {
  return (
    <Box role={paint === 'alarm' ? 'alert' : 'status'} data-paint={paint} px="sm" py="xs" bdrs={6}>
      {children}
    </Box>
  );
}
