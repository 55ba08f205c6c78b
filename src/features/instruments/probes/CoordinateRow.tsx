import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { Probe } from '../../../engine/runtime/runtimeTypes';
import { useTranslation } from '../../../i18n';
import { formatFixed } from '../../../i18n/format';
import { AXES } from '../../../model/sceneDefinition';
import { colors, radii, spacing, Text, useLayout, useTextStyle } from '../../../ui';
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
  // Safari on iOS zooms into an input whose text is smaller than the body's.
  const { lineHeight, ...textStyle } = useTextStyle({ isNumeric: true, maxFontScale: MAX_FONT_SCALE });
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
            <View style={[styles.box, error?.axis === axis && styles.invalid]} />
            <TextInput
              {...NUMBER_INPUT_PROPS}
              {...handlers}
              aria-label={t('instruments.probes.coordinate', { letter: getProbeLetter(probe.id), axis: AXES[axis] })}
              aria-invalid={error?.axis === axis}
              value={texts[axis] ?? formatFixed(probe.position[axis], 3)}
              onChangeText={(text) => setText(axis, text)}
              keyboardAppearance="dark"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[textStyle, styles.input, { height: controlSize }]}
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
  // The box is drawn smaller than the input, whose height is the touch target.
  box: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  input: { position: 'relative', width: '100%', padding: 0, borderRadius: radii.sm, textAlign: 'center' },
});
