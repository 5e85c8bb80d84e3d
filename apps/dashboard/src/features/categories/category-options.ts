import type { Category } from '@food-basket/api';

export const categoryOptions = (categories: Category[]) =>
  categories.map(({ id, name }) => ({ value: id, label: name }));
