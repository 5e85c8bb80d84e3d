import { useList } from '../../data/use-read.ts';
import { AddButton } from '../../ui/add-button.tsx';
import { Page } from '../../ui/page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { CategoryDialog } from './category-dialog.tsx';
import { CategoryTable } from './category-table.tsx';

export default function CategoriesPage() {
  const categories = useList('listStaffCategories', {});
  const products = useList('listStaffProducts', {});
  return (
    <Page
      title="Categories"
      about="The app shows them in this order. A product with no picture takes its category's."
      help="products"
      actions={
        <AddButton label="Add category" dialog={(close) => <CategoryDialog onClose={close} />} />
      }
    >
      <Loaded query={categories}>
        {(categories) => (
          <Loaded query={products}>
            {(products) => <CategoryTable categories={categories} products={products} />}
          </Loaded>
        )}
      </Loaded>
    </Page>
  );
}
