import { TextInput, type TextInputProps } from '@mantine/core';

export function CodeInput(props: TextInputProps) {
  return (
    <TextInput label="Six-digit code" inputMode="numeric" autoComplete="one-time-code" {...props} />
  );
}
