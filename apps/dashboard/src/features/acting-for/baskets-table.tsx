import type { Basket, BasketDetail } from '@food-basket/api';
import type { Person } from '@food-basket/api/staff';
import { freeBasketsLost } from '@food-basket/rules';
import { Badge, Button, Group, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus, ShoppingBasket } from 'lucide-react';
import { useState } from 'react';
import { call } from '../../data/client.ts';
import { useFormat } from '../../data/coop.tsx';
import { useList } from '../../data/use-read.ts';
import { useWrite } from '../../data/use-write.ts';
import { confirm } from '../../ui/confirm.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';
import { showFailure } from '../../ui/toast.ts';
import { hasLeft } from '../people/words.tsx';
import { ExtrasDialog } from './extras-dialog.tsx';
import { OneOffDialog } from './one-off-dialog.tsx';

const STATUS_WORDS = {
  editable: 'Open for extras',
  cancellable: 'Coming',
  delivered: 'Being prepared',
  cancelled: 'Cancelled',
};
const CAUSE_WORDS = {
  member: 'by the member',
  staff: 'by staff',
  closure: 'by a closure',
  away: 'away',
};

export function BasketsTable({ member }: { member: Person }) {
  const format = useFormat();
  const baskets = useList('listBasketsFor', { params: { id: member.id } });
  const cancel = useWrite('cancelBasketFor', { done: 'Basket cancelled' });
  const reinstate = useWrite('reinstateBasket', { done: 'Basket reinstated' });
  const [open, setOpen] = useState<BasketDetail>();
  const [isAdding, adding] = useDisclosure();

  async function askAndCancel({ id, delivery_date, status, extras_cents }: Basket) {
    const [lost] = freeBasketsLost(baskets.data ?? [], [delivery_date]);
    const body = [
      `${member.display_name} gets a notice.`,
      status === 'delivered' && 'Its cutoff has passed, so it may be packed already.',
      extras_cents > 0 && 'Its extras go back on sale.',
      lost && `The basket of ${format.day(lost.delivery_date)} will no longer be free.`,
    ]
      .filter(Boolean)
      .join(' ');
    if (
      await confirm({
        title: `Cancel the basket of ${format.day(delivery_date)}?`,
        body,
        people: 1,
        action: 'Cancel basket',
        danger: true,
      })
    ) {
      await cancel.run({ params: { id } });
    }
  }

  function buttons(basket: Basket) {
    const params = { id: basket.id };
    const button = (deed: string, color: string, onClick: () => unknown) => (
      <Button
        variant="subtle"
        color={color}
        px="xs"
        aria-label={`${deed} ${format.day(basket.delivery_date)}`}
        onClick={onClick}
      >
        {deed}
      </Button>
    );
    return (
      <Group gap={0} justify="flex-end" wrap="nowrap">
        {basket.status === 'editable' &&
          button('Extras', 'leaf', () =>
            call('getBasketFor', { params }).then(setOpen, showFailure),
          )}
        {basket.status !== 'cancelled' && button('Cancel', 'gray', () => askAndCancel(basket))}
        {basket.status === 'cancelled' &&
          !hasLeft(member) &&
          button('Reinstate', 'leaf', () => reinstate.run({ params }))}
      </Group>
    );
  }

  const columns: Column<Basket>[] = [
    {
      header: 'Delivery',
      kind: 'date',
      value: (basket) => basket.delivery_date,
      cell: (basket) => (
        <>
          <Text fw={600}>{format.day(basket.delivery_date)}</Text>
          <Text size="xs" c="dimmed">
            {basket.pickup_point_name}
          </Text>
        </>
      ),
    },
    {
      header: 'Status',
      value: ({ status }) => STATUS_WORDS[status],
      cell: ({ status, cancel_cause, is_free, edit_cutoff_local }) => (
        <>
          {STATUS_WORDS[status]}{' '}
          {is_free && (
            <Badge component="span" color="carrot">
              Free
            </Badge>
          )}
          <Text size="xs" c="dimmed">
            {cancel_cause
              ? CAUSE_WORDS[cancel_cause]
              : status === 'editable' && `until ${format.wallTime(edit_cutoff_local)}`}
          </Text>
        </>
      ),
    },
    {
      header: 'Total',
      kind: 'money',
      value: ({ status, total_cents }) => (status === 'cancelled' ? null : total_cents),
      width: 96,
    },
    { header: 'Actions', cell: buttons, width: 184 },
  ];

  return (
    <Loaded query={baskets}>
      {(rows) => (
        <>
          <DataTable
            name="Coming baskets"
            rows={rows}
            columns={columns}
            rowKey={({ id }) => id}
            maxHeight="27rem"
            toolbar={
              <>
                <Title order={2} mr="xs">
                  Coming baskets
                </Title>
                {!hasLeft(member) && (
                  <Button variant="default" leftSection={<Plus />} onClick={adding.open}>
                    One-off basket
                  </Button>
                )}
              </>
            }
            empty={
              <Empty icon={ShoppingBasket} title="No baskets are coming">
                {!hasLeft(member) && 'Choose a plan, or add a one-off basket.'}
              </Empty>
            }
          />
          {open && <ExtrasDialog basket={open} onClose={() => setOpen(undefined)} />}
          {isAdding && <OneOffDialog memberId={member.id} onClose={adding.close} />}
        </>
      )}
    </Loaded>
  );
}
