import { PALETTES } from '@carpool/contract/palette';
import { createTheme, type CSSVariablesResolver, type VariantColorsResolver } from '@mantine/core';
import type { Palette } from './palette';

/** `filled` is a page's main action, `danger` one that takes something away, `subtle` a text action. */
const variantColorResolver: VariantColorsResolver = ({ variant }) => {
  const paint = (background: string, color: string): ReturnType<VariantColorsResolver> => ({
    background: `var(--${background})`,
    hover: `color-mix(in srgb, var(--${background}) 88%, var(--textMuted))`,
    color: `var(--${color})`,
    border: '2px solid var(--outline)',
  });
  if (variant === 'filled') return paint('coral', 'onPaint');
  if (variant === 'danger') return paint('alarm', 'onAlarm');
  if (variant === 'default') return paint('board', 'text');
  return { background: 'none', hover: 'var(--wall)', color: 'var(--link)', border: 'none' };
};

export const theme = createTheme({
  variantColorResolver,
  defaultRadius: 6,
  cursorType: 'pointer',
  respectReducedMotion: true,
  fontSizes: { xs: '0.8125rem', sm: '0.9375rem' },
  // In pixels, so that large text takes the room and its margins do not.
  spacing: { xs: '8px', sm: '12px', md: '16px', lg: '24px', xl: '32px' },
  headings: {
    sizes: {
      h1: {
        fontSize: 'clamp(min(1.375rem, 9vw), 4vw, 1.875rem)',
        lineHeight: '1.2',
        fontWeight: '400',
      },
      h2: { fontSize: '1.0625rem', lineHeight: '1.4' },
      h3: { fontSize: '0.9375rem', lineHeight: '1.4' },
    },
  },
  components: {
    Anchor: { defaultProps: { underline: 'always', inherit: true } },
    Button: { defaultProps: { variant: 'filled' } },
    Modal: { defaultProps: { centered: true, withCloseButton: false } },
    Table: {
      defaultProps: { verticalSpacing: 6, horizontalSpacing: 'sm', highlightOnHover: true },
    },
    Textarea: { defaultProps: { autosize: true, minRows: 2 } },
    Checkbox: { defaultProps: { iconColor: 'var(--onPaint)' } },
    Radio: { defaultProps: { iconColor: 'var(--onPaint)' } },
  },
});

const variablesOf = (palette: Palette): Record<string, string> => ({
  ...Object.fromEntries(Object.entries(palette).map(([role, colour]) => [`--${role}`, colour])),
  '--mantine-color-body': palette.board,
  '--mantine-color-text': palette.text,
  '--mantine-color-dimmed': palette.textMuted,
  '--mantine-color-placeholder': palette.textMuted,
  '--mantine-color-anchor': palette.link,
  '--mantine-color-error': palette.danger,
  '--mantine-color-disabled': palette.rule,
  '--mantine-color-disabled-color': palette.textMuted,
  '--mantine-color-default-border': palette.rule,
  '--mantine-primary-color-filled': palette.link,
  // Mantine paints fields, menus, rules and ticks with these shades of its own scales.
  '--mantine-color-blue-filled': palette.lagoon,
  '--mantine-color-gray-0': palette.wall,
  '--mantine-color-gray-1': palette.wall,
  '--mantine-color-gray-2': palette.rule,
  '--mantine-color-gray-3': palette.rule,
  '--mantine-color-gray-4': palette.textMuted,
  '--mantine-color-gray-6': palette.textMuted,
  '--mantine-color-dark-3': palette.textMuted,
  '--mantine-color-dark-4': palette.outline,
  '--mantine-color-dark-5': palette.wall,
  '--mantine-color-dark-6': palette.wall,
  '--mantine-color-dark-7': palette.board,
});

export const cssVariables: CSSVariablesResolver = () => ({
  variables: { '--slab': '"Alfa Slab One", serif' },
  light: variablesOf(PALETTES.light),
  dark: variablesOf(PALETTES.dark),
});
