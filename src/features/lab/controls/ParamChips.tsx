import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SimParams } from '../../../model/simParams';
import { updateParams, useParam } from '../../../state/labStore';
import { Chip } from '../../../ui';

/** More choices form rows of three. */
const MAX_SINGLE_ROW_COUNT = 4;

interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
  readonly color?: string;
}

export function createChoices<Name extends string>(
  values: Readonly<Record<Name, number>>,
  getLabel: (name: Name) => string,
): Choice<number>[] {
  return (Object.keys(values) as Name[]).map((name) => ({ value: values[name], label: getLabel(name) }));
}

interface ParamChipsProps<Key extends keyof SimParams> {
  readonly paramKey: Key;
  /** The accessible name of the group. */
  readonly label: string;
  readonly choices: readonly Choice<SimParams[Key]>[];
}

export function ParamChips<Key extends keyof SimParams>({
  paramKey,
  label,
  choices,
}: ParamChipsProps<Key>): ReactElement {
  const currentValue = useParam(paramKey);
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {choices.map(({ value, ...choice }) => (
        <Chip
          key={choice.label}
          isSelected={value === currentValue}
          onPress={() => updateParams({ [paramKey]: value })}
          style={[styles.chip, choices.length > MAX_SINGLE_ROW_COUNT && styles.third]}
          {...choice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chip: { flexGrow: 1 },
  third: { minWidth: '26%' },
});
