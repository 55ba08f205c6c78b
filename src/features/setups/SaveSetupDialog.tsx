import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import type { SetupContent } from '../../model/savedSetup';
import { useSetupActions } from '../../state/setupsStore';
import { showToast } from '../../ui';
import { SetupNameDialog } from './SetupNameDialog';

interface SaveSetupDialogProps {
  readonly content: SetupContent;
  readonly onClose: () => void;
}

/** Asks for a name and stores `content` under it. Open while mounted. */
export function SaveSetupDialog({ content, onClose }: SaveSetupDialogProps): ReactElement {
  const { t } = useTranslation();
  const { saveSetup } = useSetupActions();
  async function saveNamedSetup(name: string): Promise<void> {
    if (await saveSetup(name, content)) showToast(t('setups.saved'), { kind: 'success' });
  }
  return (
    <SetupNameDialog title={t('setups.saveTitle')} onSubmit={(name) => void saveNamedSetup(name)} onClose={onClose} />
  );
}
