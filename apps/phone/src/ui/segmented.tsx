import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Board } from './board';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles, PaintContext, shape, space } from './theme';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function Segments<Value extends string | number>(
  props: SegmentsProps<Value> & { tabs?: boolean },
): ReactNode {
  const { label, options, value, onChange, tabs } = props;
  const styles = useStyles();
  return (
    <Board flush role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={tabs ? 'tab' : 'radio'}
            aria-label={option.label}
            {...(tabs ? { 'aria-selected': selected } : { 'aria-checked': selected })}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && styles.pressed,
              selected && styles.selected,
            ]}
          >
            <PaintContext value={selected ? 'lagoon' : 'board'}>
              <Text variant="label" center>
                {option.label}
              </Text>
            </PaintContext>
          </Pressable>
        );
      })}
    </Board>
  );
}

/** One choice among a few, under its label. */
export function Segmented<Value extends string | number>(props: SegmentsProps<Value>): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="label">{props.label}</Text>
      <Segments {...props} />
    </Stack>
  );
}

/** Switches between the parts of a screen. The label is for screen readers only. */
export function Tabs<Value extends string | number>(props: SegmentsProps<Value>): ReactNode {
  return <Segments {...props} tabs />;
}

const useStyles = makeStyles((colors) => ({
  // The gaps show the outline between segments, also when large text wraps them.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: shape.outline,
    backgroundColor: colors.outline,
  },
  segment: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: shape.target - shape.outline,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.board,
  },
  pressed: { backgroundColor: colors.rule },
  selected: { backgroundColor: colors.lagoon },
}));
