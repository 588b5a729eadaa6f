import { box, circle } from '../../ui/paths';
import type { Picture, Stroke } from '../../ui/strokes';

/** A pump under a coconut palm. */
export const FORECOURT: Picture = {
  width: 124,
  height: 92,
  strokes: [
    { d: 'M22 93c3-22 5-42 5-64h5c2 22 1 42-1 64z', fill: 'chalk' },
    { d: 'M26 51h6M25 64h7M24 77h7', width: 2 },
    { d: 'M30 26C20 22 9 28 6 42c9-8 16-11 24-16z', fill: 'lagoon' },
    { d: 'M30 26c10-4 21 2 23 15-8-7-15-10-23-15z', fill: 'lagoon' },
    { d: 'M30 26C25 13 13 10 3 17c11 2 18 5 27 9z', fill: 'lagoon' },
    { d: 'M30 26c4-14 17-18 27-12-11 3-18 7-27 12z', fill: 'lagoon' },
    { d: 'M30 26c-6-8-5-17 2-22 2 8 1 15-2 22z', fill: 'lagoon' },
    { d: 'M100 62h2a4 4 0 0 1 4 4v7a6 6 0 0 0 12 0V46', width: 3.5 },
    { d: 'M115 37l-7-9', width: 3.5 },
    { d: box(112, 35, 9, 14, 2), fill: 'chalk' },
    { d: box(61, 18, 39, 72, 6), fill: 'coral' },
    { d: box(67, 25, 27, 18, 2), fill: 'chalk' },
    { d: 'M73 31h15M73 37h8', width: 2.5 },
    { d: 'M80.5 52c4.5 5 8 9 8 14a8 8 0 0 1-16 0c0-5 3.5-9 8-14z', fill: 'chalk' },
    { d: box(55, 84, 51, 12, 2), fill: 'onPaint' },
  ],
};

const traveller = (x: number): Stroke => ({
  d: `${circle(x, 40, 4)}M${x - 7} 51q7-9 14 0z`,
  fill: 'onPaint',
  width: 1,
});

const wheel = (x: number): Stroke[] => [
  { d: circle(x, 78, 11), fill: 'onPaint' },
  { d: circle(x, 78, 4.5), fill: 'chalk', width: 0 },
];

/** A full car, with the luggage on its roof. */
export const SHARED_CAR: Picture = {
  width: 136,
  height: 92,
  strokes: [
    { d: box(36, 10, 26, 16, 3), fill: 'coral' },
    { d: 'M44 10v16M54 10v16', width: 2 },
    { d: 'M66 26c-2-14 22-14 20 0z', fill: 'chalk' },
    { d: 'M10 77V60l5-9 7-20q2-5 7-5h58q4 0 7 4l14 21 16 3q8 2 8 9v14z', fill: 'sun' },
    { d: 'M23 51l6-19h17v19z', fill: 'chalk' },
    { d: box(51, 32, 21, 19, 1), fill: 'chalk' },
    { d: 'M77 51V32h11l13 19z', fill: 'chalk' },
    traveller(37),
    traveller(62),
    traveller(85),
    { d: 'M53 59h6M79 59h6' },
    { d: box(124, 59, 8, 6, 2), fill: 'chalk', width: 2 },
    { d: box(6, 71, 128, 7, 3), fill: 'chalk' },
    ...wheel(35),
    ...wheel(106),
  ],
};
