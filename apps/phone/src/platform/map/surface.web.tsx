import { toLngLat } from '@carpool/rules/geo';
import type * as MapLibre from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useServiceInfo } from '../../api/service-info';
import { useTheme } from '../../ui/theme';
import { serverUrl } from '../server-address';
import { creditsOf, drawRoute, loadMapLibre, type Library } from './maplibre.web';
import { MarkButton } from './marks';
import { Sketch } from './sketch';
import { MOVE_MS, type Mark, type SurfaceProps } from './surface-props';
import { MAX_ZOOM, MIN_ZOOM, type Viewport } from './viewport';

export const hasBaseMap = (): boolean => true;

interface Loaded {
  library: Library;
  map: MapLibre.Map;
}

const cameraOf = ({
  viewport,
  padding,
}: Pick<SurfaceProps, 'viewport' | 'padding'>): MapLibre.JumpToOptions => ({
  center: toLngLat(viewport.centre),
  zoom: viewport.zoom,
  bearing: viewport.bearing,
  padding: { left: 0, right: 0, ...padding },
});

function WebMark({ library, map, mark }: Loaded & { mark: Mark }): ReactNode {
  const [marker] = useState(() => {
    const element = document.createElement('div');
    // The user's dot often lies over the nearest pin, and must let a tap through to it.
    if (!mark.onPress) element.style.pointerEvents = 'none';
    return new library.Marker({ element, anchor: mark.standing ? 'bottom' : 'center' });
  });
  const { lat, lng, layer } = mark;
  useEffect(() => {
    marker.setLngLat([lng, lat]).getElement().style.zIndex = String(layer);
  }, [marker, lat, lng, layer]);
  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);
  return createPortal(<MarkButton mark={mark} />, marker.getElement());
}

/** MapLibre, with the sketch in its place until it has loaded. */
export function Surface(props: SurfaceProps): ReactNode {
  const { viewport, padding, marks, route } = props;
  const { colors, scheme } = useTheme();
  const style = useServiceInfo()?.mapStyleUrl ?? `${serverUrl}/map/style?theme=${scheme}`;
  const container = useRef<HTMLDivElement>(null);
  const [loaded, setLoaded] = useState<Loaded>();
  const reported = useRef<Viewport>(undefined);
  const gesturing = useRef(false);

  const onFailure = useEffectEvent(props.onFailure);
  const onCredits = useEffectEvent(props.onCredits);
  const onMove = useEffectEvent(props.onMove);
  const onPress = useEffectEvent(() => props.onPress?.());
  const camera = useEffectEvent(() => cameraOf(props));

  const createMap = useEffectEvent((library: Library): MapLibre.Map => {
    const map = new library.Map({
      container: container.current as HTMLDivElement,
      style,
      interactive: props.interactive,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      locale: { 'Map.Title': props.label },
    });
    map.touchZoomRotate.disableRotation();
    return map.jumpTo(cameraOf(props));
  });

  useEffect(() => {
    let map: MapLibre.Map | undefined;
    let wanted = true;
    function open(library: Library): void {
      const opened = (map = createMap(library));
      let styled = false;
      // A tile that is missing leaves a blank square; without its style there is no map at all.
      opened.on('error', () => styled || onFailure());
      opened.on('load', () => onCredits(creditsOf(opened)));
      opened.on('style.load', () => {
        styled = true;
        setLoaded({ library, map: opened.jumpTo(camera()) });
      });
      opened.on(
        'click',
        ({ originalEvent }) => originalEvent.target === opened.getCanvas() && onPress(),
      );
      opened.on('move', ({ originalEvent }) => (gesturing.current ||= !!originalEvent));
      opened.on('moveend', () => {
        if (!gesturing.current) return;
        gesturing.current = false;
        const { lat, lng } = opened.getCenter();
        reported.current = {
          centre: { lat, lng },
          zoom: opened.getZoom(),
          bearing: opened.getBearing(),
        };
        onMove(reported.current);
      });
    }
    loadMapLibre()
      .then((library) => wanted && open(library))
      .catch(() => onFailure());
    return () => {
      wanted = false;
      map?.remove();
      setLoaded(undefined);
    };
  }, [style]);

  useEffect(() => {
    if (gesturing.current) return;
    const { padding: moved, ...place } = cameraOf({ viewport, padding });
    const byUser = viewport === reported.current;
    loaded?.map.easeTo({ ...(!byUser && place), padding: moved, duration: MOVE_MS });
  }, [loaded, viewport, padding]);

  const { geometry, kind } = route ?? {};
  useEffect(() => {
    if (!loaded?.map.getCanvas().isConnected || !geometry || !kind) return;
    return drawRoute(loaded.map, { geometry, kind }, colors);
  }, [loaded, geometry, kind, colors]);

  return (
    <>
      <div
        ref={container}
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          visibility: loaded ? 'inherit' : 'hidden',
        }}
      />
      {loaded ? (
        marks.map((mark) => <WebMark key={mark.id} {...loaded} mark={mark} />)
      ) : (
        <Sketch {...props} />
      )}
    </>
  );
}
