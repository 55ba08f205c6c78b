import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { IconButton } from '../../ui';
import { setInstrumentsOpen, useAreInstrumentsOpen } from './instrumentStore';

export function InstrumentsButton(): ReactElement {
  const { t } = useTranslation();
  const isOpen = useAreInstrumentsOpen();
  return (
    <IconButton
      label={t('instruments.title')}
      icon={ChartSpline}
      aria-expanded={isOpen}
      variant={isOpen ? 'selected' : 'secondary'}
      onPress={() => setInstrumentsOpen(!isOpen)}
    />
  );
}
