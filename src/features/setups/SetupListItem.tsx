import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { clampCamera } from '../../model/camera';
import type { SavedSetup } from '../../model/savedSetup';
import { openLab } from '../../state/openLab';
import { colors, IconButton, radii, spacing, Text, Touchable } from '../../ui';

interface SetupListItemProps {
  readonly setup: SavedSetup;
  readonly onShare: (setup: SavedSetup) => void;
  readonly onRename: (setup: SavedSetup) => void;
  readonly onDelete: (setup: SavedSetup) => void;
}

function openSetup({ params, cameraYaw, cameraPitch, cameraZoom }: SavedSetup): void {
  openLab({ params, camera: clampCamera({ yaw: cameraYaw, pitch: cameraPitch, zoom: cameraZoom }) });
}

export const SetupListItem = memo(function SetupListItem({
  setup,
  onShare,
  onRename,
  onDelete,
}: SetupListItemProps): ReactElement {
  const { t } = useTranslation();
  const { name, params, createdAt } = setup;
  return (
    <View testID="saved-setup" style={styles.item}>
      <Touchable onPress={() => openSetup(setup)} style={styles.summary}>
        <Text testID="setup-name" isBold style={styles.name}>
          {name}
        </Text>
        <Text variant="label" color={colors.muted}>
          {t('setups.details', { scene: t(`common.scenes.${params.scene}`), date: formatDate(createdAt) })}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon={Share2}
        label={t('links.shareLabel', { name })}
        onPress={() => onShare(setup)}
      />
      <IconButton
        variant="plain"
        icon={Pencil}
        label={t('setups.renameLabel', { name })}
        onPress={() => onRename(setup)}
      />
      <IconButton
        variant="plain"
        icon={Trash}
        label={t('setups.deleteLabel', { name })}
        onPress={() => onDelete(setup)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  summary: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.lg },
  name: { textAlign: 'left' },
});
