import type { Delivery } from '@food-basket/api/staff';
import { Badge } from '@mantine/core';
import { useFormat } from '../../data/coop.tsx';
import { count } from '../../data/words.ts';
import { DayTile, DayTiles } from '../../ui/day-tiles.tsx';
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
  if (open.length === 0) return { words: 'Delivered', color: 'gray' };
  return open.every((delivery) => delivery.lines.length > 0)
    ? { words: 'Planned', color: 'leaf' }
    : { words: 'To plan', color: 'carrot' };
}

export function WeekStrip({ weeks, selected, drafts, onSelect }: Props) {
  const format = useFormat();
  return (
    <DayTiles label="Weeks">
      {[...weeks].map(([week, deliveries]) => {
        const { words, color } = stateOf(deliveries, drafts);
        const dates = [...new Set(deliveries.map(({ date }) => date))].sort();
        const baskets = deliveries.reduce((sum, delivery) => sum + delivery.baskets, 0);
        return (
          <DayTile
            key={week}
            title={dates.map(format.day).join(', ')}
            detail={count(baskets, 'basket')}
            isCurrent={week === selected}
            onClick={() => onSelect(week)}
          >
            <Badge component="span" color={color} mt={6}>
              {words}
            </Badge>
          </DayTile>
        );
      })}
    </DayTiles>
  );
}
