import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { changeStock } from '../stock/change-stock.ts';
import { listMovements } from '../stock/history.ts';
import {
  createCategory,
  listCategories,
  orderCategories,
  removeCategory,
  updateCategory,
} from './categories.ts';
import { getProduct, listAllProducts, listProductsOnSale } from './products.ts';
import { createProduct, updateProduct } from './save-product.ts';

export const catalogRoutes = {
  listCategories: async (context) => wholeList(await listCategories(context)),
  listProducts: {
    direct: ({ profile: { role }, cached, read }) =>
      cached({ key: role, shared: true }, async () =>
        wholeList(await read((context) => listProductsOnSale(context, role))),
      ),
  },

  listStaffCategories: async (context) => wholeList(await listCategories(context)),
  createCategory: (context, { body }) => createCategory(context, body),
  updateCategory: (context, { params, body }) => updateCategory(context, params.id, body),
  orderCategories: async (context, { body }) => wholeList(await orderCategories(context, body.ids)),
  async removeCategory(context, { params, body }) {
    await removeCategory(context, params.id, body.move_to);
    return {};
  },

  listStaffProducts: async (context) => wholeList(await listAllProducts(context)),
  createProduct: (context, { body }) => createProduct(context, body),
  getProduct: (context, { params }) => getProduct(context, params.id),
  updateProduct: (context, { params, body: { seen, ...changes } }) =>
    updateProduct(context, params.id, changes, seen),

  async listStockMovements(context, { params, query }) {
    await getProduct(context, params.id);
    return listMovements(context, params.id, query.cursor);
  },

  async changeStock(context, { params, body }) {
    await changeStock(context, await getProduct(context, params.id), body);
    return getProduct(context, params.id);
  },
} satisfies Routes;
