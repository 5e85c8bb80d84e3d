import type { ImportCounts, ImportKind, ImportPreview } from '@food-basket/api/staff';
import { Button, List, Text } from '@mantine/core';
import { useState } from 'react';
import useSWRImmutable from 'swr/immutable';
import { call } from '../../data/client.ts';
import { isRefusal, messageOf } from '../../data/errors.ts';
import { useWrite } from '../../data/use-write.ts';
import { count } from '../../data/words.ts';
import { Section } from '../../ui/section.tsx';
import { Problem } from '../../ui/states.tsx';
import { type Choices, useEarlierChoices } from './choices.ts';
import type { Source } from './choose-source.tsx';
import { ColumnChoices } from './column-choices.tsx';
import { CountFigures } from './count-figures.tsx';
import { ImportProgress } from './import-progress.tsx';
import { OutcomeTable } from './outcome-table.tsx';

interface Props {
  kind: ImportKind;
  source: Source;
  onCancel: () => void;
  onImported: (counts: ImportCounts) => void;
}

const UNANSWERED =
  'No answer came, so the import may still have gone through. The preview shows what is left to do.';

function Findings({ preview }: { preview: ImportPreview }) {
  const { problems, counts, notes, rows, columns } = preview;
  if (problems.length > 0) return <Problem>{problems.join(' ')} Match them under Columns.</Problem>;
  return (
    <>
      <CountFigures counts={counts} />
      {counts.refused > 0 && (
        <Problem>
          {count(counts.refused, 'row is', 'rows are')} refused, so nothing can be imported yet.
          {columns.some(({ fields }) => fields.length === 0)
            ? ' Match more columns, or mend'
            : ' Mend'}{' '}
          the spreadsheet and choose it again.
        </Problem>
      )}
      {rows.length === 0 && <Text>There is nothing to change.</Text>}
      {notes.length > 0 && (
        <List c="dimmed">
          {notes.map((note) => (
            <List.Item key={note}>{note}</List.Item>
          ))}
        </List>
      )}
    </>
  );
}

export function Review({ kind, source, onCancel, onImported }: Props) {
  const [choices, setChoices] = useState<Choices>({});
  const [asked, setAsked] = useState(choices);
  const [failure, setFailure] = useState('');
  const query = { kind, ...asked };
  // Never read again unasked: the import is held to what the person saw.
  const {
    data: preview,
    error,
    isValidating,
    mutate,
  } = useSWRImmutable(
    ['previewImport', source.id, query],
    () => call('previewImport', { query, body: source.bytes }),
    { keepPreviousData: true, shouldRetryOnError: false },
  );
  // The server reads the file for each preview, so choices made meanwhile wait and go together.
  if (!isValidating && asked !== choices) setAsked(choices);
  const { earlier, remember } = useEarlierChoices(kind, preview);
  const { send, pending } = useWrite('applyImport', { refresh: false });

  async function apply() {
    setFailure('');
    try {
      const counts = await send({ query: { ...query, seen: preview?.seen }, body: source.bytes });
      remember(choices);
      onImported(counts);
    } catch (fault) {
      setFailure(isRefusal(fault) ? messageOf(fault) : UNANSWERED);
      void mutate();
    }
  }

  const size = preview?.counts.refused === 0 && !error ? preview.rows.length : 0;
  return (
    <>
      <Section
        title={source.name}
        about={isValidating && preview ? 'Checking again…' : 'Nothing is stored until you import.'}
        actions={
          <>
            <Button variant="default" disabled={pending} onClick={onCancel}>
              Choose another
            </Button>
            <Button disabled={size === 0 || isValidating} loading={pending} onClick={apply}>
              {size > 0 ? `Import ${count(size, 'row')}` : 'Import'}
            </Button>
          </>
        }
      >
        {failure && <Problem>{failure}</Problem>}
        {error ? <Problem>{messageOf(error)}</Problem> : preview && <Findings preview={preview} />}
        {(pending || (isValidating && !preview)) && <ImportProgress />}
      </Section>
      {preview && (
        <ColumnChoices
          kind={kind}
          preview={preview}
          choices={choices}
          earlier={earlier}
          setChoices={setChoices}
        />
      )}
      {preview && !error && preview.rows.length > 0 && <OutcomeTable rows={preview.rows} />}
    </>
  );
}
