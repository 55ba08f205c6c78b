import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { Button, colors, Screen, Text } from '../../ui';
import { Message } from './Message';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.crash.title')} isRoot>
      <Message icon={CircleAlert} text={t('shell.crash.message')}>
        <Text variant="caption" color={colors.muted} selectable>
          {error.message}
        </Text>
        <Button variant="primary" label={t('shell.retry')} onPress={() => void retry()} />
      </Message>
    </Screen>
  );
}
