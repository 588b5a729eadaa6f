import { PALETTES, type Colors, type Scheme } from '@carpool/contract/palette';
import { useComputedColorScheme } from '@mantine/core';

export type Palette = Colors;

export const useScheme = (): Scheme =>
  useComputedColorScheme('light', { getInitialValueInEffect: false });

/** For the map, which cannot read CSS variables. */
export const usePalette = (): Palette => PALETTES[useScheme()];
