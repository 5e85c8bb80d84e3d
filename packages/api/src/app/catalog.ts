import { defineEndpoints } from '../endpoint.ts';
import { allergens, picture } from '../fields.ts';
import { anyInteger, anyText, flag, type Infer, id, listOf, object, pageQuery } from '../schema.ts';

export const category = object({ id, name: anyText, sort: anyInteger, picture });
export type Category = Infer<typeof category>;

export const productShape = {
  id,
  name: anyText,
  unit: anyText,
  price_cents: anyInteger,
  category_id: id,
  stock: anyInteger,
  for_baskets: flag,
  for_trade: flag,
  active: flag,
  /** Null shows the category's. */
  picture,
  description: anyText,
  origin: anyText,
  allergens,
};
const product = object(productShape);
export type Product = Infer<typeof product>;

export const catalogEndpoints = defineEndpoints({
  listCategories: {
    method: 'GET',
    path: '/categories',
    access: 'profile',
    summary: 'The categories, in their order',
    query: object(pageQuery),
    answer: listOf(category),
  },
  listProducts: {
    method: 'GET',
    path: '/products',
    access: 'profile',
    summary: 'What is on sale to the caller’s role, by name, with its stock',
    query: object(pageQuery),
    answer: listOf(product),
  },
});
