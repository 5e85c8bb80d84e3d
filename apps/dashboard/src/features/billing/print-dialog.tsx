import { LANGUAGES, type Language, pickLanguage } from '@food-basket/rules';
import { Button, Group, Modal, NativeSelect, Stack } from '@mantine/core';
import { Printer } from 'lucide-react';
import { useRef, useState } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { useRead } from '../../data/use-read.ts';
import { useReturnedFocus } from '../../ui/form/form-dialog.tsx';
import { Loaded } from '../../ui/states.tsx';

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

interface Props {
  month: string;
  /** Without one, everyone's statement. */
  personId?: string | undefined;
  onClose: () => void;
}

export function PrintDialog({ month, personId, onClose }: Props) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [language, setLanguage] = useState(pickLanguage(navigator.languages));
  const page = useRead(
    'printStatements',
    { query: { month, person_id: personId, language } },
    { revalidateOnFocus: false },
  );
  const title = `${personId ? 'Statement' : 'Statements'} for ${useFormat().month(month)}`;
  useReturnedFocus();

  return (
    <Modal opened title={title} size={880} onClose={onClose}>
      <Stack>
        <Group justify="space-between" align="flex-end">
          <NativeSelect
            label="For readers whose language is unknown"
            data={LANGUAGES.map((value) => ({ value, label: languageNames.of(value) ?? value }))}
            value={language}
            onChange={(event) => setLanguage(event.currentTarget.value as Language)}
          />
          <Button
            leftSection={<Printer />}
            disabled={!page.data}
            onClick={() => frame.current?.contentWindow?.print()}
          >
            Print
          </Button>
        </Group>
        <Loaded query={page}>
          {({ html }) => (
            <iframe
              ref={frame}
              title={title}
              srcDoc={html}
              style={{ height: '64dvh', border: '1px solid var(--line)', borderRadius: 14 }}
            />
          )}
        </Loaded>
      </Stack>
    </Modal>
  );
}
