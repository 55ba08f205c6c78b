import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { Button, Dialog } from '../../ui';

interface ConfirmDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
  /** Called after either answer. */
  readonly onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({ confirmLabel, onConfirm, onClose, ...text }: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  function confirmAction(): void {
    onConfirm();
    onClose();
  }
  const actions = (
    <>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button variant="danger" label={confirmLabel} onPress={confirmAction} />
    </>
  );
  return <Dialog {...text} actions={actions} onClose={onClose} />;
}
