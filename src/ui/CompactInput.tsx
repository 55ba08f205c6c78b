import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTextStyle } from './Text';
import { colors, radii } from './theme';
import { useLayout } from './useLayout';

type CompactInputProps = TextInputProps & {
  readonly maxFontScale: number;
  readonly isBold?: boolean;
  readonly isInvalid?: boolean;
};

/** A centred number without a visible label. Its box is smaller than its touch target. */
export function CompactInput({ maxFontScale, isBold, isInvalid, style, ...props }: CompactInputProps): ReactElement {
  const { controlSize } = useLayout();
  // Safari on iOS zooms into an input whose text is smaller than the body's.
  const { lineHeight, ...textStyle } = useTextStyle({ variant: 'body', isBold, isNumeric: true, maxFontScale });
  return (
    <View>
      <View style={[styles.box, isInvalid && styles.invalid]} />
      <TextInput
        aria-invalid={isInvalid}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={maxFontScale}
        style={[textStyle, styles.input, { height: controlSize }, style]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    top: 6,
    bottom: 6,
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
