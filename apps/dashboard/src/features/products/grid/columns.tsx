import type { Category } from '@food-basket/api';
import type { StaffProduct } from '@food-basket/api/staff';
import type { Column } from '../../../ui/table/column.ts';
import { HEADERS, type TextField } from './cell-text.ts';
import { ButtonsCell, EditableCell, NameCell, TickCell } from './cells.tsx';

const editable = (field: TextField | 'category_id', width: number): Column<StaffProduct> => ({
  header: HEADERS[field],
  value: (product) => product[field],
  cell: (product) => <EditableCell product={product} field={field} />,
  width,
});

const tick = (
  field: 'for_baskets' | 'for_trade' | 'active',
  width: number,
): Column<StaffProduct> => ({
  header: HEADERS[field],
  value: (product) => product[field],
  cell: (product) => <TickCell product={product} field={field} />,
  width,
});

export function gridColumns(categories: Category[], archived: boolean): Column<StaffProduct>[] {
  const names = new Map(categories.map(({ id, name }) => [id, name]));
  return [
    {
      header: HEADERS.name,
      value: ({ name }) => name,
      cell: (product) => <NameCell product={product} />,
      minWidth: 190,
    },
    { ...editable('stock', 120), kind: 'number' },
    { ...editable('price_cents', 92), kind: 'money' },
    editable('unit', 104),
    {
      ...editable('category_id', 136),
      value: ({ category_id }) => names.get(category_id) ?? null,
      isDetail: true,
    },
    {
      ...editable('tax_rate', 68),
      kind: 'number',
      value: ({ tax_rate }) => tax_rate / 100,
      isDetail: true,
    },
    ...(archived ? [tick('active', 92)] : [tick('for_baskets', 88), tick('for_trade', 72)]),
    { header: 'More', cell: (product) => <ButtonsCell product={product} />, width: 92 },
  ];
}
