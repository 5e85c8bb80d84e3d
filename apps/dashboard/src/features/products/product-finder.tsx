import type { StaffProduct } from '@food-basket/api/staff';
import { Plus } from 'lucide-react';
import { useList } from '../../data/use-read.ts';
import { withUnit } from '../../data/words.ts';
import { Finder } from '../../ui/finder.tsx';

interface Props {
  /** The lines that are there already. */
  taken: readonly { product_id: string }[];
  soldTo?: 'for_baskets' | 'for_trade';
  onAdd: (product: StaffProduct) => void;
}

export function ProductFinder({ taken, soldTo, onAdd }: Props) {
  const products = useList('listStaffProducts', {}).data ?? [];
  const takenIds = new Set(taken.map((line) => line.product_id));
  return (
    <Finder
      aria-label="Add a product"
      placeholder="Add a product"
      leftSection={<Plus />}
      w={220}
      nothingFoundMessage="No such product"
      items={products.filter(
        (product) => product.active && !takenIds.has(product.id) && (!soldTo || product[soldTo]),
      )}
      nameOf={withUnit}
      onPick={onAdd}
    />
  );
}
