import Crosshair from 'lucide-react-native/icons/crosshair';
import Droplet from 'lucide-react-native/icons/droplet';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Shell from 'lucide-react-native/icons/shell';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SCENES } from '../../../content/scenes';
import { useTranslation } from '../../../i18n';
import { isFlooded } from '../../../model/sceneDefinition';
import { useParam } from '../../../state/labStore';
import { IconButton, SegmentedControl, spacing, useLayout } from '../../../ui';
import { TOOLS } from '../../simulation/controllerTypes';
import { useControl, useController } from '../labContext';

const TOOL_ICONS = { orbit: Rotate3d, stir: Shell, pour: Droplet } as const;

export function ToolBar({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const { setTool, addProbe } = useController();
  const tool = useControl((controls) => controls.tool);
  const canPour = !isFlooded(SCENES[useParam('scene')]);
  return (
    <View style={[styles.bar, style]}>
      <SegmentedControl
        label={t('lab.tools.label')}
        options={TOOLS.map((value) => ({
          value,
          label: t(`lab.tools.${value}`),
          icon: TOOL_ICONS[value],
          disabled: value === 'pour' && !canPour,
        }))}
        value={tool}
        onChange={setTool}
        style={{ minWidth: 244 * scale }}
      />
      <IconButton label={t('lab.probe.add')} icon={Crosshair} onPress={addProbe} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', gap: spacing.sm } });
