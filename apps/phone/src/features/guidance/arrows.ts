import type { Manoeuvre } from '@carpool/rules/route-step';
import type { IconSource } from '../../ui/icon';

const AHEAD = { path: 'M12 21V3.5M6 9l6-6 6 6' };

/** On the icons' 24-point grid, for traffic that keeps to the right. */
export const ARROWS: Record<Manoeuvre, IconSource> = {
  depart: AHEAD,
  straight: AHEAD,
  slight_left: { path: 'M16 21v-7.5L6.5 4M6 11V3.5h7.5' },
  left: { path: 'M18 21v-8a4 4 0 0 0-4-4H4M9 3.5L3.5 9 9 14.5' },
  sharp_left: { path: 'M18 21V4L5.5 16.5M5 9.5V17h7.5' },
  slight_right: { path: 'M8 21v-7.5L17.5 4M18 11V3.5h-7.5' },
  right: { path: 'M6 21v-8a4 4 0 0 1 4-4h10M15 3.5L20.5 9 15 14.5' },
  sharp_right: { path: 'M6 21V4l12.5 12.5M19 9.5V17h-7.5' },
  keep_left: { path: 'M13 21v-8L4.5 4.5M4 10.5V4h6.5M16.5 9.5L20 6' },
  keep_right: { path: 'M11 21v-8l8.5-8.5M20 10.5V4h-6.5M7.5 9.5L4 6' },
  u_turn: { path: 'M19 21V9a5.5 5.5 0 0 0-11 0v9M3 13.5l5 5 5-5' },
  roundabout: {
    path:
      'M19.5 9.3A8 8 0 0 0 10.6 4.1M13.6 1.5L10.6 4.1 13.2 7.1' +
      'M5.9 6.9A8 8 0 0 0 5.9 17.1M2.1 15.8L5.9 17.1 7.2 13.4' +
      'M10.6 19.9A8 8 0 0 0 19.5 14.7M20.3 18.7L19.5 14.7 15.6 15.5',
  },
  arrive: 'flag',
};
