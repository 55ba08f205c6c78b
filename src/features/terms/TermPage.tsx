import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TRY_PRESETS } from '../../content/terms';
import { useTranslation } from '../../i18n';
import type { TermPageKey } from '../../model/termPageKey';
import { openLab } from '../../state/openLab';
import { Button, Card, Icon, Screen, spacing, termColors, TermSymbol, Text, useLayout } from '../../ui';
import { TermFigure } from './figures/TermFigure';
import { Paragraph } from './Paragraph';
import { TermPicker } from './TermPicker';

interface TermPageProps {
  readonly term: TermPageKey;
  readonly onSelectTerm: (term: TermPageKey) => void;
}

export function TermPage({ term, onSelectTerm }: TermPageProps): ReactElement {
  const { t } = useTranslation();
  const { isWide, scale } = useLayout();
  const page = t(`terms.pages.${term}`, { returnObjects: true });
  const tryButton = (
    <Button
      variant="primary"
      label={t('terms.tryIt')}
      onPress={() => openLab({ ...TRY_PRESETS[term], highlightedTerm: term }, 'replace')}
    />
  );
  const picker = <TermPicker selectedTerm={term} onSelect={onSelectTerm} />;
  return (
    <Screen title={t(`common.terms.${term}`)} maxWidth={isWide ? 1080 : 620} footer={!isWide && tryButton}>
      <View style={isWide ? styles.columns : styles.stack}>
        <View style={[styles.stack, isWide && styles.column]}>
          <Card style={styles.figure}>
            <View style={[styles.symbol, { height: 88 * scale }]}>
              <TermSymbol term={term} size={38 * scale} />
            </View>
            <TermFigure term={term} description={page.figure} />
          </Card>
          {isWide && picker}
        </View>
        <View style={[styles.stack, isWide && styles.column]}>
          <Text role="heading" aria-level={2} variant="title">
            {page.title}
          </Text>
          {page.paragraphs.map((paragraph) => (
            <Paragraph key={paragraph} text={paragraph} />
          ))}
          <Card style={styles.experiment}>
            <View style={styles.experimentHeading}>
              <Icon icon={FlaskConical} color={termColors[term]} />
              <Text role="heading" aria-level={2} variant="heading">
                {t('terms.experiment')}
              </Text>
            </View>
            <Paragraph text={page.experiment} />
            {isWide && tryButton}
          </Card>
          {!isWide && picker}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  columns: { flexDirection: 'row', gap: 1.5 * spacing.xxl, paddingTop: spacing.lg },
  column: { flex: 1 },
  figure: { gap: spacing.sm },
  symbol: { alignItems: 'center', justifyContent: 'center' },
  experiment: { gap: spacing.md },
  experimentHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
