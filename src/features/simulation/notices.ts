import { translate } from '../../i18n';
import { QUALITIES, type Quality } from '../../model/appSettings';
import { showToast } from '../../ui';
import type { Notice } from './controllerTypes';

export function showNotice(notice: Notice): void {
  showToast(translate(`simulation.notices.${notice}`));
}

/** Offers the next lower quality, where there is one. */
export function showSlowFramesNotice(quality: Quality, setQuality: (quality: Quality) => void): void {
  const lowerQuality = QUALITIES[QUALITIES.indexOf(quality) - 1];
  if (!lowerQuality) return showToast(translate('simulation.slowDevice'));
  showToast(translate('simulation.slowFrames'), {
    action: { label: translate('simulation.lowerQuality'), onPress: () => setQuality(lowerQuality) },
  });
}
