import { TextInput, type TextInputProps } from '@mantine/core';
import { useState } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { parseHundredths, showHundredths } from '../../data/hundredths.ts';

interface Props extends Omit<TextInputProps, 'value' | 'onChange'> {
  /** In hundredths. Null while it is empty, NaN while it cannot be read. */
  value?: number | null;
  onChange: (value: number | null) => void;
}

const read = (text: string) => (text.trim() ? parseHundredths(text) : null);

function HundredthsInput({ value = null, onChange, error, ...props }: Props) {
  const [typed, setTyped] = useState('');
  const stored = value === null ? '' : showHundredths(value);
  const unreadable = error && Number.isNaN(value);
  return (
    <TextInput
      {...props}
      inputMode="decimal"
      autoComplete="off"
      error={unreadable ? 'Enter a number with at most two decimals, such as 2.40' : error}
      value={Object.is(read(typed), value) ? typed : stored}
      onChange={({ currentTarget }) => {
        setTyped(currentTarget.value);
        onChange(read(currentTarget.value));
      }}
    />
  );
}

/** Typed in currency units, with a point or a comma; its value is cents. */
export function MoneyInput(props: Props) {
  return <HundredthsInput leftSection={useFormat().currencySign} {...props} />;
}

/** Its value is hundredths of a percent, as tax rates are kept. */
export function PercentInput(props: Props) {
  return <HundredthsInput rightSection="%" {...props} />;
}
