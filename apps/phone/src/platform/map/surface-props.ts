import type { Point } from '@carpool/rules/geo';
import type { Route } from '@carpool/rules/route';
import type { ReactNode } from 'react';
import type { Size, Viewport } from './viewport';

/** Anything that stands on the map: a pin, a cluster, the user. */
export interface Mark extends Point, Size {
  id: string;
  /** Changes whenever `drawing` does, since phones take a picture of it once. */
  look: string;
  /** Whether the position is at the foot of the drawing, or at its centre. */
  standing: boolean;
  layer: number;
  label: string;
  drawing: ReactNode;
  onPress?: () => void;
}

export interface Padding {
  top: number;
  bottom: number;
}

/** What draws the ground: Google or Apple Maps, MapLibre, or the sketch. */
export interface SurfaceProps {
  label: string;
  viewport: Viewport;
  /** Of the part that `padding` leaves uncovered. */
  size: Size;
  padding: Padding;
  marks: Mark[];
  route?: Pick<Route, 'geometry' | 'kind'> | null;
  interactive: boolean;
  /** The user moved the map. */
  onMove: (viewport: Viewport) => void;
  onPress?: () => void;
  /** What the base map asks to be credited with, beyond the data's own credit. */
  onCredits: (credits: string[]) => void;
  /** No base map can be drawn. */
  onFailure: () => void;
}

export const ROUTE_WIDTH = 5;
export const ROUTE_CASING_WIDTH = 9;
export const MOVE_MS = 450;
