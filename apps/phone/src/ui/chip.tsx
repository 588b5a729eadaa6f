import type { ReactNode, Ref } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { Board } from './board';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { shape, space } from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconSource;
  selected?: boolean;
  /** `radio` for one choice among several, `checkbox` for a filter, `button` for an action. */
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  selected = false,
  role = 'button',
  disabled,
}: ChipProps): ReactNode {
  const drawing = selected && role === 'checkbox' ? 'check' : icon;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {({ pressed }) => (
        <Board
          paint={selected ? 'lagoon' : pressed || disabled ? 'wall' : 'board'}
          style={[styles.chip, pressed && styles.pressed]}
        >
          {drawing && <Icon name={drawing} size={18} />}
          <Text variant="label" color={disabled ? 'textMuted' : 'text'} style={styles.label}>
            {label}
          </Text>
        </Board>
      )}
    </Pressable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  bleed?: boolean;
  ref?: Ref<ScrollView>;
}

/** One line of chips that scrolls sideways. `bleed` runs it through its parent's 16-point margin. */
export function ChipRow({ children, bleed, ref }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, bleed && styles.bleed]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: shape.target, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 40,
    minWidth: shape.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
  pressed: { transform: [{ translateY: 2 }] },
  row: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -space.lg },
  rowContent: { gap: space.sm, paddingHorizontal: space.lg, alignItems: 'center' },
});
