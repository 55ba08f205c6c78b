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

interface ScaleProps {
  readonly arrowScale: number;
  readonly referenceLength: number;
}

interface ProbeMarkerProps extends ScaleProps {
  readonly probe: Probe;
  readonly isSelected: boolean;
}

function ProbeMarker({ probe, isSelected, arrowScale, referenceLength }: ProbeMarkerProps): ReactElement {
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
      arrowScale={arrowScale}
      referenceLength={referenceLength}
      isSelected={isSelected}
      isSecondary={!isSelected}
      highlightedKey={useHighlightedArrow()}
    />
  );
}

function ScaleReference({ arrowScale, referenceLength }: ScaleProps): ReactElement | null {
  const { t } = useTranslation();
  const frame = useFrame();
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

function ScaledMarkers(): ReactElement {
  const probes = useControl((controls) => controls.probes);
  const selectedProbeId = useControl((controls) => controls.selectedProbeId);
  const frame = useFrame();
  const arrowScale = useArrowScale();
  const referenceLength = clampNumber(0.19 * Math.min(frame.width, frame.height), 32, 140);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ScaleReference arrowScale={arrowScale} referenceLength={referenceLength} />
      {probes.map((probe, index) => (
        <ReadoutDelayContext key={probe.id} value={READOUT_DELAYS.firstMarker + index}>
          <ProbeMarker
            probe={probe}
            isSelected={probe.id === selectedProbeId}
            arrowScale={arrowScale}
            referenceLength={referenceLength}
          />
        </ReadoutDelayContext>
      ))}
    </View>
  );
}

/** The probes with their arrows, and the reference arrow that states their common scale. */
export function ProbeOverlay(): ReactElement {
  return (
    <ReadoutDelayContext value={READOUT_DELAYS.firstMarker}>
      <ScaledMarkers />
    </ReadoutDelayContext>
  );
}

const styles = StyleSheet.create({ overlay: { overflow: 'hidden' }, reference: { position: 'absolute' } });
