import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { clearHighlightedTerm, useLabStore } from '../../../state/labStore';
import { colors, Icon, MIN_TOUCH_SIZE, radii, spacing, termColors, Text, Touchable } from '../../../ui';

/** Names the highlighted term, and clears the highlight. */
export function HighlightButton({ left }: { readonly left: number }): ReactElement | null {
  const { t } = useTranslation();
  const term = useLabStore(({ highlightedTerm }) => highlightedTerm);
  if (!term) return null;
  const name = t(`common.terms.${term}`);
  const color = termColors[term];
  return (
    <Touchable
      aria-label={t('lab.probe.clearHighlight', { name })}
      onPress={clearHighlightedTerm}
      style={[styles.target, { left }]}
    >
      <View style={[styles.pill, { borderColor: color }]}>
        <Text testID="highlighted-term" variant="caption" isBold color={color} maxFontScale={1.3}>
          {name}
        </Text>
        <Icon icon={X} color={color} size={14} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', bottom: 0, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    backgroundColor: colors.overlay,
  },
});
