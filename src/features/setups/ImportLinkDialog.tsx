import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { formatRound } from '../../i18n/format';
import type { LabLink } from '../../model/labLink';
import { parsePastedLink } from '../../model/pastedLink';
import { useSetupActions } from '../../state/setupsStore';
import { Button, colors, Dialog, showToast, Text, TextField } from '../../ui';
import { describeInvalidKeys, describeLinkError } from '../lab/linkText';
import { completeParams } from '../lab/sceneStartup';

/** Stores the setup of a pasted link. Open while mounted. */
export function ImportLinkDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { saveSetup } = useSetupActions();
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = useMemo(() => parsePastedLink(text), [text]);

  function describeLink(key: 'found' | 'importedName', link: LabLink): string {
    const { scene, gravity } = completeParams(link.params);
    return t(`links.${key}`, {
      scene: t(`common.scenes.${scene}`),
      gravity: formatRound(Number(gravity.toFixed(2))),
    });
  }

  async function importLink(): Promise<void> {
    if ('error' in result) return setWasSubmitted(true);
    const { yaw, pitch, zoom } = result.link.camera;
    const content = {
      params: completeParams(result.link.params),
      cameraYaw: yaw,
      cameraPitch: pitch,
      cameraZoom: zoom,
    };
    onClose();
    if (await saveSetup(describeLink('importedName', result.link), content))
      showToast(t('links.imported'), { kind: 'success' });
  }

  const actions = (
    <>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button variant="primary" label={t('links.import')} onPress={() => void importLink()} />
    </>
  );
  return (
    <Dialog title={t('links.importLink')} actions={actions} onClose={onClose}>
      <TextField
        label={t('links.field')}
        placeholder={t('links.placeholder')}
        value={text}
        error={'error' in result && (wasSubmitted || text.trim()) ? describeLinkError(result.error) : null}
        multiline
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="url"
        onChangeText={setText}
        style={styles.input}
      />
      {'link' in result && (
        <Text role="status" variant="label" color={colors.success}>
          {describeLink('found', result.link)}
        </Text>
      )}
      {'link' in result && result.link.invalidKeys.length > 0 && (
        <Text role="alert" variant="label" color={colors.warning}>
          {describeInvalidKeys(result.link.invalidKeys)}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ input: { height: 104, textAlignVertical: 'top' } });
