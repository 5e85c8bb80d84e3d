import type { Order } from '@food-basket/api';
import { Badge } from '@mantine/core';

export const STATUSES = {
  saved: { words: 'Not placed', color: 'gray' },
  new: { words: 'New', color: 'carrot' },
  packed: { words: 'Packed', color: 'leaf' },
  ready: { words: 'Ready', color: 'leaf' },
  collected: { words: 'Collected', color: 'gray' },
  voided: { words: 'Voided', color: 'tomato' },
};

export function statusOf({ status, voided_at, progress }: Order): keyof typeof STATUSES {
  if (status === 'saved') return 'saved';
  return voided_at ? 'voided' : progress;
}

export function StatusBadge({ order }: { order: Order }) {
  const status = statusOf(order);
  return (
    <Badge color={STATUSES[status].color} variant={status === 'ready' ? 'filled' : 'light'}>
      {STATUSES[status].words}
    </Badge>
  );
}
