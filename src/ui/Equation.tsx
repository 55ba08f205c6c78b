import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../i18n';
import { TERM_KEYS, type TermKey } from '../model/measurements';
import { MathText, TermSymbol } from './TermSymbol';
import { applyOpacity, MIN_TOUCH_SIZE, radii, termColors } from './theme';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

/** The operator before a term. Advection and pressure carry their own minus. */
const OPERATORS: Readonly<Partial<Record<TermKey, string>>> = { advection: '=', viscosity: '+', gravity: '+' };
/** The equation's width as a multiple of its font size, touch targets included. */
const WIDTH_IN_EMS = 19;
/** Below this width in points, the touch targets leave no room for gaps. */
const MIN_SPACED_WIDTH = 320;

interface EquationProps {
  readonly onPressTerm: (term: TermKey) => void;
  /** Drawn on a tint of their color. */
  readonly highlightedTerms?: readonly TermKey[];
  /** Font size in points before scaling. The equation shrinks to fit its width. */
  readonly maxSize?: number;
}

interface TermButtonProps extends Pick<EquationProps, 'onPressTerm'> {
  readonly term: TermKey;
}

/** Lies over the symbol. As its content, the glyphs would count as a label that differs from the name. */
const TermButton = memo(function TermButton({ term, onPressTerm }: TermButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.termButton', { name: t(`common.terms.${term}`) })}
      onPress={() => onPressTerm(term)}
      style={[StyleSheet.absoluteFill, styles.rounded]}
      activeStyle={{ backgroundColor: applyOpacity(termColors[term], 0.22) }}
    />
  );
});

interface EquationTermProps extends TermButtonProps {
  readonly size: number;
  readonly isHighlighted: boolean;
}

const EquationTerm = memo(function EquationTerm({
  term,
  size,
  isHighlighted,
  onPressTerm,
}: EquationTermProps): ReactElement {
  return (
    <>
      {OPERATORS[term] !== undefined && <MathText size={size}>{OPERATORS[term]}</MathText>}
      <View
        style={[
          styles.term,
          styles.rounded,
          { minHeight: Math.max(MIN_TOUCH_SIZE, 2.6 * size), paddingHorizontal: 0.18 * size },
          isHighlighted && { backgroundColor: applyOpacity(termColors[term], 0.15) },
        ]}
      >
        <TermSymbol term={term} size={size} />
        <TermButton term={term} onPressTerm={onPressTerm} />
      </View>
    </>
  );
});

/** The momentum equation. Each term is a button named "<name> term". */
export function Equation({ onPressTerm, highlightedTerms = [], maxSize = 22 }: EquationProps): ReactElement {
  const { t } = useTranslation();
  const { scale, fontScale } = useLayout();
  const [width, setWidth] = useState(280);
  const size = Math.min(maxSize * scale * fontScale, width / WIDTH_IN_EMS);
  return (
    // A covered screen reports a width of 0.
    <View
      role="group"
      aria-label={t('common.equation')}
      style={[styles.equation, { gap: width < MIN_SPACED_WIDTH ? 1 : 0.16 * size }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
    >
      {TERM_KEYS.map((term) => (
        <EquationTerm
          key={term}
          term={term}
          size={size}
          isHighlighted={highlightedTerms.includes(term)}
          onPressTerm={onPressTerm}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  equation: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  term: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  rounded: { borderRadius: radii.sm },
});
