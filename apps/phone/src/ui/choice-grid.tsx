import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Board } from './board';
import { Text } from './text';
import { makeStyles, PaintContext, shape } from './theme';

interface Choice<Value> {
  value: Value;
  text: string;
  spoken: string;
  disabled?: boolean;
}

interface ChoiceGridProps<Value> {
  label: string;
  columns: number;
  /** Empty cells before the first choice, as at the start of a month. */
  offset?: number;
  choices: Choice<Value>[];
  /** A list lets several be chosen. */
  value: Value | Value[] | undefined;
  onChoose: (value: Value) => void;
}

/** Short choices in rows: the days of a month, hours, weekdays. */
export function ChoiceGrid<Value extends string | number>(
  props: ChoiceGridProps<Value>,
): ReactNode {
  const { label, columns, offset = 0, choices, value, onChoose } = props;
  const styles = useStyles();
  const several = Array.isArray(value);
  // Rounded down, so that a row's cells never add up to more than the row.
  const share = Math.floor(10_000 / columns) / 100;
  return (
    <Board flush role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
      <View style={{ width: `${offset * share}%` }} />
      {choices.map((choice) => {
        const chosen = several ? value.includes(choice.value) : value === choice.value;
        return (
          <Pressable
            key={choice.value}
            role={several ? 'checkbox' : 'radio'}
            aria-label={choice.spoken}
            aria-checked={chosen}
            disabled={choice.disabled}
            onPress={() => onChoose(choice.value)}
            style={({ pressed }) => [
              styles.cell,
              { width: `${share}%` },
              pressed && styles.pressed,
              chosen && styles.chosen,
              choice.disabled && styles.disabled,
            ]}
          >
            <PaintContext value={chosen ? 'lagoon' : 'board'}>
              <Text variant="label" center maxFontSizeMultiplier={1.3}>
                {choice.text}
              </Text>
            </PaintContext>
          </Pressable>
        );
      })}
    </Board>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { minHeight: shape.target, justifyContent: 'center' },
  pressed: { backgroundColor: colors.rule },
  chosen: { backgroundColor: colors.lagoon },
  disabled: { opacity: 0.3 },
}));
