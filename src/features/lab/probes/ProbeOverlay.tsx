import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Probe } from '../../../engine/runtime/runtimeTypes';
import { useTranslation } from '../../../i18n';
import { formatRound } from '../../../i18n/format';
import { projectPosition } from '../../../model/projection';
import { clampNumber } from '../../../model/vector';
import { colors, ReferenceArrow, spacing, Text } from '../../../ui';
import { ReadoutDelayContext, useControl, useReadout } from '../../simulation/controllerContext';
import { READOUT_DELAYS } from '../readoutDelays';
import { useRailWidth } from '../useLabLayout';
import { useArrowScale, useHighlightedArrow } from './ArrowScaleProvider';
import { MarkerView } from './MarkerView';
import { getProbeLetter, selectVisibleReadings } from './probeSelectors';
import { useArrowSelector, useFrame, useProjection } from './useProbeArrows';

interface ProbeMarkerProps {
  readonly probe: Probe;
  readonly isSelected: boolean;
  readonly referenceLength: number;
}

function ProbeMarker({ probe, isSelected, referenceLength }: ProbeMarkerProps): ReactElement {
  const probes = useControl((controls) => controls.probes);
  const projection = useProjection();
  const frame = useFrame();
  const railWidth = useRailWidth();
  return (
    <MarkerView
      point={projectPosition(projection, probe.position)}
      markerPoints={probes.map(({ position }) => projectPosition(projection, position))}
      frame={{ ...frame, x: frame.x + railWidth, width: frame.width - 2 * railWidth }}
      letter={getProbeLetter(probe.id)}
      arrows={useReadout(useArrowSelector(probe))}
      arrowScale={useArrowScale()}
      referenceLength={referenceLength}
      isSelected={isSelected}
      isSecondary={!isSelected}
      highlightedKey={useHighlightedArrow()}
    />
  );
}

function ScaleReference({ referenceLength }: { readonly referenceLength: number }): ReactElement | null {
  const { t } = useTranslation();
  const frame = useFrame();
  const arrowScale = useArrowScale();
  const hasReading = useReadout((readouts) => selectVisibleReadings(readouts).length > 0);
  if (!hasReading) return null;
  return (
    <View style={[styles.reference, { left: frame.x + spacing.sm, top: frame.y }]}>
      <Text testID="arrow-scale" variant="caption" color={colors.muted} isNumeric maxFontScale={1.2}>
        {formatRound(arrowScale)} {t('common.units.acceleration')}
      </Text>
      <ReferenceArrow length={referenceLength} />
    </View>
  );
}

/** The probes with their arrows, and the reference arrow that states the scale. */
export function ProbeOverlay(): ReactElement {
  const probes = useControl((controls) => controls.probes);
  const selectedProbeId = useControl((controls) => controls.selectedProbeId);
  const frame = useFrame();
  const referenceLength = clampNumber(0.19 * Math.min(frame.width, frame.height), 32, 140);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ReadoutDelayContext value={READOUT_DELAYS.firstMarker}>
        <ScaleReference referenceLength={referenceLength} />
      </ReadoutDelayContext>
      {probes.map((probe, index) => (
        <ReadoutDelayContext key={probe.id} value={READOUT_DELAYS.firstMarker + index}>
          <ProbeMarker probe={probe} isSelected={probe.id === selectedProbeId} referenceLength={referenceLength} />
        </ReadoutDelayContext>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { overflow: 'hidden' }, reference: { position: 'absolute' } });
