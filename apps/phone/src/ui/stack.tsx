import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, useTheme } from './theme';

interface StackProps extends ViewProps {
  /** Side by side, centred on one line. Otherwise one under the other. */
  row?: boolean;
  gap?: keyof typeof space | 'none';
  wrap?: boolean;
  /** Takes the room that is left. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Stack(props: StackProps): ReactNode {
  const { row, gap = 'md', wrap, grow, align, justify, style, ...rest } = props;
  const layout: ViewStyle = {
    flexDirection: row ? 'row' : 'column',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align ?? (row ? 'center' : 'stretch'),
    justifyContent: justify,
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

/** A line between two parts of a board. */
export function Rule(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.rule }} />;
}
