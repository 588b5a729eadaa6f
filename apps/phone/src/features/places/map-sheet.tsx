import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  PanResponder,
  Platform,
  Pressable,
  useWindowDimensions,
  View,
} from 'react-native';
import { defineCatalogue } from '../../i18n/catalogue';
import { Icon } from '../../ui/icon';
import { makeStyles, shape, space } from '../../ui/theme';

export type Snap = 'peek' | 'half' | 'full';

interface MapSheetProps {
  snap: Snap;
  onSnap: (snap: Snap) => void;
  /** The share of the height that the sheet takes at `half`. */
  half: number;
  /** The map beneath, told how much of it is covered. */
  map: (covered: number) => ReactNode;
  /** The line that the sheet is dragged by. */
  summary: ReactNode;
  /** Under the summary, and like it always in view. */
  filters?: ReactNode;
  children: ReactNode;
}

const { useT } = defineCatalogue('map-sheet', {
  en: { expand: 'Show more of the list', collapse: 'Show the map' },
  fr: { expand: 'Agrandir la liste', collapse: 'Afficher la carte' },
});

/** A flick carries the sheet on for this long. */
const FLICK_MS = 200;
const SLIDE_MS = 180;
const SLOP = 6;
const useNativeDriver = Platform.OS !== 'web';

/** A map with a list over its foot, dragged or tapped between three heights. */
export function MapSheet(props: MapSheetProps): ReactNode {
  const { snap, half, map, summary, filters, children } = props;
  const styles = useStyles();
  const t = useT();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [headerHeight, setHeaderHeight] = useState<number>(shape.target);
  const drops: Record<Snap, number> = {
    full: 0,
    half: Math.max(0, Math.round(height - Math.max(height * half, headerHeight))),
    peek: Math.max(0, height - headerHeight),
  };
  const drop = drops[snap];
  const [shift] = useState(() => new Animated.Value(drop));
  const [dragging, setDragging] = useState(false);
  const latest = useRef({ ...props, drops });
  latest.current = { ...props, drops };

  const measuredAt = useRef(drops.half);
  useEffect(() => {
    if (dragging) return;
    // A new measurement of the screen is not a movement to watch.
    const duration = measuredAt.current === drops.half ? SLIDE_MS : 0;
    measuredAt.current = drops.half;
    Animated.timing(shift, { toValue: drop, duration, useNativeDriver }).start();
  }, [shift, drop, drops.half, dragging]);

  const { panHandlers } = useMemo(() => {
    const dropAfter = (dy: number): number => {
      const now = latest.current;
      return Math.min(now.drops.peek, Math.max(0, now.drops[now.snap] + dy));
    };
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dy) > Math.max(SLOP, Math.abs(dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => setDragging(true),
      onPanResponderMove: (_, { dy }) => shift.setValue(dropAfter(dy)),
      onPanResponderEnd(_, { dy, vy }) {
        const gap = (to: Snap): number =>
          Math.abs(latest.current.drops[to] - dropAfter(dy + vy * FLICK_MS));
        const snaps: Snap[] = ['half', 'full', 'peek'];
        latest.current.onSnap(snaps.reduce((best, to) => (gap(to) < gap(best) ? to : best)));
        setDragging(false);
      },
    });
  }, [shift]);

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      {map(height - Math.max(drop, drops.half))}
      <Animated.View style={[styles.sheet, { transform: [{ translateY: shift }] }]}>
        <View
          {...panHandlers}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <View style={styles.grip} />
          <View style={styles.summary}>
            <View style={[styles.grow, styles.belowGrip]}>{summary}</View>
            <Pressable
              role="button"
              aria-label={t(snap === 'full' ? 'collapse' : 'expand')}
              style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
              onPress={() => props.onSnap(snap === 'half' ? 'full' : 'half')}
            >
              <Icon name={snap === 'full' ? 'chevronDown' : 'chevronUp'} />
            </Pressable>
          </View>
          {filters}
        </View>
        {/* At rest the list ends where the screen does, so that its last card can be reached. */}
        <View style={[styles.grow, { marginBottom: dragging ? 0 : Math.min(drop, drops.half) }]}>
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  grow: { flex: 1 },
  sheet: {
    position: 'absolute',
    // When the sheet is full, the outline above it serves as its own.
    top: -shape.outline,
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: shape.outline,
    borderColor: colors.outline,
    backgroundColor: colors.wall,
  },
  grip: {
    position: 'absolute',
    top: space.xs,
    alignSelf: 'center',
    width: 40,
    height: space.xs,
    borderRadius: 2,
    backgroundColor: colors.textMuted,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    userSelect: 'none',
  },
  belowGrip: { paddingTop: space.sm },
  toggle: {
    width: shape.target,
    height: 44,
    paddingTop: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
}));
