import type { Delivery } from '@food-basket/api/staff';
import { Badge, Text, UnstyledButton } from '@mantine/core';
import { useFormat } from '../../data/coop.tsx';
import { count } from '../../data/words.ts';
import classes from './planner.module.css';
import type { Drafts } from './use-drafts.ts';

interface Props {
  weeks: Map<string, Delivery[]>;
  selected: string;
  drafts: Drafts;
  onSelect: (week: string) => void;
}

function stateOf(deliveries: Delivery[], drafts: Drafts) {
  if (deliveries.some(drafts.isUnsaved)) return { words: 'Unsaved', color: 'tomato' };
  const coming = deliveries.filter((delivery) => !delivery.is_closed_day);
  if (coming.length === 0) return { words: 'Closed', color: 'gray' };
  const open = coming.filter((delivery) => delivery.is_open);
  if (open.length === 0) return { words: 'Past cutoff', color: 'gray' };
  return open.every((delivery) => delivery.lines.length > 0)
    ? { words: 'Planned', color: 'leaf' }
    : { words: 'To plan', color: 'carrot' };
}

export function WeekStrip({ weeks, selected, drafts, onSelect }: Props) {
  const format = useFormat();
  return (
    <nav aria-label="Weeks" className={classes.weeks}>
      {[...weeks].map(([week, deliveries]) => {
        const { words, color } = stateOf(deliveries, drafts);
        const dates = [...new Set(deliveries.map(({ date }) => date))].sort();
        return (
          <UnstyledButton
            key={week}
            className={classes.week}
            aria-current={week === selected}
            onClick={() => onSelect(week)}
          >
            <Text component="span" ff="heading" fw={600} fz="lg">
              {dates.map(format.day).join(', ')}
            </Text>
            <Text component="span" c="dimmed" size="xs" mb={6}>
              {count(
                deliveries.reduce((sum, delivery) => sum + delivery.baskets, 0),
                'basket',
              )}
            </Text>
            <Badge component="span" color={color}>
              {words}
            </Badge>
          </UnstyledButton>
        );
      })}
    </nav>
  );
}
