import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { TERM_KEYS } from '../../model/measurements';
import type { TermPageKey } from '../../model/termPageKey';
import { applyOpacity, Equation, radii, spacing, termColors, TermSymbol, Touchable, useLayout } from '../../ui';

interface TermPickerProps {
  readonly selectedTerm?: TermPageKey;
  readonly onSelect: (term: TermPageKey) => void;
}

/** The momentum equation above the constraint ∇·u = 0, with one button per Term Detail page. */
export function TermPicker({ selectedTerm, onSelect }: TermPickerProps): ReactElement {
  const { t } = useTranslation();
  const { scale, controlSize } = useLayout();
  return (
    <View style={styles.picker}>
      <Equation onPressTerm={onSelect} highlightedTerms={TERM_KEYS.filter((term) => term === selectedTerm)} />
      <Touchable
        aria-label={t('common.termButton', { name: t('common.terms.divergence') })}
        onPress={() => onSelect('divergence')}
        style={[styles.constraint, { minHeight: controlSize }, selectedTerm === 'divergence' && styles.selected]}
      >
        <TermSymbol term="divergence" size={19 * scale} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'stretch', alignItems: 'center' },
  constraint: { justifyContent: 'center', paddingHorizontal: spacing.md, borderRadius: radii.sm },
  selected: { backgroundColor: applyOpacity(termColors.divergence, 0.15) },
});
