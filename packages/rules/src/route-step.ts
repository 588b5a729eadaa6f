export const MANOEUVRES = [
  'depart',
  'straight',
  'slight_left',
  'left',
  'sharp_left',
  'slight_right',
  'right',
  'sharp_right',
  'keep_left',
  'keep_right',
  'u_turn',
  'roundabout',
  'arrive',
] as const;
export type Manoeuvre = (typeof MANOEUVRES)[number];

/**
 * A manoeuvre and the road that follows it. It carries no sentence: the phone words it, which costs
 * less data and lets the language change with no network.
 */
export interface RouteStep {
  manoeuvre: Manoeuvre;
  /** The vertex of the route's geometry at which the manoeuvre is made. */
  geometryIndex: number;
  /** Time from this manoeuvre to the next. */
  durationS: number;
  /** Name or number of the road taken. */
  street?: string;
  /** Which exit of a roundabout, from 1. */
  exit?: number;
}
