import { useEffect, useEffectEvent, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { useTranslation } from '../i18n';
import { formatRound } from '../i18n/format';
import { parseNumber } from '../model/parseNumber';

export const NUMBER_INPUT_PROPS: TextInputProps = {
  selectTextOnFocus: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  keyboardType: 'numbers-and-punctuation',
  enterKeyHint: 'done',
};

export interface NumberInputOptions {
  readonly value: number;
  readonly formatValue: (value: number) => string;
  /** Shown in the message for text that is not a number. */
  readonly example?: number;
  /** Receives a typed number when the input loses focus. May return a message, which is shown until the next edit. */
  readonly onCommit: (value: number) => string | void;
}

interface NumberInput {
  readonly inputProps: TextInputProps;
  readonly message: string | undefined;
}

/** Typed text and its message belong to one value, and lapse when another control changes that value. */
interface Edit {
  /** Null right after a commit, whose message belongs to the value that results from it. */
  readonly value: number | null;
  readonly text?: string;
  readonly message?: string;
}

/** The state of a text input that edits a number. */
export function useNumberInput({ value, formatValue, example = 0.5, onCommit }: NumberInputOptions): NumberInput {
  const { t } = useTranslation();
  const [edit, setEdit] = useState<Edit>({ value });
  if (!Object.is(edit.value, value)) setEdit(edit.value === null ? { ...edit, value } : { value });

  function commitText(): void {
    if (edit.text === undefined) return;
    const typedValue = parseNumber(edit.text);
    const message =
      typedValue === null ? t('lab.controls.notANumber', { example: formatRound(example) }) : onCommit(typedValue);
    setEdit({ value: null, message: message ?? undefined });
  }

  // On a phone, closing a sheet removes the focused input without a blur event.
  const commitPendingText = useEffectEvent(commitText);
  useEffect(() => () => commitPendingText(), []);

  return {
    message: edit.message,
    inputProps: {
      value: edit.text ?? formatValue(value),
      onChangeText: (text) => setEdit({ value, text }),
      onBlur: commitText,
      ...NUMBER_INPUT_PROPS,
    },
  };
}
