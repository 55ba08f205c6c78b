import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { isLessonId } from '../../model/lessonId';
import { useStorageStatus } from '../../state/userDataContext';
import { Screen } from '../../ui';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { LessonPlayer } from './LessonPlayer';

export function LessonScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const isProgressLoading = useStorageStatus() === 'loading';
  if (!isLessonId(id)) return <NotFoundScreen kind="lesson" />;
  if (isProgressLoading) return <Screen title={t(`home.lessonTitles.${id}`)}>{null}</Screen>;
  return <LessonPlayer key={id} lessonId={id} />;
}
