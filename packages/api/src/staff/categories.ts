import { category } from '../app/catalog.ts';
import { defineEndpoints } from '../endpoint.ts';
import { name, picture } from '../fields.ts';
import {
  array,
  id,
  integer,
  listOf,
  nothing,
  object,
  optional,
  pageQuery,
  partial,
} from '../schema.ts';

export const staffCategoryEndpoints = defineEndpoints({
  listStaffCategories: {
    method: 'GET',
    path: '/staff/categories',
    access: 'staff',
    summary: 'The categories, in their order',
    query: object(pageQuery),
    answer: listOf(category),
  },
  createCategory: {
    method: 'POST',
    path: '/staff/categories',
    access: 'staff',
    summary: 'Add a category, last unless sort says otherwise',
    body: object({ name, ...partial({ sort: integer(-1_000_000, 1_000_000), picture }) }),
    answer: category,
  },
  updateCategory: {
    method: 'PATCH',
    path: '/staff/categories/:id',
    access: 'staff',
    summary: 'Change a category’s name or picture',
    body: object(partial({ name, picture })),
    answer: category,
  },
  orderCategories: {
    method: 'POST',
    path: '/staff/categories/order',
    access: 'staff',
    summary: 'Put the categories in order',
    body: object({ ids: array(id, (list) => list.max(5000).unique()) }),
    answer: listOf(category),
  },
  removeCategory: {
    method: 'POST',
    path: '/staff/categories/:id/remove',
    access: 'staff',
    summary: 'Remove a category, moving its products to another',
    body: object({ move_to: optional(id) }),
    answer: nothing,
  },
});
