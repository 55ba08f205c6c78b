import type { ReactElement } from 'react';
import { useTranslation } from '../i18n';
import { formatRound } from '../i18n/format';
import { Button } from './Button';
import { useLayout } from './useLayout';

interface SpeedButtonProps {
  /** Simulated seconds per real second. */
  readonly speed: number;
  readonly onPress: () => void;
}

export function SpeedButton({ speed, onPress }: SpeedButtonProps): ReactElement {
  const { t } = useTranslation();
  const { controlSize } = useLayout();
  const speedText = `${formatRound(speed)}×`;
  return (
    <Button
      label={speedText}
      aria-label={t('lab.playback.speed', { speed: speedText })}
      variant={speed === 1 ? 'secondary' : 'selected'}
      isCompact
      onPress={onPress}
      style={{ width: controlSize, paddingHorizontal: 0 }}
    />
  );
}
