import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NAMED_GRAVITIES } from '../../../content/gravities';
import { LIQUID_VISCOSITIES } from '../../../content/liquids';
import { useTranslation } from '../../../i18n';
import { TERM_KEYS } from '../../../model/measurements';
import { updateParams, useParam } from '../../../state/labStore';
import { colors, spacing, termColors, Text, Toggle, useLayout } from '../../../ui';
import { ControlsHeader } from './ControlsHeader';
import { createChoices, ParamChips } from './ParamChips';
import { ParamSlider } from './ParamSlider';

const TOGGLE_KEYS = ['showVel', 'showPress', 'tracers', 'pressureOn'] as const;
/** Degrees. */
const NAMED_ROTATIONS = { upright: 0, side: 90, inverted: 180 } as const;

export function ParamToggle({ paramKey }: { readonly paramKey: (typeof TOGGLE_KEYS)[number] }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  return (
    <Toggle
      label={t(`lab.controls.${paramKey}`)}
      variant="label"
      value={useParam(paramKey)}
      onChange={(value) => updateParams({ [paramKey]: value })}
      style={{ flexGrow: 1, flexBasis: fontScale > 1.3 ? '100%' : '40%' }}
    />
  );
}

/** The content of the drawer. */
export function Controls(): ReactElement {
  const { t } = useTranslation();
  const hasStream = useParam('scene') === 'sphere';
  return (
    <View role="group" style={styles.controls}>
      <ControlsHeader />
      {hasStream && <ParamSlider paramKey="streamSpeed" />}
      <View>
        <ParamSlider paramKey="gravity" />
        <ParamChips
          paramKey="gravity"
          label={t('lab.controls.gravities.label')}
          choices={createChoices(NAMED_GRAVITIES, (name) => t(`lab.controls.gravities.${name}`))}
        />
      </View>
      <View>
        <ParamSlider paramKey="viscosity" />
        <ParamChips
          paramKey="viscosity"
          label={t('lab.controls.liquids.label')}
          choices={createChoices(LIQUID_VISCOSITIES, (name) => t(`lab.controls.liquids.${name}`))}
        />
        <Text variant="caption" color={colors.muted}>
          {t('lab.controls.liquidNote')}
        </Text>
      </View>
      <ParamSlider paramKey="stirStrength" />
      <View style={styles.toggles}>
        {TOGGLE_KEYS.map((paramKey) => (
          <ParamToggle key={paramKey} paramKey={paramKey} />
        ))}
      </View>
      <View style={styles.termField}>
        <Text variant="label" isBold>
          {t('lab.controls.termField')}
        </Text>
        <ParamChips
          paramKey="termField"
          label={t('lab.controls.termField')}
          choices={[
            { value: 'none', label: t('lab.controls.noTermField') },
            ...TERM_KEYS.map((value) => ({ value, label: t(`common.terms.${value}`), color: termColors[value] })),
          ]}
        />
      </View>
      <View>
        <ParamSlider paramKey="tankRotation" />
        <ParamChips
          paramKey="tankRotation"
          label={t('lab.controls.rotations.label')}
          choices={createChoices(NAMED_ROTATIONS, (name) => t(`lab.controls.rotations.${name}`))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  toggles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  termField: { gap: spacing.xs, paddingTop: spacing.md },
});
