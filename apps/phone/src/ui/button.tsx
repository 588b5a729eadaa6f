import type { ColorRole } from '@carpool/contract/palette';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PressableBoard } from './board';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { shape, space, useInk, type Paint } from './theme';

const PAINTS = { primary: 'coral', accent: 'lagoon', secondary: 'board', danger: 'alarm' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `link` and `dangerLink` are words alone, with no board. */
  variant?: keyof typeof PAINTS | 'link' | 'dangerLink';
  icon?: IconSource;
  /** 48 points high instead of 56, for use inside a card. */
  compact?: boolean;
  /** Shows that the action is running, and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** For a screen reader, when the label alone would not tell two buttons apart. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function Content({
  label,
  icon,
  busy,
  compact,
  color,
}: ButtonProps & { color: ColorRole }): ReactNode {
  const ink = useInk(color);
  return (
    <>
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={compact ? 20 : 22} color={color} />
      )}
      <Text
        variant="title"
        color={color}
        center
        style={[styles.label, compact && styles.compactLabel]}
      >
        {label}
      </Text>
    </>
  );
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', compact, busy, disabled, style } = props;
  const name = props.spokenLabel ?? label;
  const behaviour = { onPress: () => onPress(), disabled: disabled || busy, 'aria-busy': busy };
  if (variant === 'link' || variant === 'dangerLink') {
    const color = variant === 'link' ? 'link' : 'danger';
    return (
      <Pressable
        role="button"
        aria-label={name}
        style={({ pressed }) => [styles.face, styles.link, pressed && styles.pressed, style]}
        {...behaviour}
      >
        <Content {...props} compact color={disabled ? 'textMuted' : color} />
      </Pressable>
    );
  }
  return (
    <PressableBoard
      label={name}
      paint={disabled ? 'wall' : PAINTS[variant]}
      style={style}
      faceStyle={[styles.face, { minHeight: compact ? shape.target : shape.button }]}
      {...behaviour}
    >
      <Content {...props} color={disabled ? 'textMuted' : 'text'} />
    </PressableBoard>
  );
}

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  /** Sets it on a small board, as over a map. */
  paint?: Paint;
  color?: ColorRole;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, paint, color, disabled, style } = props;
  const drawing = <Icon name={icon} color={disabled ? 'textMuted' : color} />;
  const behaviour = { onPress: () => onPress(), disabled };
  return paint ? (
    <PressableBoard
      label={label}
      paint={disabled ? 'wall' : paint}
      flush
      style={style}
      faceStyle={styles.square}
      {...behaviour}
    >
      {drawing}
    </PressableBoard>
  ) : (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.square, (pressed || disabled) && styles.pressed, style]}
      {...behaviour}
    >
      {drawing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingHorizontal: space.md,
  },
  link: { minHeight: shape.target, paddingHorizontal: space.xs },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15, lineHeight: 20 },
  square: {
    width: shape.target,
    height: shape.target,
    flexGrow: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
});
