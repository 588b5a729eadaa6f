import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PressableBoard } from '../../ui/board';
import { Drawing } from '../../ui/drawing';
import { Icon, IconSquare, type IconSource } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import type { Picture } from '../../ui/strokes';
import { Text } from '../../ui/text';
import { space, type Paint } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';

interface TileProps {
  label: string;
  paint: Paint;
  onPress: () => void;
}

const NARROW_WIDTH = 350;

/** A painted sign with a picture, for the two things that most people come for. */
export function SignTile({
  label,
  hint,
  picture,
  ...board
}: TileProps & { hint: string; picture: Picture }): ReactNode {
  const { width } = useWindowDimensions();
  const height = useLargeText() ? 0 : width < NARROW_WIDTH ? 72 : 88;
  return (
    <PressableBoard label={label} accessibilityHint={hint} flush faceStyle={styles.sign} {...board}>
      {height > 0 && (
        <Stack style={styles.picture}>
          <Drawing picture={picture} height={height} />
        </Stack>
      )}
      <Text variant="sign">{label}</Text>
      <Text variant="caption" style={{ marginRight: (height * picture.width) / picture.height }}>
        {hint}
      </Text>
    </PressableBoard>
  );
}

export function CategoryChip({
  label,
  icon,
  paint,
  onPress,
}: TileProps & { icon: IconSource }): ReactNode {
  const minWidth = useLargeText() ? '45%' : '21%';
  return (
    <PressableBoard
      label={label}
      onPress={onPress}
      style={{ flexGrow: 1, minWidth }}
      faceStyle={styles.chipFace}
    >
      <IconSquare name={icon} paint={paint} size={40} />
      <Text variant="label" center style={styles.chipLabel}>
        {label}
      </Text>
    </PressableBoard>
  );
}

export function Tile({
  label,
  hint,
  icon,
  paint,
  onPress,
}: TileProps & { hint: string; icon: IconSource }): ReactNode {
  return (
    <PressableBoard
      label={label}
      accessibilityHint={hint}
      onPress={onPress}
      faceStyle={styles.tile}
    >
      <IconSquare name={icon} paint={paint} />
      <Stack grow gap="none">
        <Text variant="sign" style={styles.tileLabel}>
          {label}
        </Text>
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      </Stack>
      <Icon name="chevronRight" size={18} />
    </PressableBoard>
  );
}

const styles = StyleSheet.create({
  sign: {
    minHeight: 100,
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md,
    paddingLeft: space.lg,
  },
  picture: { position: 'absolute', right: space.sm, bottom: 0 },
  chipFace: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingTop: 10,
    paddingBottom: 6,
  },
  chipLabel: { fontSize: 13 },
  tile: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tileLabel: { fontSize: 15, lineHeight: 22 },
});
