import { Children, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { colors, fonts, typography, type TextVariant } from './theme';
import { BROWSER_FONT_SCALE, getFontFamily } from './typefaces';
import { useLayout } from './useLayout';

export const MAX_FONT_SCALE = 2;

interface TextOptions {
  readonly variant?: TextVariant;
  readonly color?: string;
  readonly isBold?: boolean;
  /** Fixed-width digits. */
  readonly isNumeric?: boolean;
  /** Limits the user's text size preference, for text in a bar that cannot wrap. */
  readonly maxFontScale?: number;
}

export type TextProps = NativeTextProps & TextOptions;

export function useTextStyle(options: TextOptions): TextStyle {
  const { variant = 'body', color = colors.text, isNumeric = false, maxFontScale = MAX_FONT_SCALE } = options;
  const { fontSize, lineHeight, isBold } = typography[variant];
  const scale = useLayout().scale * Math.min(BROWSER_FONT_SCALE, maxFontScale);
  return {
    color,
    fontFamily: getFontFamily(options.isBold ?? isBold),
    fontSize: fontSize * scale,
    lineHeight: Math.round(lineHeight * scale),
    fontVariant: isNumeric ? ['tabular-nums'] : undefined,
  };
}

/** Inter has no ∇. */
function applyMathFont(child: ReactNode): ReactNode {
  if (typeof child !== 'string' || !child.includes('∇')) return child;
  return child.split(/(∇)/).map((part, index) =>
    part === '∇' ? (
      <NativeText key={index} style={{ fontFamily: fonts.math }}>
        {part}
      </NativeText>
    ) : (
      part
    ),
  );
}

export function Text({
  variant,
  color,
  isBold,
  isNumeric,
  maxFontScale = MAX_FONT_SCALE,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const textStyle = useTextStyle({ variant, color, isBold, isNumeric, maxFontScale });
  return (
    <NativeText maxFontSizeMultiplier={maxFontScale} style={[textStyle, style]} {...props}>
      {Children.map(children, applyMathFont)}
    </NativeText>
  );
}
