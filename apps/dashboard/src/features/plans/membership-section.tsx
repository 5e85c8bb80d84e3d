import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useCoop, useFormat } from '../../data/coop.tsx';
import { useList } from '../../data/use-read.ts';
import { Section } from '../../ui/section.tsx';
import { Loaded } from '../../ui/states.tsx';
import { MembershipDialog } from './membership-dialog.tsx';

/** One member's plan, for their page. */
export function MembershipSection({ memberId }: { memberId: string }) {
  const { today } = useCoop();
  const format = useFormat();
  const periods = useList('getMembership', { params: { id: memberId } });
  const [isEditing, { open, close }] = useDisclosure();
  const current = periods.data?.at(-1);

  return (
    <Section
      title="Basket plan"
      actions={
        <Button variant="default" disabled={!periods.data} onClick={open}>
          {current ? 'Change plan' : 'Choose a plan'}
        </Button>
      }
    >
      <Loaded query={periods}>
        {(all) =>
          all.length === 0 ? (
            <Text c="dimmed">No plan, so no baskets are generated.</Text>
          ) : (
            all
              .filter((_, index) => (all[index + 1]?.start_date ?? '9999') > today)
              .map(({ plan_name, start_date, end_date }) => (
                <Text key={start_date}>
                  <b>{plan_name}</b> from {format.date(start_date)}
                  {end_date && ` to ${format.date(end_date)}`}
                </Text>
              ))
          )
        }
      </Loaded>
      {isEditing && (
        <MembershipDialog
          title="Basket plan"
          members={[{ id: memberId, membership: current }]}
          onClose={close}
        />
      )}
    </Section>
  );
}
