import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon, type IconSource } from '../../ui/icon';
import { box } from '../../ui/paths';
import { Text } from '../../ui/text';
import { PaintContext, shape, useTheme, type Paint } from '../../ui/theme';
import type { Size } from './viewport';

export const pinSize = (selected: boolean): Size =>
  selected ? { width: 46, height: 56 } : { width: 34, height: 42 };
export const clusterSize = (count: number): number => (count < 10 ? 34 : count < 100 ? 40 : 48);
export const USER_SIZE = 36;
export const DOT_SIZE = 20;

const SIGN = box(1, 1, 32, 32, 5);
const POINTER = 'M11 33h12l-6 8z';

interface PinProps {
  paint: Paint;
  icon: IconSource;
  /** Instead of the icon: a letter or a number. */
  text?: string;
  selected: boolean;
}

/** A small signboard, pointing at its spot. */
export function PinDrawing({ paint, icon, text, selected }: PinProps): ReactNode {
  const { colors } = useTheme();
  const size = pinSize(selected);
  const ink = paint === 'board' ? colors.outline : colors.shadow;
  return (
    <View style={size}>
      <Svg {...size} viewBox="0 0 34 42">
        <Path d={POINTER} fill={colors.text} />
        <Path d={SIGN} fill={colors[paint]} stroke={ink} strokeWidth={shape.outline} />
      </Svg>
      <View style={[styles.centred, styles.face, { width: size.width, height: size.width }]}>
        <PaintContext value={paint}>
          {text ? <Figure>{text}</Figure> : <Icon name={icon} size={size.width * 0.58} />}
        </PaintContext>
      </View>
    </View>
  );
}

export function DotDrawing({ paint }: { paint: Paint }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={DOT_SIZE} height={DOT_SIZE} viewBox="-10 -10 20 20">
      <Circle r={5} fill={colors[paint]} stroke={colors.shadow} strokeWidth={1.5} />
    </Svg>
  );
}

export function ClusterDrawing({ count }: { count: number }): ReactNode {
  const { colors } = useTheme();
  const side = clusterSize(count);
  const disc = { width: side, height: side, borderRadius: side / 2, borderColor: colors.outline };
  return (
    <View style={[styles.centred, styles.disc, disc, { backgroundColor: colors.board }]}>
      <PaintContext value="board">
        <Figure>{count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`}</Figure>
      </PaintContext>
    </View>
  );
}

/** A dot, or an arrow for a vehicle whose way is up the screen. */
export function UserDrawing({ turnDeg }: { turnDeg: number | null }): ReactNode {
  const { colors } = useTheme();
  const ink = { fill: colors.lagoon, stroke: colors.onPaint, strokeWidth: shape.outline };
  return (
    <Svg width={USER_SIZE} height={USER_SIZE} viewBox="-18 -18 36 36">
      <Circle r={turnDeg === null ? 10 : 17} {...ink} fill={colors.chalk} />
      {turnDeg === null ? (
        <Circle r={5.5} {...ink} />
      ) : (
        <Path
          d="M0-12l9 21l-9-5l-9 5z"
          strokeLinejoin="round"
          transform={`rotate(${turnDeg})`}
          {...ink}
        />
      )}
    </Svg>
  );
}

const Figure = ({ children }: { children: string }): ReactNode => (
  <Text variant="figure" allowFontScaling={false} style={styles.figure}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  face: { position: 'absolute' },
  disc: { borderWidth: shape.outline },
  figure: { fontSize: 15, lineHeight: 20 },
});
