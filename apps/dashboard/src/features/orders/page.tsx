import { ORDER_PROGRESS } from '@food-basket/api';
import type { PlacedOrder } from '@food-basket/api/staff';
import { searchKey } from '@food-basket/rules';
import { NativeSelect, SegmentedControl } from '@mantine/core';
import { ChefHat } from 'lucide-react';
import { useMemo, useState } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { usePagedList } from '../../data/use-paged-list.ts';
import { LIVE, useList } from '../../data/use-read.ts';
import { Page } from '../../ui/page.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';
import { ORDER_COLUMNS } from './columns.tsx';
import { MarkAllButton, NextStepButton } from './marking.tsx';
import { useOrderDrawer } from './order-drawer.tsx';
import { STATUSES, statusOf } from './status.tsx';

const COLUMNS: Column<PlacedOrder>[] = [
  { header: 'Client', value: (order) => order.client_name },
  ...ORDER_COLUMNS.map((column) => ({ ...column, isDetail: column.kind === 'money' })),
  { header: 'Actions', cell: (order) => <NextStepButton order={order} />, width: 180 },
];

const TABLE = { name: 'Orders', columns: COLUMNS, rowKey: ({ id }: PlacedOrder) => id };

interface ListProps {
  onOpen: (order: PlacedOrder) => void;
}

export default function OrdersPage() {
  const [when, setWhen] = useState('Coming');
  const { open, drawer } = useOrderDrawer();
  return (
    <Page
      title="Orders"
      about="What the chefs have ordered. New orders appear by themselves."
      help="orders"
      actions={
        <SegmentedControl
          aria-label="When"
          size="md"
          data={['Coming', 'Past']}
          value={when}
          onChange={setWhen}
        />
      }
    >
      {when === 'Past' ? <PastOrders onOpen={open} /> : <ComingOrders onOpen={open} />}
      {drawer}
    </Page>
  );
}

function ComingOrders({ onOpen }: ListProps) {
  const format = useFormat();
  const orders = useList('listPlacedOrders', {}, LIVE);
  const [search, setSearch] = useState('');
  const [date, setDate] = useState('');
  const [status, setStatus] = useState('');
  const dates = new Set([date, ...(orders.data ?? []).map((order) => order.pickup_date)]);
  const matches = useMemo(
    () =>
      (orders.data ?? []).filter(
        (order) =>
          ['', order.pickup_date].includes(date) &&
          ['', statusOf(order)].includes(status) &&
          searchKey(`${order.client_name} ${order.pickup_point_name}`).includes(searchKey(search)),
      ),
    [orders.data, search, date, status],
  );

  const toolbar = (
    <>
      <SearchInput label="Search orders" onSearch={setSearch} />
      <NativeSelect
        aria-label="Pickup day"
        radius="xl"
        data={[...dates.add('')]
          .sort()
          .map((value) => ({ value, label: value ? format.day(value) : 'Every day' }))}
        value={date}
        onChange={(event) => setDate(event.currentTarget.value)}
      />
      <NativeSelect
        aria-label="Status"
        radius="xl"
        data={[
          { value: '', label: 'Any status' },
          ...ORDER_PROGRESS.map((value) => ({ value, label: STATUSES[value].words })),
        ]}
        value={status}
        onChange={(event) => setStatus(event.currentTarget.value)}
      />
      <MarkAllButton orders={matches} />
    </>
  );
  return (
    <Loaded query={orders}>
      {(all) => (
        <DataTable
          {...TABLE}
          rows={matches}
          onOpen={onOpen}
          toolbar={toolbar}
          empty={
            all.length > 0 ? (
              <Empty icon={ChefHat} title="No order matches" />
            ) : (
              <Empty icon={ChefHat} title="No orders to come">
                When a chef phones, place the order from their page under People.
              </Empty>
            )
          }
        />
      )}
    </Loaded>
  );
}

function PastOrders({ onOpen }: ListProps) {
  const orders = usePagedList('listPlacedOrders', { query: { past: true } });
  return (
    <Loaded query={orders}>
      {(rows) => (
        <DataTable
          {...TABLE}
          rows={rows}
          onOpen={onOpen}
          paging={orders.paging}
          empty={<Empty icon={ChefHat} title="No past orders" />}
        />
      )}
    </Loaded>
  );
}
