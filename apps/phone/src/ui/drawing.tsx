import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { attributesOf, type Picture } from './strokes';
import { useTheme } from './theme';

/** A decorative picture, drawn at a given height. */
export function Drawing({ picture, height }: { picture: Picture; height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        height={height}
        width={(height * picture.width) / picture.height}
        viewBox={`0 0 ${picture.width} ${picture.height}`}
      >
        <G strokeLinecap="round" strokeLinejoin="round">
          {picture.strokes.map((stroke) => (
            <Path key={stroke.d} {...attributesOf(stroke, colors)} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
