import type { MapTheme } from '@carpool/contract/map/endpoints';
import { PALETTES as APP_PALETTES } from '@carpool/contract/palette';
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Drawing } from './drawings';

const { light, dark } = APP_PALETTES;

/** The app's wall, lagoon and sun, thinned so that pins and routes stay the strongest paint. */
export const PALETTES = {
  light: {
    abroad: '#EBDCC6',
    land: light.wall,
    settled: '#FAE4C6',
    water: '#9FE0D8',
    border: '#8C7B6B',
    casing: '#C9B394',
    major: '#FFD777',
    road: light.board,
    text: light.text,
    textMuted: light.textMuted,
  },
  dark: {
    abroad: '#152B2E',
    land: dark.board,
    settled: '#213F42',
    water: '#08191B',
    border: dark.outline,
    casing: dark.wall,
    major: '#8F7B45',
    road: '#44696B',
    text: dark.text,
    textMuted: dark.textMuted,
  },
};
export type Palette = (typeof PALETTES)[MapTheme];

export const from = (layer: Drawing['layer']): { source: string; 'source-layer': string } => ({
  source: 'base',
  'source-layer': layer,
});

export const isKind = (...kinds: string[]): ExpressionSpecification => [
  'in',
  ['get', 'kind'],
  ['literal', kinds],
];
