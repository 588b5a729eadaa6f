import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { shape, useTheme } from '../../ui/theme';

const STRIPE = 30;
const HEIGHT = 26;

/** Every other stripe of the cloth, across the widest the app can be. */
const stripes = (first: number): string =>
  Array.from(
    { length: Math.ceil(shape.column / STRIPE / 2) },
    (_, index) => `M${(2 * index + first) * STRIPE} 1h${STRIPE}v11a15 12 0 0 1 ${-STRIPE} 0z`,
  ).join('');

/** The scalloped edge of a shop's awning. */
export function Awning(): ReactNode {
  const { colors } = useTheme();
  const outline = { stroke: colors.shadow, strokeWidth: shape.outline };
  return (
    <View aria-hidden style={{ height: HEIGHT, alignItems: 'center', overflow: 'hidden' }}>
      <View>
        <Svg width={shape.column} height={HEIGHT}>
          <Path d={stripes(0)} fill={colors.chalk} {...outline} />
          <Path d={stripes(1)} fill={colors.coral} {...outline} />
        </Svg>
      </View>
    </View>
  );
}
