import type { ColorRole } from '@carpool/contract/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICONS, type IconName } from './icons';
import { PaintContext, shape, useInk, useTheme, type Paint } from './theme';

/** One of the set, or a feature's own path on the same 24-point grid. */
export type IconSource = IconName | { path: string };

interface IconProps {
  name: IconSource;
  size?: number;
  color?: ColorRole;
  fill?: ColorRole;
}

/** Always decorative: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 24, color, fill }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={typeof name === 'string' ? ICONS[name] : name.path}
          stroke={useInk(color)}
          strokeWidth={2.25}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill={fill ? colors[fill] : 'none'}
        />
      </Svg>
    </View>
  );
}

interface IconSquareProps {
  name: IconSource;
  paint?: Paint;
  size?: number;
}

/** A large icon on a painted square. */
export function IconSquare({ name, paint = 'sun', size = 44 }: IconSquareProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[paint],
        borderColor: paint === 'board' || paint === 'wall' ? colors.outline : colors.onPaint,
        borderWidth: shape.outline,
        borderRadius: shape.corner,
      }}
    >
      <PaintContext value={paint}>
        <Icon name={name} size={Math.round(size * 0.6)} />
      </PaintContext>
    </View>
  );
}
