import type { Delivery } from '@food-basket/api/staff';
import { addDays, isDate } from '@food-basket/rules';
import { Button, Group, Modal, Stack, Text, TextInput } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useState } from 'react';
import { useList } from '../../data/use-read.ts';
import { useReturnedFocus } from '../../ui/form/form-dialog.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Loaded } from '../../ui/states.tsx';
import type { Drafts } from './use-drafts.ts';

interface Props {
  /** The open deliveries to copy into; there is at least one. */
  into: Delivery[];
  drafts: Drafts;
  onClose: () => void;
}

export function CopyDialog({ into, drafts, onClose }: Props) {
  const [date, setDate] = useState(() => addDays(into[0]?.date ?? '', -7));
  const source = useList(
    'listDeliveries',
    isDate(date) ? { query: { from: date, to: date } } : null,
  );
  const copies = into.map((delivery) => {
    const from = source.data?.find(({ plan_id }) => plan_id === delivery.plan_id);
    const all = from ? drafts.linesOf(from).filter((line) => line.default_qty > 0) : [];
    return {
      delivery,
      lines: all.filter((line) => line.active),
      archived: all.filter((line) => !line.active).map((line) => line.name),
    };
  });
  const step = (days: number) => isDate(date) && setDate(addDays(date, days));
  useReturnedFocus();

  function copy() {
    for (const { delivery, lines } of copies)
      if (lines.length > 0) drafts.setLines(delivery, lines);
    onClose();
  }

  return (
    <Modal opened title="Copy another week" size={520} onClose={onClose}>
      <Stack>
        <Group gap="xs" align="flex-end">
          <TextInput
            type="date"
            label="From the week of"
            flex={1}
            value={date}
            onChange={(event) => setDate(event.currentTarget.value)}
          />
          <IconButton icon={ChevronLeft} label="A week earlier" onClick={() => step(-7)} />
          <IconButton icon={ChevronRight} label="A week later" onClick={() => step(7)} />
        </Group>
        {isDate(date) && (
          <Loaded query={source}>
            {() =>
              copies.map(({ delivery, lines, archived }) => (
                <div key={delivery.plan_id}>
                  <Text fw={600}>{delivery.plan_name}</Text>
                  <Text c="dimmed">
                    {lines.map((line) => `${line.default_qty} × ${line.name}`).join(', ') ||
                      'Nothing in that week, so it stays as it is.'}
                  </Text>
                  {archived.length > 0 && (
                    <Text c="carrot">Archived, so left out: {archived.join(', ')}</Text>
                  )}
                </div>
              ))
            }
          </Loaded>
        )}
        <Group gap="xs" justify="flex-end">
          <Button variant="default" onClick={onClose}>
            Cancel
          </Button>
          <Button disabled={copies.every(({ lines }) => lines.length === 0)} onClick={copy}>
            Copy
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
