import { Button, Text } from '@mantine/core';
import { useFormat } from '../../data/coop.tsx';
import { useRead } from '../../data/use-read.ts';
import { useWrite } from '../../data/use-write.ts';
import { count } from '../../data/words.ts';
import { confirm } from '../../ui/confirm.tsx';
import { Section } from '../../ui/section.tsx';
import { Loaded } from '../../ui/states.tsx';

/** Shows only while a month is over and not closed. */
export function CloseMonth({ onClosed }: { onClosed: () => void }) {
  const format = useFormat();
  const preview = useRead('previewMonth', {});
  const write = useWrite('closeMonth', {
    done: ({ statements }) => `${count(statements, 'statement')} issued`,
  });

  async function close(month: string, people: number) {
    const isSure = await confirm({
      title: `Close ${format.month(month)}?`,
      body: 'Everyone with a charge, a payment or a balance gets a numbered statement, and is told. Statements never change: a later correction goes on the next one.',
      people,
      action: 'Issue statements',
    });
    if (isSure && (await write.run({ body: { month } }))) onClosed();
  }

  return (
    <Loaded query={preview}>
      {({ next }) =>
        next && (
          <Section
            title={`${format.month(next.month)} is ready to close`}
            about={`${count(next.statements, 'statement')}, with ${format.money(next.charges_cents)} charged and ${format.money(next.payments_cents)} paid.`}
            actions={
              <Button loading={write.pending} onClick={() => close(next.month, next.statements)}>
                Close {format.month(next.month)}
              </Button>
            }
          >
            <Text>
              Record its shortages and payments first. Anything later goes on the next statement.
            </Text>
          </Section>
        )
      }
    </Loaded>
  );
}
