import { IMPORT_LIMITS, type ImportKind } from '@food-basket/api/staff';
import { Button, FileButton, SimpleGrid, Text, Textarea } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { FileSpreadsheet } from 'lucide-react';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { messageOf } from '../../data/errors.ts';
import { count } from '../../data/words.ts';
import { Section } from '../../ui/section.tsx';
import { Empty, Problem } from '../../ui/states.tsx';
import classes from './choose-source.module.css';
import { ColumnGuide } from './column-guide.tsx';

export interface Source {
  id: string;
  name: string;
  bytes: Uint8Array;
}

const LIMIT = `${IMPORT_LIMITS.bytes / 2 ** 20} MB`;
const EXAMPLES = {
  products: 'Name\tUnit\tPrice\tStock\nLeeks\tbunch\t2.40\t12',
  people: 'E-mail\tName\tPickup point\nana@example.org\tAna\tMarket hall',
};

export function ChooseSource({
  kind,
  onChosen,
}: {
  kind: ImportKind;
  onChosen: (source: Source) => void;
}) {
  const [isOver, setOver] = useState(false);
  const [cells, setCells] = useState('');
  const [problem, setProblem] = useState('');

  function take(file: File | null | undefined) {
    if (!file) return;
    if (file.size > IMPORT_LIMITS.bytes)
      return setProblem(`${file.name} is larger than ${LIMIT}. Save just the list, as CSV.`);
    file.arrayBuffer().then(
      (buffer) => onChosen({ id: uuid(), name: file.name, bytes: new Uint8Array(buffer) }),
      (error) => setProblem(messageOf(error)),
    );
  }
  // The byte-order mark says that this is UTF-8.
  const takeCells = (text: string) => take(new File(['\ufeff', text], 'Pasted cells'));

  // On the whole window, where the browser would open a file that missed the target.
  useWindowEvent('dragover', (event) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    setOver(true);
  });
  useWindowEvent('dragleave', () => setOver(false));
  useWindowEvent('drop', (event) => {
    if (!event.dataTransfer?.files.length) return;
    event.preventDefault();
    setOver(false);
    take(event.dataTransfer.files[0]);
  });

  return (
    <>
      {problem && <Problem>{problem}</Problem>}
      <SimpleGrid cols={{ base: 1, md: 2 }} spacing="lg">
        <Section title="From a file">
          <div className={classes.target} data-over={isOver || undefined}>
            <Empty
              icon={FileSpreadsheet}
              title="Drop it here"
              action={
                <FileButton
                  onChange={take}
                  accept=".csv,.tsv,.txt,.xlsx,.ods,.xls"
                  inputProps={{ 'aria-label': 'File to import' }}
                >
                  {(props) => <Button {...props}>Choose a file</Button>}
                </FileButton>
              }
            >
              CSV, TSV, XLSX, ODS or XLS,
              <br />
              up to {count(IMPORT_LIMITS.rows, 'row')} and {LIMIT}.
            </Empty>
          </div>
        </Section>
        <Section title="Or paste cells">
          <Text c="dimmed">Copy them in your spreadsheet, with the row of headers.</Text>
          <Textarea
            aria-label="Cells to import"
            placeholder={EXAMPLES[kind]}
            rows={8}
            wrap="off"
            styles={{ input: { tabSize: 18 } }}
            value={cells}
            onChange={(event) => setCells(event.currentTarget.value)}
            onPaste={(event) => {
              const text = event.clipboardData.getData('text/plain');
              if (cells || !text.trim().includes('\n')) return;
              event.preventDefault();
              takeCells(text);
            }}
          />
          <Button
            variant="default"
            ml="auto"
            disabled={!cells.trim()}
            onClick={() => takeCells(cells)}
          >
            Preview
          </Button>
        </Section>
      </SimpleGrid>
      <ColumnGuide kind={kind} />
    </>
  );
}
