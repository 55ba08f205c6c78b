import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { countNameLength, MAX_SETUP_NAME_LENGTH, parseSetupName } from '../../model/setupName';
import { Button, colors, Dialog, spacing, Text, TextField } from '../../ui';

interface SetupNameDialogProps {
  readonly title: string;
  readonly initialName?: string;
  readonly onSubmit: (name: string) => void;
  /** Called after a submission too. */
  readonly onClose: () => void;
}

export function SetupNameDialog({ title, initialName = '', onSubmit, onClose }: SetupNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = parseSetupName(text);
  const error = 'error' in result && (wasSubmitted || result.error !== 'empty') ? result.error : null;
  const maxLength = MAX_SETUP_NAME_LENGTH;

  function submitName(): void {
    setWasSubmitted(true);
    if ('error' in result) return;
    onSubmit(result.name);
    onClose();
  }

  const actions = (
    <>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button variant="primary" label={t('setups.save')} onPress={submitName} />
    </>
  );
  return (
    <Dialog title={title} actions={actions} onClose={onClose}>
      <TextField
        label={t('setups.name')}
        value={text}
        error={error && t(`setups.nameErrors.${error}`, { maxLength })}
        autoFocus
        autoComplete="off"
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <Text variant="caption" color={colors.muted} isNumeric style={styles.length}>
        {t('setups.nameLength', { length: countNameLength(text), maxLength })}
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({ length: { alignSelf: 'flex-end', marginTop: -spacing.xs } });
