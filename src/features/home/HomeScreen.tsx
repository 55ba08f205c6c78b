import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { LESSON_GROUPS } from '../../model/lessonId';
import { IconButton, Screen, spacing, useLayout } from '../../ui';
import { Section } from '../shell/Section';
import { StorageNotice } from '../shell/StorageNotice';
import { EquationCard } from './EquationCard';
import { LabCard } from './LabCard';
import { LessonGrid } from './LessonGrid';
import { SetupsCard } from './SetupsCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [firstLessonSection, ...otherLessonSections] = LESSON_GROUPS.map(({ key, lessonIds }) => (
    <Section key={key} title={t(`home.lessonGroups.${key}`)}>
      <LessonGrid lessonIds={lessonIds} />
    </Section>
  ));
  const secondaryCards = (
    <View style={[styles.stack, isWide && styles.sideColumn]}>
      <EquationCard />
      <SetupsCard />
    </View>
  );
  return (
    <Screen
      title={t('shell.appName')}
      isRoot
      maxWidth={1160}
      headerAction={
        <IconButton label={t('settings.title')} icon={Settings} onPress={() => router.navigate('/settings')} />
      }
    >
      <StorageNotice />
      <View style={styles.row}>
        <View style={styles.mainColumn}>
          <LabCard />
        </View>
        {isWide && secondaryCards}
      </View>
      {firstLessonSection}
      {!isWide && secondaryCards}
      {otherLessonSections}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.md },
  mainColumn: { flex: 3 },
  sideColumn: { flex: 2 },
});
