import Crosshair from 'lucide-react-native/icons/crosshair';
import Droplet from 'lucide-react-native/icons/droplet';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Shell from 'lucide-react-native/icons/shell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCENES } from '../../../content/scenes';
import { useTranslation } from '../../../i18n';
import { isFlooded } from '../../../model/sceneDefinition';
import { useParam } from '../../../state/labStore';
import { IconButton, SegmentedControl, spacing, useLayout } from '../../../ui';
import { InstrumentsButton } from '../../instruments/InstrumentsButton';
import { useControl, useController } from '../../simulation/controllerContext';
import { TOOLS } from '../../simulation/controllerTypes';
import { useHasToolRail, useLabLayout } from '../useLabLayout';

const TOOL_ICONS = { orbit: Rotate3d, stir: Shell, pour: Droplet } as const;
/** In a narrower view, the row of tools has no room for their icons. In points. */
const MIN_ICON_WIDTH = 360;

export function ToolBar(): ReactElement {
  const { t } = useTranslation();
  const { scale, controlSize } = useLayout();
  const isRail = useHasToolRail();
  const hasIcons = useLabLayout().viewWidth >= MIN_ICON_WIDTH || isRail;
  const { setTool, addProbe } = useController();
  const tool = useControl((controls) => controls.tool);
  const canPour = !isFlooded(SCENES[useParam('scene')]);
  return (
    <View style={[styles.bar, isRail && [styles.rail, { marginTop: -TOOLS.length * controlSize - spacing.sm }]]}>
      <SegmentedControl
        label={t('lab.tools.label')}
        options={TOOLS.map((value) => ({
          value,
          label: t(`lab.tools.${value}`),
          icon: hasIcons ? TOOL_ICONS[value] : undefined,
          disabled: value === 'pour' && !canPour,
        }))}
        value={tool}
        onChange={setTool}
        isVertical={isRail}
        style={!isRail && { minWidth: (hasIcons ? 236 : 192) * scale }}
      />
      <View style={isRail ? styles.buttonColumn : styles.buttonRow}>
        <IconButton label={t('lab.probe.add')} icon={Crosshair} onPress={addProbe} />
        <InstrumentsButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
  buttonColumn: { gap: spacing.sm },
  // A negative top margin lays the rail over the tank's frame, whose sides are empty.
  rail: {
    width: '100%',
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
});
