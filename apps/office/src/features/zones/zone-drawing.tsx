import type { LngLat } from '@carpool/rules/geo';
import type { ZoneGeometry } from '@carpool/rules/speed-zone';
import type { Map as MapLibre } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  TerraDraw,
  TerraDrawLineStringMode,
  TerraDrawPolygonMode,
  TerraDrawSelectMode,
} from 'terra-draw';
import { TerraDrawMapLibreGLAdapter } from 'terra-draw-maplibre-gl-adapter';
import { framePoints } from '../../ui/map/frame-points';
import { useMap } from '../../ui/map/map-context';
import { usePalette, type Palette } from '../../ui/palette';
import {
  formatPoints,
  geometryOf,
  LEAST_POINTS,
  parsePoints,
  pointsOf,
  type Shape,
} from './zone-shape';

const MODES: Record<Shape, string> = { LineString: 'linestring', Polygon: 'polygon' };
const RESHAPE = { feature: { coordinates: { draggable: true, midpoints: true, deletable: true } } };

function createDraw(map: MapLibre, { coral, sun, onPaint }: Palette): TerraDraw {
  const handles = { closingPointColor: sun, closingPointOutlineColor: onPaint };
  return new TerraDraw({
    adapter: new TerraDrawMapLibreGLAdapter({ map }),
    modes: [
      new TerraDrawLineStringMode({ styles: { ...handles, lineStringColor: coral } }),
      new TerraDrawPolygonMode({ styles: { ...handles, fillColor: coral, outlineColor: coral } }),
      new TerraDrawSelectMode({
        flags: { linestring: RESHAPE, polygon: RESHAPE },
        allowManualDeselection: false,
        keyEvents: null,
        styles: {
          selectedLineStringColor: coral,
          selectedPolygonColor: coral,
          selectedPolygonOutlineColor: coral,
          selectionPointColor: sun,
          selectionPointOutlineColor: onPaint,
          midPointColor: coral,
          midPointOutlineColor: onPaint,
        },
      }),
    ],
  });
}

interface Props {
  shape: Shape;
  /** The form's text, which is the one record of the points however they are entered. */
  text: string;
  onChange: (text: string) => void;
}

/** Draws a shape while the text has too few points for one, and lets it be reshaped after. */
export function ZoneDrawing({ shape, text, onChange }: Props): null {
  const map = useMap();
  const palette = usePalette();
  const draw = useRef<TerraDraw>(null);
  const change = useEffectEvent((points: LngLat[]) => onChange(formatPoints(points)));
  const frame = useEffectEvent(() => framePoints(map, parsePoints(text).points));

  useEffect(() => {
    const created = (draw.current = createDraw(map, palette));
    created.start();
    frame();
    created.on('finish', (id) => {
      const feature = created.getSnapshotFeature(id);
      if (feature) change(pointsOf(feature.geometry as ZoneGeometry));
    });
    return () => created.stop();
  }, [map, palette]);

  useEffect(() => {
    const { current } = draw;
    if (!current) return;
    const { points } = parsePoints(text);
    const mode = MODES[shape];
    current.setMode(mode);
    current.clear();
    if (!points.some((point) => map.getBounds().contains(point))) framePoints(map, points);
    if (points.length < LEAST_POINTS[shape]) return;
    const id = current.getFeatureId();
    current.addFeatures([
      { type: 'Feature', id, geometry: geometryOf(shape, points), properties: { mode } },
    ]);
    if (current.hasFeature(id)) current.selectFeature(id);
  }, [map, palette, shape, text]);

  return null;
}
