import type { ReactNode } from 'react';
import {
  Pressable,
  View,
  type PressableProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { makeStyles, PaintContext, shape, space, useTheme, type Paint } from './theme';

interface BoardProps extends ViewProps {
  paint?: Paint;
  /** No padding, for rows and pictures that run to the edge. */
  flush?: boolean;
}

/** The outlined surface that cards and panels are made of. */
export function Board({ paint = 'board', flush, style, children, ...rest }: BoardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const painted = paint !== 'board' && paint !== 'wall';
  return (
    <View
      style={[
        styles.board,
        painted && styles.painted,
        flush ? styles.flush : styles.padded,
        { backgroundColor: colors[paint] },
        style,
      ]}
      {...rest}
    >
      <PaintContext value={paint}>{children}</PaintContext>
    </View>
  );
}

interface PressableBoardProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. Null lets it read the content, as for a card. */
  label: string | null;
  paint?: Paint;
  flush?: boolean;
  /** Places the board: flex, width, margins. */
  style?: StyleProp<ViewStyle>;
  /** Lays out what is on it. */
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A board that casts the hard shadow, and is pushed onto it by a press. */
export function PressableBoard(props: PressableBoardProps): ReactNode {
  const { label, paint, flush, faceStyle, children, ...rest } = props;
  const styles = useStyles();
  return (
    <Pressable role="button" aria-label={label ?? undefined} {...rest}>
      {({ pressed }) => (
        <>
          {!rest.disabled && <View style={styles.shadow} />}
          <Board
            paint={paint}
            flush={flush}
            style={[styles.face, faceStyle, pressed && styles.pushed]}
          >
            {children}
          </Board>
        </>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  board: { borderWidth: shape.outline, borderColor: colors.outline, borderRadius: shape.corner },
  painted: { borderColor: colors.shadow },
  padded: { padding: space.md, gap: space.sm },
  flush: { overflow: 'hidden' },
  face: { flexGrow: 1 },
  // A view of its own, because Android 8 draws no box shadow.
  shadow: {
    position: 'absolute',
    top: shape.shadow,
    left: shape.shadow,
    right: -shape.shadow,
    bottom: -shape.shadow,
    borderRadius: shape.corner,
    backgroundColor: colors.shadow,
  },
  pushed: { transform: [{ translateX: shape.shadow }, { translateY: shape.shadow }] },
}));
