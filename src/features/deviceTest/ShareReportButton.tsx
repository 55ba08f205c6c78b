import Constants from 'expo-constants';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/services';
import { Button, showToast } from '../../ui';
import { formatReport } from './reportText';
import { SYSTEM_NAME } from './systemName';
import type { TestResults } from './testResults';

interface ShareReportButtonProps extends Pick<ViewProps, 'style'> {
  readonly results: TestResults;
  readonly errorMessage?: string;
}

export function ShareReportButton({ results, errorMessage, style }: ShareReportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  async function shareReport(): Promise<void> {
    const details = { version: Constants.expoConfig?.version ?? '', systemName: SYSTEM_NAME, errorMessage };
    try {
      const destination = await sharing.shareText(formatReport(results, details));
      if (destination === 'clipboard') showToast(t('deviceTest.copied'), { kind: 'success' });
    } catch (error) {
      console.warn('sharing failed:', error);
      showToast(t('deviceTest.shareFailure'), { kind: 'error' });
    }
  }
  return <Button icon={Share} label={t('deviceTest.share')} onPress={() => void shareReport()} style={style} />;
}
