import { MAP_ATTRIBUTION } from '@carpool/geodata/credits';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { useOnline } from '../../api/online';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { makeStyles, PaintContext, shape, space } from '../../ui/theme';
import { useMarks, type MarkSources } from './marks';
import { Sketch } from './sketch';
import { hasBaseMap, Surface } from './surface';
import type { Padding, SurfaceProps } from './surface-props';
import { clampZoom, viewportFor, type Camera, type Size, type Viewport } from './viewport';
import { useT } from './words';

export type { Pin } from './marks';
export type { Camera } from './viewport';

interface MapViewProps extends MarkSources, Pick<SurfaceProps, 'label' | 'route' | 'onPress'> {
  camera: Camera;
  /**
   * Once the user has moved the map, it stays where they put it until this changes or they ask to
   * recentre. Without it, any change of `camera` takes the map back, except while following.
   */
  subject?: string;
  /** What panels cover. The camera, buttons and credits keep to the rest. */
  padding?: Partial<Padding>;
  /** False for a map inside a page that scrolls. */
  interactive?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** With the camera's own margin, this keeps what it fits out from under the zoom buttons. */
const BUTTONS_ROOM = 40;

/** The same object for as long as its content is the same. */
function useSteady<T>(value: T): T {
  const text = JSON.stringify(value);
  return useMemo(() => JSON.parse(text) as T, [text]);
}

/** The app's one map. Where no base map can be had it draws a sketch, so it never fails. */
export function MapView(props: MapViewProps): ReactNode {
  const { label, camera, route, interactive = true, onPress, style } = props;
  const styles = useStyles();
  const t = useT();
  const window = useWindowDimensions();
  const [frame, setFrame] = useState<Size>({ width: window.width, height: window.height });
  const padding = useSteady({ top: props.padding?.top ?? 0, bottom: props.padding?.bottom ?? 0 });
  const size = useSteady({
    width: frame.width,
    height: Math.max(shape.target, frame.height - padding.top - padding.bottom),
  });

  const [credits, setCredits] = useState<string[]>([]);
  const [failed, setFailed] = useState(false);
  const online = useOnline();
  useEffect(() => {
    if (online) setFailed(false);
  }, [online]);
  const sketched = failed || !hasBaseMap();
  const Ground = sketched ? Sketch : Surface;
  const zoomButtons = sketched && interactive;

  const clearWidth = size.width - (zoomButtons ? 2 * BUTTONS_ROOM : 0);
  const wanted = useSteady(viewportFor(camera, { ...size, width: clearWidth }));
  const subject =
    props.subject ?? (camera.kind === 'follow' ? 'follow' : JSON.stringify(wanted.centre));
  const [moved, setMoved] = useState<{ subject: string; viewport: Viewport } | null>(null);
  if (moved && moved.subject !== subject) setMoved(null);
  const viewport = moved?.viewport ?? wanted;
  const moveTo = (to: Viewport): void => setMoved({ subject, viewport: to });
  const zoomBy = (steps: number): void =>
    moveTo({ ...viewport, zoom: clampZoom(viewport.zoom + steps) });
  const marks = useMarks(props, viewport, size, moveTo);

  return (
    <View
      style={[styles.map, style]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
    >
      <PaintContext value="board">
        <Ground
          {...{ label, viewport, size, padding, marks, route, interactive, onPress }}
          onMove={moveTo}
          onCredits={setCredits}
          onFailure={() => setFailed(true)}
        />
        <View style={[styles.buttons, { bottom: padding.bottom + space.xl }]}>
          {moved && (
            <IconButton
              icon="locate"
              paint="board"
              label={t('recentre')}
              onPress={() => setMoved(null)}
            />
          )}
          {zoomButtons && (
            <>
              <IconButton icon="plus" paint="board" label={t('zoomIn')} onPress={() => zoomBy(1)} />
              <IconButton
                icon="minus"
                paint="board"
                label={t('zoomOut')}
                onPress={() => zoomBy(-1)}
              />
            </>
          )}
        </View>
        <Text
          color="textMuted"
          allowFontScaling={false}
          style={[styles.credits, { bottom: padding.bottom }]}
        >
          {[...new Set([...(sketched ? [t('sketch')] : credits), MAP_ATTRIBUTION])].join(' · ')}
        </Text>
      </PaintContext>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  map: { overflow: 'hidden', backgroundColor: colors.wall },
  buttons: { position: 'absolute', right: space.md, gap: space.sm },
  // On the right, since Google and Apple sign their maps on the left.
  credits: {
    position: 'absolute',
    right: 0,
    paddingHorizontal: space.xs,
    fontSize: 10,
    lineHeight: 14,
    borderTopLeftRadius: shape.plateCorner,
    backgroundColor: colors.board,
  },
}));
