import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { spacing } from '../../ui';
import { GraphPanel } from './graphs/GraphPanel';
import { ProfilePanel } from './graphs/ProfilePanel';
import { useInstrumentStore } from './instrumentStore';
import { RewindPanel } from './rewind/RewindPanel';
import { SharePanel } from './SharePanel';
import { SlicePanel } from './slice/SlicePanel';

const PANELS = { graph: GraphPanel, profile: ProfilePanel, slice: SlicePanel, rewind: RewindPanel, share: SharePanel };

/** Mounts the selected instrument only. */
export function InstrumentPanel(): ReactElement {
  const { t } = useTranslation();
  const tab = useInstrumentStore((state) => state.tab);
  const Panel = PANELS[tab];
  return (
    <View role="tabpanel" aria-label={t(`instruments.tabs.${tab}`)} style={styles.panel}>
      <Panel />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.sm, paddingTop: 6 } });
