import type { StaffProduct, StockMovement } from '@food-basket/api/staff';
import { usePagedList } from '../../data/use-paged-list.ts';
import { Empty, Loaded } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';

const KINDS: Record<string, string> = {
  opening: 'Opening stock',
  adjustment: 'Adjusted',
  count: 'Counted',
  order: 'Trade order',
  void: 'Order voided',
  extras: 'Basket extras',
  return: 'Extras returned',
  substitute: 'Given as a substitute',
};

const columns: Column<StockMovement>[] = [
  { header: 'When', kind: 'instant', value: (movement) => movement.created_at, width: 186 },
  { header: 'Why', value: ({ kind, reason }) => reason ?? KINDS[kind] ?? kind },
  { header: 'Who', value: ({ actor_name }) => actor_name ?? 'The system' },
  {
    header: 'Change',
    kind: 'number',
    value: ({ delta }) => delta,
    cell: ({ delta }) => (delta > 0 ? `+${delta}` : `−${-delta}`),
    width: 90,
  },
  { header: 'Left', kind: 'number', value: (movement) => movement.stock_after, width: 84 },
];

export function StockHistory({ product }: { product: StaffProduct }) {
  const movements = usePagedList('listStockMovements', { params: { id: product.id } });
  return (
    <Loaded query={movements}>
      {(rows) => (
        <DataTable
          name={`Stock history of ${product.name}`}
          rows={rows}
          columns={columns}
          rowKey={({ id }) => id}
          paging={movements.paging}
          maxHeight="40dvh"
          empty={<Empty title="Stock has not moved yet" />}
        />
      )}
    </Loaded>
  );
}
