import Bookmark from 'lucide-react-native/icons/bookmark';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import type { SavedSetup } from '../../model/savedSetup';
import { openLab } from '../../state/openLab';
import { useSavedSetups, useSetupActions } from '../../state/setupsStore';
import { useStorageStatus } from '../../state/userDataContext';
import { Button, colors, Screen, spacing } from '../../ui';
import { ConfirmDialog } from '../shell/ConfirmDialog';
import { Message } from '../shell/Message';
import { StorageNotice } from '../shell/StorageNotice';
import { ImportLinkDialog } from './ImportLinkDialog';
import { SetupListItem } from './SetupListItem';
import { SetupNameDialog } from './SetupNameDialog';
import { ShareSetupDialog } from './ShareSetupDialog';

function EmptyList(): ReactElement | null {
  const { t } = useTranslation();
  const status = useStorageStatus();
  if (status === 'loading')
    return <ActivityIndicator aria-label={t('setups.loading')} color={colors.accent} style={styles.content} />;
  // A database that did not open may hold setups.
  if (status === 'unavailable' || status === 'newerVersion') return null;
  return (
    <Message icon={Bookmark} text={t('setups.empty')}>
      <Button variant="primary" label={t('home.lab.label')} onPress={openLab} />
    </Message>
  );
}

export function SetupsScreen(): ReactElement {
  const { t } = useTranslation();
  const setups = useSavedSetups();
  const { renameSetup, deleteSetup } = useSetupActions();
  const [isImporting, setIsImporting] = useState(false);
  const [setupToShare, setSetupToShare] = useState<SavedSetup | null>(null);
  const [setupToRename, setSetupToRename] = useState<SavedSetup | null>(null);
  const [setupToDelete, setSetupToDelete] = useState<SavedSetup | null>(null);
  return (
    <Screen
      title={t('setups.title')}
      isScrollable={false}
      headerAction={
        <Button
          isCompact
          icon={Link}
          label={t('links.import')}
          aria-label={t('links.importLink')}
          onPress={() => setIsImporting(true)}
        />
      }
    >
      <FlatList
        testID="setup-list"
        data={setups}
        renderItem={({ item }) => (
          <SetupListItem
            setup={item}
            onShare={setSetupToShare}
            onRename={setSetupToRename}
            onDelete={setSetupToDelete}
          />
        )}
        ListHeaderComponent={StorageNotice}
        ListEmptyComponent={EmptyList}
        initialNumToRender={16}
        windowSize={7}
        contentContainerStyle={styles.content}
      />
      {isImporting && <ImportLinkDialog onClose={() => setIsImporting(false)} />}
      {setupToShare && <ShareSetupDialog content={setupToShare} onClose={() => setSetupToShare(null)} />}
      {setupToRename && (
        <SetupNameDialog
          title={t('setups.renameTitle')}
          initialName={setupToRename.name}
          onSubmit={(name) => void renameSetup(setupToRename.id, name)}
          onClose={() => setSetupToRename(null)}
        />
      )}
      {setupToDelete && (
        <ConfirmDialog
          title={t('setups.deleteTitle')}
          message={t('setups.deleteMessage', { name: setupToDelete.name })}
          confirmLabel={t('setups.delete')}
          onConfirm={() => void deleteSetup(setupToDelete.id)}
          onClose={() => setSetupToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: spacing.lg } });
