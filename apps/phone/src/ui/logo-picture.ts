import { box, circle } from './paths';
import type { Picture } from './strokes';

const PIN = 'M48 88C35 76 26 65 26 53a22 22 0 0 1 44 0c0 12-9 23-22 35z';
const ROAD = 'M45.5 39.2h5L58 62.8a14 14 0 0 1-20 0z';

/** A hanging sign, with a road running through a map pin. */
export const LOGO: Picture = {
  width: 96,
  height: 100,
  strokes: [
    { d: 'M24 24L48 6l24 18', width: 3.5 },
    { d: circle(48, 6, 3.5), fill: 'onPaint' },
    { d: box(14, 28, 76, 70, 7), fill: 'onPaint', width: 0 },
    { d: box(10, 24, 76, 70, 7), fill: 'sun', width: 4 },
    { d: PIN, fill: 'lagoon', width: 4 },
    { d: circle(48, 53, 14), fill: 'chalk', width: 3 },
    { d: ROAD, fill: 'onPaint', width: 1 },
    { d: 'M48 44v2.5M48 51v3.5M48 59.5v4', line: 'chalk', width: 2 },
  ],
};

/** The pin as one silhouette, for where the system allows a single colour. */
export const LOGO_SILHOUETTE =
  PIN + circle(48, 53, 15) + ROAD + box(46.8, 47, 2.4, 5, 1) + box(46.6, 56, 2.8, 7, 1);
