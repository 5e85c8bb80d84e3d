import type { ImportField, ImportPreview } from '@food-basket/api/staff';
import { NativeSelect, Stack, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import type { Choices } from './choices.ts';

interface Props {
  field: ImportField;
  label: string;
  columns: ImportPreview['columns'];
  choices: Choices;
  onChange: (changes: Choices) => void;
}

/** No header holds a line break. */
const FIXED = '\n';

/** Where one field comes from: a column, one value for every row, or nowhere. */
export function FieldSource({ field, label, columns, choices, onChange }: Props) {
  const fixed = choices[`set.${field}`];
  const header =
    choices[`map.${field}`] ?? columns.find(({ fields }) => fields.includes(field))?.header ?? '';
  const choose = (map: string, set?: string) =>
    onChange({ [`map.${field}`]: map, [`set.${field}`]: set });
  const setFixed = useDebouncedCallback((value: string) => choose('', value), 500);

  return (
    <Stack gap={4}>
      <NativeSelect
        label={label}
        description={columns.find((column) => column.header === header)?.examples.join(' · ')}
        descriptionProps={{
          style: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
        }}
        data={[
          { value: '', label: 'Leave out' },
          { value: FIXED, label: 'One value…' },
          { group: 'Your columns', items: columns.map((column) => column.header) },
        ]}
        styles={{ input: header || fixed !== undefined ? { background: 'var(--pale-leaf)' } : {} }}
        value={fixed === undefined ? header : FIXED}
        onChange={({ currentTarget: { value } }) =>
          value === FIXED ? choose('', '') : choose(value)
        }
      />
      {fixed !== undefined && (
        <TextInput
          aria-label={`${label} in every row`}
          defaultValue={fixed}
          maxLength={300}
          onChange={(event) => setFixed(event.currentTarget.value)}
          onBlur={setFixed.flush}
        />
      )}
    </Stack>
  );
}
