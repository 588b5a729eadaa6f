import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColumnWidth } from '../../ui/column';
import { shape, useTheme } from '../../ui/theme';

const STRIPE = 30;
const HEIGHT = 26;

/** Every other stripe of the cloth. */
const stripes = (first: number, width: number): string =>
  Array.from(
    { length: width / STRIPE / 2 },
    (_, index) => `M${(2 * index + first) * STRIPE} 1h${STRIPE}v11a15 12 0 0 1 ${-STRIPE} 0z`,
  ).join('');

/** The scalloped edge of a shop's awning. */
export function Awning(): ReactNode {
  const { colors } = useTheme();
  // Whole pairs of stripes, so that both ends are cut alike.
  const width = Math.ceil(useColumnWidth() / STRIPE / 2) * STRIPE * 2;
  const outline = { stroke: colors.shadow, strokeWidth: shape.outline };
  return (
    <View aria-hidden style={{ height: HEIGHT, alignItems: 'center', overflow: 'hidden' }}>
      <View>
        <Svg width={width} height={HEIGHT}>
          <Path d={stripes(0, width)} fill={colors.chalk} {...outline} />
          <Path d={stripes(1, width)} fill={colors.coral} {...outline} />
        </Svg>
      </View>
    </View>
  );
}
