import {
  fieldsOf,
  IMPORT_FIELDS,
  type ImportKind,
  type ImportPreview,
} from '@food-basket/api/staff';
import { Button, List, NativeSelect, SimpleGrid } from '@mantine/core';
import { useState } from 'react';
import { count } from '../../data/words.ts';
import { Section } from '../../ui/section.tsx';
import type { Choices } from './choices.ts';
import { FieldSource } from './field-source.tsx';

interface Props {
  kind: ImportKind;
  preview: ImportPreview;
  choices: Choices;
  /** Those that a file with the same headers was last imported with. */
  earlier: Choices | undefined;
  setChoices: (change: (choices: Choices) => Choices) => void;
}

export function ColumnChoices({ kind, preview, choices, earlier, setChoices }: Props) {
  const { columns, problems, sheets, sheet } = preview;
  const unused = columns.filter(({ fields }) => fields.length === 0);
  const [isOpen, setOpen] = useState(problems.length > 0 || unused.length > 0);
  const labels: Record<string, string> = IMPORT_FIELDS[kind];
  const hasChosen = Object.keys(choices).some((key) => key !== 'sheet');
  const change = (changes: Choices) => setChoices((current) => ({ ...current, ...changes }));

  return (
    <Section
      title="Columns"
      about={`${columns.length - unused.length} of ${count(columns.length, 'column')} matched`}
      actions={
        <>
          {sheets.length > 1 && (
            <NativeSelect
              aria-label="Sheet"
              data={sheets}
              value={choices.sheet ?? sheet}
              onChange={({ currentTarget: { value } }) => setChoices(() => ({ sheet: value }))}
            />
          )}
          {earlier && !hasChosen && (
            <Button variant="default" onClick={() => change(earlier)}>
              Match as last time
            </Button>
          )}
          <Button variant="default" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
            {isOpen ? 'Hide' : 'Change'}
          </Button>
        </>
      }
    >
      {isOpen && (
        <SimpleGrid cols={{ base: 1, xs: 2, md: 4, lg: 5 }} verticalSpacing="sm">
          {fieldsOf(kind).map((field) => (
            <FieldSource
              key={field}
              field={field}
              label={labels[field] ?? field}
              columns={columns}
              choices={choices}
              onChange={change}
            />
          ))}
        </SimpleGrid>
      )}
      {isOpen && unused.length > 0 && (
        <List aria-label="Columns that are left out" size="sm" c="dimmed">
          {unused.map(({ header, examples }) => (
            <List.Item key={header}>
              <b>{header}</b> is left out: {examples.join(' · ') || 'it is empty'}
            </List.Item>
          ))}
        </List>
      )}
    </Section>
  );
}
