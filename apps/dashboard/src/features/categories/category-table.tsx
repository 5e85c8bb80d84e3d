import type { Category } from '@food-basket/api';
import type { StaffProduct } from '@food-basket/api/staff';
import { Anchor, Group } from '@mantine/core';
import { ArrowDown, ArrowUp, Tags, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { useWrite } from '../../data/use-write.ts';
import { count } from '../../data/words.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Pictured } from '../../ui/pictured.tsx';
import { Empty } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';
import { CategoryDialog } from './category-dialog.tsx';
import { RemoveCategoryDialog } from './remove-category-dialog.tsx';

type Row = Category & { place: number; products: number };

export function CategoryTable({
  categories,
  products,
}: {
  categories: Category[];
  products: StaffProduct[];
}) {
  const order = useWrite('orderCategories');
  const [editing, setEditing] = useState<Row | null>(null);
  const [removing, setRemoving] = useState<Row | null>(null);
  const byCategory = Map.groupBy(products, (product) => product.category_id);
  const rows = categories.map((category, index) => ({
    ...category,
    place: index + 1,
    products: byCategory.get(category.id)?.length ?? 0,
  }));

  function move({ id, place }: Row, step: number) {
    const others = categories.map((category) => category.id).filter((other) => other !== id);
    void order.run({ body: { ids: others.toSpliced(place - 1 + step, 0, id) } });
  }

  const columns: Column<Row>[] = [
    {
      header: 'Category',
      value: (row) => row.name,
      cell: (row) => <Pictured picture={row.picture}>{row.name}</Pictured>,
    },
    {
      header: 'Products',
      value: (row) => row.products,
      cell: (row) => (
        <Anchor component={Link} to={`/products?category=${row.id}`}>
          {count(row.products, 'product')}
        </Anchor>
      ),
    },
    { header: 'Place', kind: 'number', value: (row) => row.place, width: 84 },
    {
      header: 'Actions',
      width: 184,
      cell: (row) => (
        <Group gap={0} justify="flex-end" wrap="nowrap">
          <IconButton
            icon={ArrowUp}
            label={`Move ${row.name} up`}
            disabled={row.place === 1}
            onClick={() => move(row, -1)}
          />
          <IconButton
            icon={ArrowDown}
            label={`Move ${row.name} down`}
            disabled={row.place === rows.length}
            onClick={() => move(row, 1)}
          />
          <IconButton icon={Trash2} label={`Remove ${row.name}`} onClick={() => setRemoving(row)} />
        </Group>
      ),
    },
  ];

  return (
    <>
      <DataTable
        name="Categories"
        rows={rows}
        columns={columns}
        rowKey={({ id }) => id}
        onOpen={setEditing}
        empty={
          <Empty icon={Tags} title="No categories yet">
            Add one for each shelf of the stall, such as Vegetables or Dairy.
          </Empty>
        }
      />
      {editing && <CategoryDialog category={editing} onClose={() => setEditing(null)} />}
      {removing && (
        <RemoveCategoryDialog
          category={removing}
          categories={categories}
          onClose={() => setRemoving(null)}
        />
      )}
    </>
  );
}
