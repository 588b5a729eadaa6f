import { RADIANS_PER_DEGREE, toPoint, type Point } from '@carpool/rules/geo';
import Constants from 'expo-constants';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMap, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { useTheme } from '../../ui/theme';
import {
  MOVE_MS,
  ROUTE_CASING_WIDTH,
  ROUTE_WIDTH,
  type Mark,
  type SurfaceProps,
} from './surface-props';
import { degreesPerPoint, metresPerPoint, type Size, type Viewport } from './viewport';

/** Google's map ends the app as it opens without a key. Apple's needs none. */
export const hasBaseMap = (): boolean =>
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

/** Long enough for a marker's drawing to appear before the map keeps a picture of it. */
const DRAWING_MS = 600;
/** Apple's camera sees 30°, so it stands this many times the ground it shows above it. */
const ALTITUDE_PER_SPAN = 1.87;

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function toRegion({ centre, zoom }: Viewport, { width, height }: Size): Region {
  const degrees = degreesPerPoint(zoom);
  const latitudeDelta = height * degrees * Math.cos(centre.lat * RADIANS_PER_DEGREE);
  return { ...toLatLng(centre), latitudeDelta, longitudeDelta: width * degrees };
}

const toViewport = (
  { latitude, longitude, longitudeDelta }: Region,
  { width }: Size,
): Viewport => ({
  centre: { lat: latitude, lng: longitude },
  zoom: Math.log2((degreesPerPoint(0) * width) / longitudeDelta),
  bearing: 0,
});

function NativeMark({ mark }: { mark: Mark }): ReactNode {
  // Left on, a marker is drawn again on every frame, which a cheap phone cannot afford.
  const [pictured, setPictured] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setPictured(mark.look), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [mark.look]);
  return (
    <Marker
      coordinate={toLatLng(mark)}
      accessibilityLabel={mark.label}
      anchor={{ x: 0.5, y: mark.standing ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: mark.standing ? -mark.height / 2 : 0 }}
      zIndex={mark.layer}
      tracksViewChanges={pictured !== mark.look}
      onPress={mark.onPress}
    >
      {mark.drawing}
    </Marker>
  );
}

export function Surface(props: SurfaceProps): ReactNode {
  const { label, viewport, size, padding, marks, route, interactive, onMove, onPress } = props;
  const { colors, scheme } = useTheme();
  const map = useRef<NativeMap>(null);
  const [ready, setReady] = useState(false);
  const touched = useRef(false);
  const reported = useRef<Viewport>(undefined);

  useEffect(() => {
    if (!ready || viewport === reported.current) return;
    touched.current = false;
    if (viewport.bearing === 0)
      return map.current?.animateToRegion(toRegion(viewport, size), MOVE_MS);
    const camera = {
      center: toLatLng(viewport.centre),
      heading: viewport.bearing,
      // Google's world is half as wide as MapLibre's at the same zoom.
      zoom: viewport.zoom + 1,
      altitude: metresPerPoint(viewport) * size.height * ALTITUDE_PER_SPAN,
    };
    map.current?.animateCamera(camera, { duration: MOVE_MS });
  }, [ready, viewport, size]);

  const geometry = route?.geometry;
  const line = useMemo(() => geometry?.map((vertex) => toLatLng(toPoint(vertex))), [geometry]);

  return (
    <NativeMap
      // Google's map takes its theme once, as it is created.
      key={scheme}
      ref={map}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      initialRegion={toRegion(viewport, size)}
      mapPadding={ready ? { left: 0, right: 0, ...padding } : undefined}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress?.()}
      // Only Google's map says whether a move was the user's.
      onTouchStart={() => (touched.current = interactive)}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (isGesture || (Platform.OS === 'ios' && touched.current)) {
          onMove((reported.current = toViewport(region, size)));
        }
      }}
    >
      {line && (
        <Polyline coordinates={line} strokeColor={colors.board} strokeWidth={ROUTE_CASING_WIDTH} />
      )}
      {line && (
        <Polyline
          coordinates={line}
          strokeColor={colors.link}
          strokeWidth={ROUTE_WIDTH}
          lineDashPattern={route?.kind === 'straight' ? [1, 10] : undefined}
          zIndex={1}
        />
      )}
      {marks.map((mark) => (
        <NativeMark key={mark.id} mark={mark} />
      ))}
    </NativeMap>
  );
}
