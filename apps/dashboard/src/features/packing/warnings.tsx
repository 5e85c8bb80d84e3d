import type { HarvestLine, PackingList } from '@food-basket/api/staff';
import { Alert, Anchor, Spoiler } from '@mantine/core';
import { Clock, Repeat, TriangleAlert } from 'lucide-react';
import { useFormat } from '../../data/coop.tsx';
import { count, unitsInWords, withUnit } from '../../data/words.ts';

interface Props {
  list: PackingList;
  onShortage: (product: HarvestLine) => void;
}

/** Why the lists may not be final. */
export function Warnings({ list, onShortage }: Props) {
  const { wallTime, number } = useFormat();
  const { open_until_local, standing_to_come: standing } = list;
  return (
    <>
      {open_until_local && (
        <Alert color="carrot" icon={<Clock />} role="status" className="no-print">
          Members can still change these baskets until {wallTime(open_until_local)}.
        </Alert>
      )}
      {standing && (
        <Alert color="carrot" icon={<Repeat />} role="status" className="no-print">
          <Spoiler maxHeight={50} showLabel="Show all" hideLabel="Show less">
            Not counted until {wallTime(standing.placed_at_local)}:{' '}
            {count(standing.orders, 'standing order')} for {unitsInWords(standing.lines)}.
          </Spoiler>
        </Alert>
      )}
      {list.harvest
        .filter((product) => product.overdrawn_qty > 0)
        .map((product) => (
          <Alert key={product.id} color="tomato" icon={<TriangleAlert />} className="no-print">
            {withUnit(product)}: {number(product.overdrawn_qty)} more to pack than you had when it
            fell short.{' '}
            <Anchor component="button" fw={600} onClick={() => onShortage(product)}>
              Share it out again
            </Anchor>
          </Alert>
        ))}
    </>
  );
}
