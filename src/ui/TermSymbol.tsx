import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { colors, fonts, termColors } from './theme';

export type SymbolKey = keyof typeof termColors;

/** A string is set inline; a pair is a stacked fraction. */
const SYMBOLS: Readonly<Record<SymbolKey, readonly (string | readonly [string, string])[]>> = {
  dudt: [['∂u', '∂t']],
  advection: ['−(u⋅∇)u'],
  pressure: ['−', ['∇p', 'ρ']],
  viscosity: ['ν∇²u'],
  gravity: ['g'],
  stir: ['f'],
  divergence: ['∇⋅u = 0'],
};

interface MathTextProps {
  readonly children: string;
  /** Font size in points. Neither the layout nor the user's text size scales it. */
  readonly size: number;
  readonly color?: string;
}

/** Sets Latin and lowercase Greek letters in math italic, ² raised, and everything else upright. */
export const MathText = memo(function MathText({ children, size, color = colors.text }: MathTextProps): ReactElement {
  const runs = children.replaceAll('·', '⋅').match(/[A-Za-zα-ω]+|²|[^A-Za-zα-ω²]+/g) ?? [];
  return (
    <View style={styles.runs}>
      {runs.map((run, index) => {
        const fontSize = run === '²' ? 0.68 * size : size;
        const fontFamily = /[A-Za-zα-ω]/.test(run) ? fonts.mathItalic : fonts.math;
        return (
          <NativeText
            key={index}
            allowFontScaling={false}
            style={{ color, fontFamily, fontSize, lineHeight: 1.25 * fontSize, paddingRight: 0.03 * size }}
          >
            {run === '²' ? '2' : run.replaceAll(' ', '\u00a0')}
          </NativeText>
        );
      })}
    </View>
  );
});

interface FractionProps extends Omit<MathTextProps, 'children'> {
  readonly numerator: string;
  readonly denominator: string;
}

export function Fraction({ numerator, denominator, size, color = colors.text }: FractionProps): ReactElement {
  return (
    <View style={[styles.fraction, { marginHorizontal: 0.08 * size }]}>
      <MathText size={0.92 * size} color={color}>
        {numerator}
      </MathText>
      <View style={[styles.rule, { height: Math.max(1, Math.round(size / 22)), backgroundColor: color }]} />
      <MathText size={0.92 * size} color={color}>
        {denominator}
      </MathText>
    </View>
  );
}

interface TermSymbolProps {
  readonly term: SymbolKey;
  /** Font size in points. */
  readonly size?: number;
}

/** Hidden from screen readers: name the term beside it. */
export const TermSymbol = memo(function TermSymbol({ term, size = 20 }: TermSymbolProps): ReactElement {
  const props = { size, color: termColors[term] };
  return (
    <View aria-hidden style={styles.symbol}>
      {SYMBOLS[term].map((part, index) =>
        typeof part === 'string' ? (
          <MathText key={index} {...props}>
            {part}
          </MathText>
        ) : (
          <Fraction key={index} numerator={part[0]} denominator={part[1]} {...props} />
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  runs: { flexDirection: 'row', alignItems: 'flex-start' },
  symbol: { flexDirection: 'row', alignItems: 'center' },
  fraction: { alignItems: 'center' },
  rule: { alignSelf: 'stretch' },
});
