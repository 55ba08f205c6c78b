import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { formatEditable, formatRound } from '../../../i18n/format';
import type { ValueRange } from '../../../model/measurements';
import { FIELD_UNITS, NumberField, spacing, Toggle } from '../../../ui';
import { useControl, useController, useReadout } from '../../simulation/controllerContext';
import { MAX_LIMIT, setRangeLimit } from './colorRange';

/** Holds the legend at its current limits, which can then be typed. */
export function ColorRangeLock(): ReactElement {
  const { t } = useTranslation();
  const { setDisplay, controls, readouts } = useController();
  const colorField = useControl(({ display }) => display.colorField);
  const colorRange = useControl(({ display }) => display.colorRange);
  const hasLegend = useReadout(({ legend }) => legend?.field === colorField);

  function setLocked(isLocked: boolean): void {
    const { legend } = readouts.getState();
    setDisplay({ colorRange: isLocked && legend ? { min: legend.min, max: legend.max } : null });
  }

  function commitLimit(key: keyof ValueRange, value: number): string | void {
    // Unlocking unmounts the fields, which commit their pending text afterwards.
    const { colorRange: lockedRange } = controls.getState().display;
    if (!lockedRange) return;
    const result = setRangeLimit(lockedRange, key, value);
    if (typeof result === 'string') return t(`slice.rangeErrors.${result}`, { limit: formatRound(MAX_LIMIT) });
    setDisplay({ colorRange: result });
  }

  return (
    <View>
      <Toggle
        label={t('slice.lockRange')}
        description={colorField ? undefined : t('slice.needsColor')}
        variant="label"
        value={colorRange !== null}
        disabled={!hasLegend}
        onChange={setLocked}
      />
      {colorField && colorRange && (
        <View style={styles.limits}>
          {(['min', 'max'] as const).map((key) => (
            <View key={key} style={styles.limit}>
              <NumberField
                label={t(`slice.${key}`, { unit: t(`common.units.${FIELD_UNITS[colorField]}`) })}
                value={colorRange[key]}
                formatValue={formatEditable}
                onCommit={(value) => commitLimit(key, value)}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ limits: { flexDirection: 'row', gap: spacing.md }, limit: { flex: 1 } });
