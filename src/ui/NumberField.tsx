import type { ReactElement } from 'react';
import { TextField } from './TextField';
import { useNumberInput, type NumberInputOptions } from './useNumberInput';

export function NumberField({ label, ...options }: NumberInputOptions & { readonly label: string }): ReactElement {
  const { inputProps, message } = useNumberInput(options);
  return <TextField label={label} error={message} {...inputProps} />;
}
