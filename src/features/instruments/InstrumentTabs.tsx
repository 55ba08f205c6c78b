import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslation } from '../../i18n';
import { colors, IconButton, radii, Text, Touchable, useLayout } from '../../ui';
import { useLabLayout } from '../lab/useLabLayout';
import { INSTRUMENT_TABS, setInstrumentsOpen, useInstrumentStore } from './instrumentStore';

/** The panel width in points from which the five names fit at the label size. */
const MIN_LABEL_WIDTH = 360;

export function InstrumentTabs({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const { controlSize, scale } = useLayout();
  const widthRatio = useLabLayout().panelWidth / (MIN_LABEL_WIDTH * scale);
  const selectedTab = useInstrumentStore((state) => state.tab);
  return (
    <View style={[styles.bar, style]}>
      <View role="tablist" aria-label={t('instruments.title')} style={styles.tabs}>
        {INSTRUMENT_TABS.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === selectedTab}
            onPress={() => useInstrumentStore.setState({ tab })}
            style={[styles.tab, { minWidth: controlSize }]}
          >
            <Text
              variant={widthRatio < 1 ? 'caption' : 'label'}
              isBold
              color={tab === selectedTab ? colors.accent : colors.muted}
              maxFontScale={Math.max(1, widthRatio)}
            >
              {t(`instruments.tabs.${tab}`)}
            </Text>
            {tab === selectedTab && <View style={styles.indicator} />}
          </Touchable>
        ))}
      </View>
      <IconButton variant="plain" icon={X} label={t('instruments.close')} onPress={() => setInstrumentsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
  indicator: {
    position: 'absolute',
    bottom: 7,
    width: 24,
    height: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
