import type { Category } from '@food-basket/api';
import type { StaffProduct } from '@food-basket/api/staff';
import { createContext } from 'react';
import type { Edit } from './use-edits.ts';

export interface Grid {
  categories: Category[];
  edit: (edit: Edit) => void;
  open: (dialog: 'details' | 'stock', product: StaffProduct) => void;
}

export const GridContext = createContext(null as unknown as Grid);
