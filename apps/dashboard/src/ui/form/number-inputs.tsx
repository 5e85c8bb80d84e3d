import { TextInput, type TextInputProps } from '@mantine/core';
import { useState } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { parseHundredths, showHundredths } from '../../data/hundredths.ts';

interface Props extends Omit<TextInputProps, 'value' | 'onChange' | 'max'> {
  /** Null while it is empty, NaN while it cannot be read. */
  value?: number | null;
  onChange: (value: number | null) => void;
}

interface Spelling {
  parse: (text: string) => number;
  show: (value: number) => string;
}

/** Keeps every key that is typed. Mantine's NumberInput drops some, which turns "0.5" into 5. */
function TypedNumber({ value = null, onChange, parse, show, ...props }: Props & Spelling) {
  const [typed, setTyped] = useState('');
  const read = (text: string) => (text.trim() ? parse(text.trim()) : null);
  const stored = value === null || Number.isNaN(value) ? '' : show(value);
  return (
    <TextInput
      {...props}
      autoComplete="off"
      value={Object.is(read(typed), value) ? typed : stored}
      onChange={({ currentTarget }) => {
        setTyped(currentTarget.value);
        onChange(read(currentTarget.value));
      }}
    />
  );
}

function HundredthsInput({ error, ...props }: Props) {
  const unreadable = error && Number.isNaN(props.value);
  return (
    <TypedNumber
      {...props}
      inputMode="decimal"
      parse={parseHundredths}
      show={showHundredths}
      error={unreadable ? 'Enter a number with at most two decimals, such as 2.40' : error}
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

export function WholeNumberInput({ max, error, ...props }: Props & { max?: number }) {
  const advice = max === undefined ? 'Enter a whole number' : `A whole number up to ${max}`;
  return (
    <TypedNumber
      {...props}
      inputMode="numeric"
      parse={(text) =>
        /^\d+$/.test(text) && Number(text) <= (max ?? Infinity) ? Number(text) : Number.NaN
      }
      show={String}
      error={Number.isNaN(props.value) ? advice : error}
    />
  );
}

interface UnitsProps extends Omit<Props, 'value' | 'onChange'> {
  max: number;
  value: number;
  onChange: (value: number) => void;
}

/** A whole number where an empty field means 0. */
export function UnitsInput({ value, onChange, ...props }: UnitsProps) {
  const [isZeroTyped, setZeroTyped] = useState(false);
  return (
    <WholeNumberInput
      {...props}
      placeholder="0"
      value={value === 0 && !isZeroTyped ? null : value}
      onChange={(typed) => {
        setZeroTyped(typed === 0);
        onChange(typed ?? 0);
      }}
    />
  );
}
