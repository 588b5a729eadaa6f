import { toPoint } from '@carpool/rules/geo';
import { useMemo, useRef, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { MarkButton } from './marks';
import { ROUTE_CASING_WIDTH, ROUTE_WIDTH, type SurfaceProps } from './surface-props';
import { offsetOf, pointAt, type Offset } from './viewport';

const GRID_STEP = 48;
/** A finger moves this far before a tap becomes a drag. */
const SLOP = 6;

function gridPath(width: number, height: number): string {
  const lines = (length: number): number[] =>
    Array.from({ length: Math.ceil(length / GRID_STEP) }, (_, i) => (i + 0.5) * GRID_STEP);
  return [
    ...lines(width).map((x) => `M${x} 0V${height}`),
    ...lines(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** Leaves out vertices that fall on the one before, which is most of a long road. */
function linePath(vertices: Offset[]): string {
  const rounded = vertices.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`);
  return `M${rounded.filter((vertex, i) => vertex !== rounded[i - 1]).join('L')}`;
}

/** Pins, route and user in their true places on squared paper, where there is no base map. */
export function Sketch(props: SurfaceProps): ReactNode {
  const { label, viewport, size, padding, marks, route } = props;
  const { colors } = useTheme();
  const height = size.height + padding.top + padding.bottom;
  const latest = useRef(props);
  latest.current = props;

  const drag = useMemo(() => {
    const shift = new Animated.ValueXY();
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dx, dy }) =>
        latest.current.interactive && Math.hypot(dx, dy) > SLOP,
      onPanResponderMove: (_, { dx, dy }) => shift.setValue({ x: dx, y: dy }),
      onPanResponderEnd(_, { dx, dy }) {
        const { viewport: from, onMove } = latest.current;
        shift.setValue({ x: 0, y: 0 });
        onMove({ ...from, centre: pointAt({ x: -dx, y: -dy }, from) });
      },
    });
    return { panHandlers, transform: shift.getTranslateTransform() };
  }, []);

  const origin = { x: size.width / 2, y: padding.top + size.height / 2 };
  const place = ({ x, y }: Offset): Offset => ({ x: origin.x + x, y: origin.y + y });
  const line =
    route && linePath(route.geometry.map((it) => place(offsetOf(toPoint(it), viewport))));
  const stroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <View role="group" aria-label={label} style={StyleSheet.absoluteFill} {...drag.panHandlers}>
      <Animated.View style={{ transform: drag.transform }}>
        <Svg aria-hidden width={size.width} height={height}>
          <Path d={gridPath(size.width, height)} stroke={colors.rule} />
          {line && (
            <Path d={line} {...stroke} stroke={colors.board} strokeWidth={ROUTE_CASING_WIDTH} />
          )}
          {line && (
            <Path
              d={line}
              {...stroke}
              stroke={colors.link}
              strokeWidth={ROUTE_WIDTH}
              strokeDasharray={route.kind === 'straight' ? [1, 10] : undefined}
            />
          )}
        </Svg>
        {marks.map((mark) => {
          const { x, y } = place(offsetOf(mark, viewport));
          const left = x - mark.width / 2;
          const top = y - mark.height / (mark.standing ? 1 : 2);
          return (
            <View
              key={mark.id}
              style={{
                position: 'absolute',
                left,
                top,
                zIndex: mark.layer,
                pointerEvents: mark.onPress ? 'auto' : 'none',
              }}
            >
              <MarkButton mark={mark} />
            </View>
          );
        })}
      </Animated.View>
    </View>
  );
}
