import type { StaffProduct } from '@food-basket/api/staff';
import { Button } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useCallback, useState } from 'react';
import { useList, useRead } from '../../data/use-read.ts';
import { Page } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { ImportButton } from '../spreadsheets/import-button.tsx';
import { AddProductDialog } from './add-product-dialog.tsx';
import { EditProductDialog } from './edit-product-dialog.tsx';
import type { Grid } from './grid/grid-context.ts';
import { ProductGrid } from './grid/product-grid.tsx';
import { StockDialog } from './stock-dialog.tsx';

type Dialog = { name: 'add' } | { name: 'details' | 'stock'; product: StaffProduct };

export default function ProductsPage() {
  const products = useRead('listStaffProducts', {}, { refreshInterval: 20_000 });
  const categories = useList('listStaffCategories', {});
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const open: Grid['open'] = useCallback((name, product) => setDialog({ name, product }), []);
  const close = () => setDialog(null);

  return (
    <Page
      title="Products"
      about="Stock is what is for sale beyond the baskets' default contents."
      help="products"
      actions={
        <>
          <ImportButton kind="products" />
          <Button leftSection={<Plus />} onClick={() => setDialog({ name: 'add' })}>
            Add product
          </Button>
        </>
      }
    >
      <Loaded query={categories}>
        {(categories) => (
          <>
            <Loaded query={products}>
              {({ items }) => (
                <ProductGrid
                  products={items}
                  categories={categories}
                  mutate={products.mutate}
                  open={open}
                />
              )}
            </Loaded>
            {dialog?.name === 'add' && <AddProductDialog categories={categories} onClose={close} />}
            {dialog?.name === 'details' && (
              <EditProductDialog product={dialog.product} categories={categories} onClose={close} />
            )}
            {dialog?.name === 'stock' && <StockDialog product={dialog.product} onClose={close} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
