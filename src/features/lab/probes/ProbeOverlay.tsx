import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Probe } from '../../../engine/runtime/runtimeTypes';
import { useTranslation } from '../../../i18n';
import { formatRound } from '../../../i18n/format';
import { projectPosition } from '../../../model/projection';
import { clampNumber } from '../../../model/vector';
import { colors, ReferenceArrow, spacing, Text } from '../../../ui';
import { useControl, useReadout } from '../../simulation/controllerContext';
import { useRailWidth } from '../useLabLayout';
import { useArrowScale, useHighlightedArrow } from './ArrowScaleProvider';
import { MarkerView } from './MarkerView';
import { getProbeLetter, selectVisibleReadings } from './probeSelectors';
import { useFrame, useProbeArrows, useProjection } from './useProbeArrows';

interface ProbeMarkerProps {
  readonly probe: Probe;
  readonly referenceLength: number;
}

function ProbeMarker({ probe, referenceLength }: ProbeMarkerProps): ReactElement {
  const isSelected = useControl(({ selectedProbeId }) => selectedProbeId === probe.id);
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
      arrows={useProbeArrows(probe)}
      arrowScale={useArrowScale()}
      referenceLength={referenceLength}
      isSelected={isSelected}
      isSecondary={!isSelected}
      highlightedKey={useHighlightedArrow()}
    />
  );
}

/** The probes with their arrows, and the reference arrow that states the scale. */
export function ProbeOverlay(): ReactElement | null {
  const { t } = useTranslation();
  const probes = useControl((controls) => controls.probes);
  const frame = useFrame();
  const arrowScale = useArrowScale();
  const hasReading = useReadout((readouts) => selectVisibleReadings(readouts).length > 0);
  if (probes.length === 0) return null;
  const referenceLength = clampNumber(0.19 * Math.min(frame.width, frame.height), 32, 140);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {hasReading && (
        <View style={[styles.reference, { left: frame.x + spacing.sm, top: frame.y }]}>
          <Text testID="arrow-scale" variant="caption" color={colors.muted} isNumeric maxFontScale={1.2}>
            {formatRound(arrowScale)} {t('common.units.acceleration')}
          </Text>
          <ReferenceArrow length={referenceLength} />
        </View>
      )}
      {probes.map((probe) => (
        <ProbeMarker key={probe.id} probe={probe} referenceLength={referenceLength} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { overflow: 'hidden' }, reference: { position: 'absolute' } });
