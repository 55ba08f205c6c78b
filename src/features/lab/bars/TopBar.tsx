import CircleDot from 'lucide-react-native/icons/circle-dot';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Palette from 'lucide-react-native/icons/palette';
import Tornado from 'lucide-react-native/icons/tornado';
import WavesArrowDown from 'lucide-react-native/icons/waves-arrow-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { SCENE_IDS } from '../../../model/sceneId';
import { getColorField } from '../../../model/simParams';
import { clearHighlightedTerm, updateParams, useLabStore, useParam } from '../../../state/labStore';
import { BackButton, Button, colors, Menu, spacing, Text, useLayout } from '../../../ui';
import { useController } from '../../simulation/controllerContext';
import { KeyboardShortcuts } from '../keyboard/KeyboardShortcuts';
import { getSceneChanges } from '../sceneStartup';
import { useLabLayout } from '../useLabLayout';
import { useTilt } from './useTilt';

const SCENE_ICONS = { dam: WavesArrowDown, stir: Tornado, sphere: CircleDot, still: GlassWater } as const;
const COLOR_CHOICES = ['none', 'speed', 'pressure', 'dynamicPressure', 'vorticity'] as const;
/** Below this width in points, the color menu shows an icon, so that the longest scene name fits. */
const MIN_LABELLED_WIDTH = 385;
/** From this width, the sensor note fits beside the Tilt toggle. */
const MIN_WIDE_WIDTH = 640;

function SceneMenu({ isWide }: { readonly isWide: boolean }): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const { resetExperiment } = useController();
  const scene = useParam('scene');
  const name = t(`common.scenes.${scene}`);
  return (
    <Menu
      label={t('lab.scene.label', { name })}
      trigger={name}
      options={SCENE_IDS.map((value) => ({
        value,
        label: t(`common.scenes.${value}`),
        description: t(`lab.scene.${value}`),
        icon: SCENE_ICONS[value],
      }))}
      value={scene}
      onChange={(nextScene) => {
        if (nextScene === scene) return resetExperiment();
        clearHighlightedTerm();
        updateParams(getSceneChanges(useLabStore.getState().params, nextScene));
      }}
      style={isWide ? { minWidth: 170 * scale } : styles.fill}
    />
  );
}

function ColorMenu(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const { viewWidth } = useLabLayout();
  const choice = useLabStore(({ params }) => getColorField(params) ?? 'none');
  return (
    <Menu
      label={t('lab.color.label', { name: t(`lab.color.names.${choice}`) })}
      trigger={viewWidth < MIN_LABELLED_WIDTH * fontScale ? Palette : t('lab.color.trigger')}
      variant={choice === 'none' ? 'secondary' : 'selected'}
      options={COLOR_CHOICES.map((value) => ({
        value,
        label: t(`lab.color.names.${value}`),
        description: t(`lab.color.descriptions.${value}`),
      }))}
      value={choice}
      onChange={(value) =>
        updateParams({
          colorMode: value === 'dynamicPressure' ? 'pressure' : value,
          dynamicPressure: value === 'dynamicPressure',
        })
      }
    />
  );
}

export function TopBar(): ReactElement {
  const { t } = useTranslation();
  const isWide = useLabLayout().viewWidth >= MIN_WIDE_WIDTH;
  const { isEnabled, isUnavailable, toggleTilt } = useTilt();
  const sensorNote = (
    <Text variant="caption" color={colors.muted} maxFontScale={1.2} style={[styles.sensorNote, isWide && styles.fill]}>
      {isUnavailable && t('lab.tilt.unavailable')}
    </Text>
  );
  return (
    <View style={isWide ? styles.wideBar : styles.bar}>
      <View style={styles.row}>
        <BackButton />
        <SceneMenu isWide={isWide} />
        <ColorMenu />
        {isWide && sensorNote}
        <Button
          role="switch"
          aria-checked={isEnabled}
          label={t('lab.tilt.label')}
          variant={isEnabled ? 'selected' : 'secondary'}
          isCompact
          disabled={isUnavailable}
          onPress={toggleTilt}
        />
        <KeyboardShortcuts />
      </View>
      {!isWide && isUnavailable && <View style={styles.noteRow}>{sensorNote}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  wideBar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  sensorNote: { textAlign: 'right', paddingRight: spacing.xs },
  noteRow: { marginTop: 2, marginBottom: -spacing.md },
});
