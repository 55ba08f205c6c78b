import { BACKGROUND_COLOR, TERM_COLORS } from '../model/colorMaps';

export const colors = {
  background: BACKGROUND_COLOR,
  card: '#182237',
  /** Controls, on the background or on a card. */
  control: '#232F48',
  border: '#2B3854',
  track: '#3A4966',
  text: '#F4F7FB',
  muted: '#A3B3CB',
  accent: '#4CC3FF',
  /** The fill of a selected control. */
  accentSurface: '#173C5A',
  onAccent: '#06121F',
  success: '#3DDC97',
  warning: '#FFB454',
  danger: '#FF8585',
  /** Behind text that lies over the water. */
  overlay: '#0E1524CC',
  scrim: '#04070EB3',
} as const;

/** One color per term, for its symbol, arrow, bar and page. */
export const termColors = { ...TERM_COLORS, stir: '#A9B4FF', divergence: colors.accent } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 10, md: 14, lg: 20, pill: 999 } as const;

/** Points. */
export const MIN_TOUCH_SIZE = 44;

export const fonts = {
  regular: 'Inter-Regular',
  bold: 'Inter-SemiBold',
  math: 'KaTeX_Main-Regular',
  mathItalic: 'KaTeX_Math-Italic',
} as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, isBold: true },
  title: { fontSize: 21, lineHeight: 27, isBold: true },
  heading: { fontSize: 17, lineHeight: 23, isBold: true },
  body: { fontSize: 16, lineHeight: 24, isBold: false },
  label: { fontSize: 14, lineHeight: 19, isBold: false },
  caption: { fontSize: 12, lineHeight: 16, isBold: false },
} as const;
export type TextVariant = keyof typeof typography;

/** `color` is #RRGGBB and `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(255 * opacity)
      .toString(16)
      .padStart(2, '0')
  );
}
