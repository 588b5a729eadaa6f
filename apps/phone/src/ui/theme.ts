import { PALETTES, type ColorRole, type Colors, type Scheme } from '@carpool/contract/palette';
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { createSettings } from '../platform/settings';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const shape = {
  outline: 2,
  corner: 6,
  plateCorner: 3,
  shadow: 3,
  target: 48,
  button: 56,
  /** On a wide window the app keeps to a column this wide. */
  column: 480,
} as const;

type ThemeChoice = Scheme | 'system';

export const useThemeChoice = createSettings<{ choice: ThemeChoice }>({
  name: 'theme',
  version: 1,
  defaults: { choice: 'system' },
});

export function useChosenScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { choice } = useThemeChoice();
  return choice === 'system' ? system : choice;
}

export const SchemeContext = createContext<Scheme>('light');

export function useTheme(): { scheme: Scheme; colors: Colors } {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: PALETTES[scheme] };
}

/** A hook for styles that depend on the colours. Both themes' styles are built once. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}

/** What a surface can be filled with. */
export type Paint = 'board' | 'wall' | 'coral' | 'lagoon' | 'sun' | 'alarm';

export const PaintContext = createContext<Paint>('wall');

/** A text colour, or the only one that is legible when the surface behind it is painted. */
export function useInk(role: ColorRole = 'text'): string {
  const { colors } = useTheme();
  const paint = useContext(PaintContext);
  if (paint === 'board' || paint === 'wall') return colors[role];
  return paint === 'alarm' ? colors.onAlarm : colors.onPaint;
}
