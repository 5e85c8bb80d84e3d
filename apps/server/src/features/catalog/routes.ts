import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { changeStock } from '../stock/change-stock.ts';
import { createCategory, listCategories } from './categories.ts';
import { getProduct, listAllProducts, listProductsOnSale } from './products.ts';
import { createProduct, updateProduct } from './save-product.ts';

export const catalogRoutes = {
  listCategories: async (context) => wholeList(await listCategories(context)),
  listProducts: async (context, { profile }) =>
    wholeList(await listProductsOnSale(context, profile.role)),

  listStaffCategories: async (context) => wholeList(await listCategories(context)),
  createCategory: (context, { body }) => createCategory(context, body),
  listStaffProducts: async (context) => wholeList(await listAllProducts(context)),
  createProduct: (context, { body }) => createProduct(context, body),
  getProduct: (context, { params }) => getProduct(context, params.id),
  updateProduct: (context, { params, body }) => updateProduct(context, params.id, body),

  async changeStock(context, { params, body }) {
    await changeStock(context, await getProduct(context, params.id), body);
    return getProduct(context, params.id);
  },
} satisfies Routes;
