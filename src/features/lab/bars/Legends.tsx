import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { formatRound } from '../../../i18n/format';
import { VELOCITY_COLOR } from '../../../model/colorMaps';
import type { ScalarField, TermKey } from '../../../model/measurements';
import { ColorLegend, colors, spacing, termColors, Text } from '../../../ui';
import { useControl, useReadout } from '../../simulation/controllerContext';

function LiveColorLegend({ field }: { readonly field: ScalarField }): ReactElement {
  const min = useReadout(({ legend }) => (legend?.field === field ? legend.min : NaN));
  const max = useReadout(({ legend }) => (legend?.field === field ? legend.max : NaN));
  return <ColorLegend field={field} min={min} max={max} />;
}

function ArrowFieldLegend({ quantity }: { readonly quantity: TermKey | 'velocity' }): ReactElement {
  const { t } = useTranslation();
  const isVelocity = quantity === 'velocity';
  const scale = useReadout(({ arrowScales }) => (isVelocity ? arrowScales.velocity : arrowScales.acceleration));
  const textProps = { variant: 'caption', maxFontScale: 1.3 } as const;
  return (
    <Text {...textProps} color={colors.muted} isNumeric>
      <Text {...textProps} isBold color={isVelocity ? VELOCITY_COLOR : termColors[quantity]}>
        {isVelocity ? t('lab.fieldArrows.velocity') : t(`common.terms.${quantity}`)}
      </Text>
      {'  '}
      {t('lab.fieldArrows.scale', {
        value: formatRound(scale ?? NaN),
        unit: t(isVelocity ? 'common.units.speed' : 'common.units.acceleration'),
      })}
    </Text>
  );
}

/** The scale of each field that is drawn in the water. */
export function Legends(): ReactElement {
  const { colorField, velocityArrows, pressureArrows, termField } = useControl(({ display }) => display);
  return (
    <View style={styles.legends}>
      {colorField && <LiveColorLegend field={colorField} />}
      {velocityArrows && <ArrowFieldLegend quantity="velocity" />}
      {pressureArrows && termField !== 'pressure' && <ArrowFieldLegend quantity="pressure" />}
      {termField && <ArrowFieldLegend quantity={termField} />}
    </View>
  );
}

const styles = StyleSheet.create({
  legends: { alignItems: 'center', gap: 2, paddingBottom: 2, paddingHorizontal: spacing.md, pointerEvents: 'none' },
});
