import type { Category, List } from '@food-basket/api';
import type { StaffProduct } from '@food-basket/api/staff';
import { Kbd, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { Carrot, SearchX } from 'lucide-react';
import { useMemo } from 'react';
import type { KeyedMutator } from 'swr';
import { Empty } from '../../../ui/states.tsx';
import { DataTable } from '../../../ui/table/data-table.tsx';
import { importableSheet } from '../../spreadsheets/importable-sheet.ts';
import { useProductFilters } from '../filters.tsx';
import { gridColumns } from './columns.tsx';
import { type Grid, GridContext } from './grid-context.ts';
import { useEdits, withEdits } from './use-edits.ts';

interface Props {
  products: StaffProduct[];
  categories: Category[];
  mutate: KeyedMutator<List<StaffProduct>>;
  open: Grid['open'];
}

const noProducts = (
  <Empty icon={Carrot} title="The stall is empty">
    Add your first product, or import your price list from a spreadsheet.
  </Empty>
);
const noMatches = (
  <Empty icon={SearchX} title="No products match">
    Try other words or another filter.
  </Empty>
);

const hint = (
  <Text size="xs" c="dimmed" mt="xs" px={20} className="no-print">
    Each cell saves as you leave it. Move with the arrow keys and type over a cell. In Stock,{' '}
    <Kbd size="xs">12</Kbd> is a count and <Kbd size="xs">+5</Kbd> a change.{' '}
    <Kbd size="xs">Ctrl Z</Kbd> undoes.
  </Text>
);

export function ProductGrid({ products, categories, mutate, open }: Props) {
  const { unsaved, edit, undo } = useEdits(mutate, categories);
  const { matches, toolbar, archived } = useProductFilters(products, categories);
  const columns = useMemo(() => gridColumns(categories, archived), [categories, archived]);
  const grid = useMemo(() => ({ categories, edit, open }), [categories, edit, open]);
  const rows = useMemo(
    () => matches.map((product) => withEdits(product, unsaved)),
    [matches, unsaved],
  );
  useHotkeys([['mod+z', (event) => isInTable(event) && undo()]]);

  return (
    <GridContext value={grid}>
      <div>
        <DataTable
          toSheet={importableSheet('products')}
          name="Products"
          rows={rows}
          columns={columns}
          rowKey={({ id }) => id}
          toolbar={toolbar}
          empty={products.length ? noMatches : noProducts}
        />
        {hint}
      </div>
    </GridContext>
  );
}

const isInTable = ({ target }: Event) => target instanceof Element && target.closest('td') !== null;
