import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Contrast from 'lucide-react-native/icons/contrast';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { LESSON_IDS, type LessonId } from '../../model/lessonId';
import { useLessonProgress } from '../../state/progressStore';
import { useStorageStatus } from '../../state/userDataContext';
import { Card, colors, Icon, spacing, Text } from '../../ui';
import { Picture } from './Picture';

const BADGES = {
  notStarted: { icon: Circle, color: colors.muted },
  inProgress: { icon: Contrast, color: colors.accent },
  completed: { icon: CircleCheck, color: colors.success },
} as const;

export function LessonCard({ lessonId }: { readonly lessonId: LessonId }): ReactElement {
  const { t } = useTranslation();
  const { state } = useLessonProgress(lessonId);
  const isLoading = useStorageStatus() === 'loading';
  const title = t(`home.lessonTitles.${lessonId}`);
  return (
    <Card testID={`lesson-${lessonId}`} onPress={() => router.navigate(`/lessons/${lessonId}`)} style={styles.card}>
      <Picture name={lessonId} />
      <View style={styles.content}>
        <Text variant="label" isBold>
          {t('home.numberedTitle', { number: LESSON_IDS.indexOf(lessonId) + 1, title })}
        </Text>
        <View aria-hidden={isLoading} style={[styles.badge, isLoading && styles.hidden]}>
          <Icon {...BADGES[state]} size={14} />
          <Text variant="caption" color={BADGES[state].color}>
            {t(`home.lessonStates.${state}`)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: 6, padding: spacing.md },
  badge: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  hidden: { opacity: 0 },
});
