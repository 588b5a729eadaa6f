import type { ColorRole } from '@carpool/contract/palette';
import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeProps } from 'react-native';
import { useInk } from './theme';

const SLAB_FONT = 'Alfa Slab One';

const variants = StyleSheet.create({
  display: { fontFamily: SLAB_FONT, fontSize: 30, lineHeight: 36 },
  sign: {
    fontFamily: SLAB_FONT,
    fontSize: 18,
    lineHeight: 24,
    textTransform: 'uppercase',
    letterSpacing: 0.4,
  },
  figure: { fontFamily: SLAB_FONT, fontSize: 20, lineHeight: 26 },
  title: { fontWeight: '700', fontSize: 17, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 24 },
  label: { fontWeight: '700', fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 14, lineHeight: 20 },
});

/** Slab lettering is large already, and doubled it would break words in two. */
const SLAB_MAX_SCALE = 1.3;

/** How far the text inside may follow the phone's text size, where it has no room to scroll. */
export const TextScaleLimit = createContext<number | undefined>(undefined);

interface TextProps extends NativeProps {
  variant?: keyof typeof variants;
  /** Ignored on paint, which has one legible ink. */
  color?: ColorRole;
  center?: boolean;
}

export function Text({ variant = 'body', color, center, style, ...rest }: TextProps): ReactNode {
  const base = variants[variant];
  const limit = useContext(TextScaleLimit);
  return (
    <NativeText
      maxFontSizeMultiplier={'fontFamily' in base ? SLAB_MAX_SCALE : limit}
      style={[base, { color: useInk(color) }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
