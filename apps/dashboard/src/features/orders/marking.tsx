import { ORDER_PROGRESS, type OrderProgress } from '@food-basket/api';
import type { PlacedOrder } from '@food-basket/api/staff';
import { Button } from '@mantine/core';
import { useWrite } from '../../data/use-write.ts';
import { count } from '../../data/words.ts';
import { confirm } from '../../ui/confirm.tsx';
import { showDone } from '../../ui/toast.ts';

const stepAfter = ({ progress, voided_at }: PlacedOrder) =>
  voided_at ? undefined : ORDER_PROGRESS[ORDER_PROGRESS.indexOf(progress) + 1];

export function useMarking() {
  const write = useWrite('setOrderProgress');
  async function mark(orders: readonly PlacedOrder[], progress: OrderProgress) {
    const done = await write.run({ body: { order_ids: orders.map(({ id }) => id), progress } });
    if (done?.clients_told) showDone(`Notice sent to ${count(done.clients_told, 'client')}`);
  }
  return { mark, pending: write.pending };
}

/** Takes one order a step further. */
export function NextStepButton({ order }: { order: PlacedOrder }) {
  const { mark, pending } = useMarking();
  const next = stepAfter(order);
  if (!next) return null;
  return (
    <Button
      variant="light"
      px="xs"
      fullWidth
      loading={pending}
      aria-label={`Mark ${next}: ${order.client_name}`}
      onClick={() => mark([order], next)}
    >
      Mark {next}
    </Button>
  );
}

/** Takes all the orders that are listed a step further, once they are at the same step. */
export function MarkAllButton({ orders }: { orders: readonly PlacedOrder[] }) {
  const { mark, pending } = useMarking();
  const [next, ...others] = new Set(orders.map(stepAfter));
  if (!next || others.length > 0 || orders.length < 2) return null;

  async function markAll(progress: OrderProgress) {
    const question = {
      title: `Mark ${count(orders.length, 'order')} ready?`,
      body: 'Each client gets a notice that the order can be collected.',
      people: new Set(orders.map((order) => order.client_id)).size,
      action: 'Mark ready',
    };
    if (progress !== 'ready' || (await confirm(question))) await mark(orders, progress);
  }

  return (
    <Button loading={pending} onClick={() => markAll(next)}>
      Mark these {orders.length} {next}
    </Button>
  );
}
