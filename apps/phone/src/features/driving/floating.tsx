import { useContext, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import {
  Animated,
  PanResponder,
  StyleSheet,
  useWindowDimensions,
  type PanResponderGestureState,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnWidth } from '../../ui/column';
import { SheetHeight } from '../../ui/overlay';
import { space } from '../../ui/theme';
import { useDrivingSettings } from './settings';

/** A finger in a moving vehicle shakes: less than this is a tap. */
const DRAG_SLOP = 8;

const withinRoom = (fraction: number): number => Math.min(1, Math.max(0, fraction));

const isDrag = (_: unknown, { dx, dy }: PanResponderGestureState): boolean =>
  Math.hypot(dx, dy) > DRAG_SLOP;

interface FloatingProps {
  size: { width: number; height: number };
  children: ReactNode;
}

/** Can be dragged anywhere inside the safe area, and stays where it is dropped. */
export function Floating({ size, children }: FloatingProps): ReactNode {
  const { bubbleX, bubbleY } = useDrivingSettings();
  const width = useColumnWidth();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const roomX = Math.max(1, width - size.width - 2 * space.sm);
  const roomAbove = (covered: number): number =>
    height - top - covered - size.height - 2 * space.sm;
  // It keeps above a sheet that leaves it room, or its ✕ would be taken for the sheet's.
  const aboveSheet = roomAbove(Math.max(bottom, useContext(SheetHeight)));
  const roomY = Math.max(1, aboveSheet > 0 ? aboveSheet : roomAbove(bottom));
  const [offset] = useState(() => new Animated.ValueXY({ x: bubbleX * roomX, y: bubbleY * roomY }));
  useLayoutEffect(
    () => offset.setValue({ x: bubbleX * roomX, y: bubbleY * roomY }),
    [offset, bubbleX, bubbleY, roomX, roomY],
  );

  const { panHandlers } = useMemo(() => {
    const after = ({ dx, dy }: PanResponderGestureState) => ({
      bubbleX: withinRoom(bubbleX + dx / roomX),
      bubbleY: withinRoom(bubbleY + dy / roomY),
    });
    const drop = (_: unknown, gesture: PanResponderGestureState): void =>
      useDrivingSettings.setState(after(gesture));
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      // Takes over a drag that began on the ✕.
      onMoveShouldSetPanResponderCapture: isDrag,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove(_, gesture) {
        const place = after(gesture);
        offset.setValue({ x: place.bubbleX * roomX, y: place.bubbleY * roomY });
      },
      onPanResponderRelease: drop,
      onPanResponderTerminate: drop,
    });
  }, [offset, bubbleX, bubbleY, roomX, roomY]);

  return (
    <Animated.View
      {...panHandlers}
      style={[
        styles.floating,
        BROWSER_DRAG,
        size,
        { top: top + space.sm, transform: offset.getTranslateTransform() },
      ]}
    >
      {children}
    </Animated.View>
  );
}

/** Keeps a browser from scrolling or selecting text instead. Phones ignore it. */
const BROWSER_DRAG: object = { touchAction: 'none', userSelect: 'none' };

const styles = StyleSheet.create({ floating: { position: 'absolute', left: space.sm } });
