import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { fonts, Text, useTextStyle, type TextProps } from '../../ui';

/** Matches the math font's x-height to the text font's. */
const VARIABLE_SCALE = 1.2;

type ParagraphProps = Pick<TextProps, 'variant' | 'maxFontScale'> & { readonly text: string };

/** Sets the letters between asterisks as in the equation. In the text font, ν cannot be told from v. */
export function Paragraph({ text, ...textProps }: ParagraphProps): ReactElement {
  const { fontSize = 0 } = useTextStyle(textProps);
  const variableStyle = { fontFamily: fonts.mathItalic, fontSize: VARIABLE_SCALE * fontSize };
  return (
    <Text {...textProps}>
      {text.split('*').map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <NativeText key={index} style={variableStyle}>
            {part}
          </NativeText>
        ),
      )}
    </Text>
  );
}
