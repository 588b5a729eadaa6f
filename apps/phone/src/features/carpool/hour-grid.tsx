import type { ReactNode } from 'react';
import { ChoiceGrid } from '../../ui/choice-grid';

const HOURS = Array.from({ length: 24 }, (_, hour) => {
  const value = String(hour).padStart(2, '0');
  return { value, text: `${value}\u00a0h`, spoken: `${hour} h` };
});

interface HourGridProps {
  label: string;
  /** Two digits. */
  value: string | undefined;
  onChoose: (hour: string) => void;
}

export function HourGrid(props: HourGridProps): ReactNode {
  return <ChoiceGrid {...props} columns={6} choices={HOURS} />;
}
