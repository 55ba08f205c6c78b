import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, Text, useTextStyle } from './Text';
import { colors, radii, spacing } from './theme';
import { useLayout } from './useLayout';

type TextFieldProps = TextInputProps & {
  readonly label: string;
  readonly error?: string | null;
};

export function TextField({ label, error, style, ...props }: TextFieldProps): ReactElement {
  const { color, fontFamily, fontSize } = useTextStyle({});
  const { controlSize } = useLayout();
  return (
    <View style={styles.field}>
      <Text variant="label" color={colors.muted} aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        style={[
          styles.input,
          { color, fontFamily, fontSize, minHeight: controlSize },
          error ? styles.invalid : null,
          style,
        ]}
        {...props}
      />
      {error ? (
        <Text role="alert" variant="label" color={colors.danger}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.danger },
});
