import type { MapTheme } from '@carpool/contract/map/endpoints';
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Drawing } from './drawings';

/** The app's wall, lagoon and sun, thinned so that pins and routes stay the strongest paint. */
export const PALETTES = {
  light: {
    abroad: '#EBDCC6',
    land: '#FFEFD9',
    settled: '#FAE4C6',
    water: '#9FE0D8',
    border: '#8C7B6B',
    casing: '#C9B394',
    major: '#FFD777',
    road: '#FFFFFF',
    text: '#1E1A17',
    textMuted: '#5C5048',
  },
  dark: {
    abroad: '#152B2E',
    land: '#1B3639',
    settled: '#213F42',
    water: '#08191B',
    border: '#6F9693',
    casing: '#102426',
    major: '#8F7B45',
    road: '#44696B',
    text: '#FFF3E2',
    textMuted: '#B9C9C6',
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
