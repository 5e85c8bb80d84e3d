import type { Plan } from '@food-basket/api/staff';
import { Badge, Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useFormat } from '../../data/coop.tsx';
import { WEEKDAYS } from '../../data/words.ts';
import { Figure } from '../../ui/figure.tsx';
import { Section } from '../../ui/section.tsx';
import { leadWords, timeWords } from '../pickup-points/schedule-words.ts';
import { PlanDialog } from './plan-dialog.tsx';

export function PlanCard({ plan }: { plan: Plan }) {
  const format = useFormat();
  const [isEditing, { open, close }] = useDisclosure();
  const rhythm = `Every ${plan.every_weeks === 2 ? 'other ' : ''}${WEEKDAYS[plan.weekday - 1]}`;
  const cutoff = `${timeWords(plan.cutoff_time).toLowerCase()} ${leadWords(plan.lead_days)}`;
  return (
    <Section
      title={plan.name}
      about={`${rhythm}, closing at ${cutoff}`}
      actions={
        <>
          {!plan.active && <Badge color="gray">Archived</Badge>}
          <Button variant="default" aria-label={`Edit ${plan.name}`} onClick={open}>
            Edit
          </Button>
        </>
      }
    >
      <Group gap={40} align="flex-start">
        <Figure
          label="Price"
          value={format.money(plan.price_cents)}
          note={plan.tax_rate > 0 && `With ${plan.tax_rate / 100}% tax`}
        />
        <Figure label="Members" value={format.number(plan.members)} />
      </Group>
      {isEditing && <PlanDialog plan={plan} onClose={close} />}
    </Section>
  );
}
