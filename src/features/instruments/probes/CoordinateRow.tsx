import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Probe } from '../../../engine/runtime/runtimeTypes';
import { useTranslation } from '../../../i18n';
import { formatFixed } from '../../../i18n/format';
import { AXES } from '../../../model/sceneDefinition';
import { colors, CompactInput, spacing, Text, useLayout } from '../../../ui';
import { NUMBER_INPUT_PROPS } from '../../../ui/useNumberInput';
import { getProbeLetter } from '../../lab/probes/probeSelectors';
import { AXIS_INDICES } from '../recording/sample';
import type { CoordinateTexts } from './useCoordinateTexts';

const MAX_FONT_SCALE = 1.15;

interface CoordinateRowProps {
  readonly probe: Probe;
  readonly coordinates: CoordinateTexts;
  readonly selector: ReactNode;
  readonly action: ReactNode;
  readonly onBlur?: () => void;
  readonly onSubmitEditing?: () => void;
}

export function CoordinateRow({ probe, coordinates, selector, action, ...handlers }: CoordinateRowProps): ReactElement {
  const { t } = useTranslation();
  const { controlSize } = useLayout();
  const { texts, error, setText } = coordinates;
  return (
    <View>
      {/* Below the last row, a message would lie outside the sheet's visible part. */}
      {error && (
        <Text role="alert" variant="caption" color={colors.danger}>
          {t(`instruments.probes.${error.cause}`, { axis: AXES[error.axis], example: formatFixed(0.25, 2) })}
        </Text>
      )}
      <View style={styles.row}>
        <View style={{ width: controlSize }}>{selector}</View>
        {AXIS_INDICES.map((axis) => (
          <View key={axis} style={styles.cell}>
            <CompactInput
              {...NUMBER_INPUT_PROPS}
              {...handlers}
              aria-label={t('instruments.probes.coordinate', { letter: getProbeLetter(probe.id), axis: AXES[axis] })}
              isInvalid={error?.axis === axis}
              value={texts[axis] ?? formatFixed(probe.position[axis], 3)}
              onChangeText={(text) => setText(axis, text)}
              maxFontScale={MAX_FONT_SCALE}
            />
          </View>
        ))}
        {action}
      </View>
    </View>
  );
}

export function CoordinateHeader(): ReactElement {
  const { t } = useTranslation();
  const { controlSize } = useLayout();
  const textProps = { variant: 'caption', color: colors.muted, maxFontScale: MAX_FONT_SCALE } as const;
  return (
    <View aria-hidden style={styles.row}>
      <Text {...textProps} style={[styles.centered, { width: controlSize }]}>
        {t('instruments.probes.title')}
      </Text>
      {AXES.map((axis) => (
        <Text key={axis} {...textProps} style={[styles.cell, styles.centered]}>
          {axis} ({t('common.units.length')})
        </Text>
      ))}
      <View style={{ width: controlSize }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  cell: { flex: 1 },
  centered: { textAlign: 'center' },
});
