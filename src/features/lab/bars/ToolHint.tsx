import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useLabStore } from '../../../state/labStore';
import { colors, MIN_TOUCH_SIZE, radii, spacing, Text } from '../../../ui';
import { useAreInstrumentsOpen } from '../../instruments/instrumentStore';
import { useControl, useReadout } from '../../simulation/controllerContext';
import type { SimulationControls, Tool } from '../../simulation/controllerTypes';
import { useHasToolRail } from '../useLabLayout';

function selectHint({ tool, usedTools, probes, isPlaying }: SimulationControls): Tool | 'paused' | null {
  if (usedTools.includes(tool)) return null;
  if (tool === 'orbit') return probes.length > 0 ? null : tool;
  return isPlaying ? tool : 'paused';
}

/** One line about the selected tool, until it has been used. */
export function ToolHint(): ReactElement | null {
  const { t } = useTranslation();
  const hint = useControl(selectHint);
  const isRunning = useReadout(({ status }) => status === 'running');
  const hasHighlight = useLabStore(({ highlightedTerm }) => highlightedTerm !== null);
  const isDrawerOpen = useLabStore((state) => state.isDrawerOpen);
  const areInstrumentsOpen = useAreInstrumentsOpen();
  const hasToolRail = useHasToolRail();
  // The tank is then so small that the hint would cover a probe's arrows.
  const isCrowded = useControl(({ probes }) => hasToolRail && probes.length > 0);
  if (!hint || isCrowded || !isRunning || hasHighlight || isDrawerOpen || areInstrumentsOpen) return null;
  return (
    <Text variant="caption" maxFontScale={1.4} style={[styles.hint, hasToolRail && styles.besideRail]}>
      {t(`lab.hints.${hint}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  besideRail: { marginHorizontal: MIN_TOUCH_SIZE + spacing.xs },
  hint: {
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
    textAlign: 'center',
    overflow: 'hidden',
  },
});
