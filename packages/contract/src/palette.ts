// The colours of LOOK.md, for the phone, the back office and what the server draws.
const light = {
  wall: '#FFEFD9',
  board: '#FFFFFF',
  text: '#1E1A17',
  textMuted: '#5C5048',
  outline: '#1E1A17',
  shadow: '#1E1A17',
  rule: '#E3D2BA',
  coral: '#FF7A59',
  lagoon: '#2EC4B6',
  sun: '#FFC845',
  onPaint: '#1E1A17',
  link: '#006B63',
  success: '#12703A',
  danger: '#C1121F',
  alarm: '#C1121F',
  onAlarm: '#FFFFFF',
  /** White paint in drawings, the same by night. */
  chalk: '#FFF8EE',
  /** Dims the screen behind a sheet. */
  scrim: '#1E1A17A6',
} as const;

export type ColorRole = keyof typeof light;
export type Colors = Record<ColorRole, `#${string}`>;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
  ...light,
  wall: '#102426',
  board: '#1B3639',
  text: '#FFF3E2',
  textMuted: '#B9C9C6',
  outline: '#6F9693',
  shadow: '#040D0E',
  rule: '#2F5053',
  coral: '#FF8A6B',
  lagoon: '#3DD1C3',
  sun: '#FFCF5C',
  link: '#6FE3D7',
  success: '#7BE0A0',
  danger: '#FF9C94',
  alarm: '#D21F2C',
  scrim: '#040D0EBF',
};

export const PALETTES: Record<Scheme, Colors> = { light, dark };
