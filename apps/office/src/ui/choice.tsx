import { SegmentedControl } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './choice.module.css';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few, all in view. */
export function Choice<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <SegmentedControl
      aria-label={label}
      classNames={classes}
      withItemsBorders={false}
      data={options.map((option) => ({ value: option, label: labelOf(option) }))}
      value={value}
      onChange={onChange}
    />
  );
}
