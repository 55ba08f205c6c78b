import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { formatRound } from '../../../i18n/format';
import { VELOCITY_COLOR } from '../../../model/colorMaps';
import type { ScalarField, TermKey } from '../../../model/measurements';
import { getElement } from '../../../model/series';
import { ColorLegend, colors, spacing, termColors, Text } from '../../../ui';
import { useControl, useReadout } from '../../simulation/controllerContext';
import { useLabLayout } from '../useLabLayout';

const NAME_COLORS = { ...termColors, velocity: VELOCITY_COLOR, all: colors.text };

function LiveColorLegend({ field }: { readonly field: ScalarField }): ReactElement {
  const min = useReadout(({ legend }) => (legend?.field === field ? legend.min : NaN));
  const max = useReadout(({ legend }) => (legend?.field === field ? legend.max : NaN));
  return <ColorLegend field={field} min={min} max={max} />;
}

type ArrowQuantity = TermKey | 'velocity';

/** One line for all of `quantities`. The terms share a scale, so the unit tells which value applies. */
function ArrowFieldLegend({ quantities }: { readonly quantities: readonly ArrowQuantity[] }): ReactElement {
  const { t } = useTranslation();
  const velocity = useReadout(({ arrowScales }) => arrowScales.velocity);
  const acceleration = useReadout(({ arrowScales }) => arrowScales.acceleration);
  const scaleTexts = quantities.map((quantity) =>
    quantity === 'velocity'
      ? `${formatRound(velocity ?? NaN)} ${t('common.units.speed')}`
      : `${formatRound(acceleration ?? NaN)} ${t('common.units.acceleration')}`,
  );
  const key = quantities.length > 1 ? 'all' : getElement(quantities, 0);
  const isTerm = key !== 'all' && key !== 'velocity';
  const textProps = { variant: 'caption', maxFontScale: 1.3 } as const;
  return (
    <Text {...textProps} color={colors.muted} isNumeric>
      <Text {...textProps} isBold color={NAME_COLORS[key]}>
        {isTerm ? t(`common.terms.${key}`) : t(`lab.fieldArrows.${key}`)}
      </Text>
      {'  '}
      {t('lab.fieldArrows.scale', { values: [...new Set(scaleTexts)].join(t('lab.fieldArrows.or')) })}
    </Text>
  );
}

/** The scale of each field that is drawn in the water. On a short screen, the arrow fields share one line. */
export function Legends(): ReactElement {
  const { colorField, velocityArrows, pressureArrows, termField } = useControl(({ display }) => display);
  const { isShort } = useLabLayout();
  const quantities: ArrowQuantity[] = [];
  if (velocityArrows) quantities.push('velocity');
  if (pressureArrows && termField !== 'pressure') quantities.push('pressure');
  if (termField) quantities.push(termField);
  const lines = isShort && quantities.length > 1 ? [quantities] : quantities.map((quantity) => [quantity]);
  return (
    <View style={styles.legends}>
      {colorField && <LiveColorLegend field={colorField} />}
      {lines.map((line) => (
        <ArrowFieldLegend key={line.join()} quantities={line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legends: { alignItems: 'center', gap: 2, paddingBottom: 2, paddingHorizontal: spacing.md, pointerEvents: 'none' },
});
