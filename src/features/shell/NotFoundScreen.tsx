import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import { Button, Screen } from '../../ui';
import { Message } from './Message';

interface NotFoundScreenProps {
  readonly kind?: 'route' | 'lesson' | 'term';
  /** Links to what does exist. */
  readonly children?: ReactNode;
}

export function NotFoundScreen({ kind = 'route', children }: NotFoundScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t(`shell.notFound.${kind}.title`)}>
      <Message icon={Compass} text={t(`shell.notFound.${kind}.message`)}>
        {children}
        <Button variant="primary" label={t('shell.goHome')} onPress={() => router.dismissTo('/')} />
      </Message>
    </Screen>
  );
}
