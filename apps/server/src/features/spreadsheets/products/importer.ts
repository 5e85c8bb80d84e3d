import { name } from '@food-basket/api';
import { productDetails, productFields } from '@food-basket/api/staff';
import type { Allergen } from '@food-basket/rules';
import { tidy } from '../cells/cell.ts';
import { count, percentage, price } from '../cells/numbers.ts';
import { allergens, digits, orNothing, text, vocabulary, yesOrNo } from '../cells/words.ts';
import type { Importer } from '../importer.ts';
import { planProducts } from './plan.ts';
import type { ProductChanges } from './store.ts';

export interface ProductValues {
  name: string;
  category: string;
  unit: string;
  price: number;
  stock: number;
  for_baskets: boolean;
  for_trade: boolean;
  active: boolean;
  stock_seen: number;
  code: string;
  description: string;
  origin: string;
  allergens: Allergen[];
  tax_rate: number;
}

export const productImporter: Importer<ProductValues, ProductChanges> = {
  headers: vocabulary<keyof ProductValues>({
    name: 'product product-name item item-name nombre producto nom produit produkt bezeichnung',
    category: 'product-category categoria categorie kategorie',
    unit: 'units unidad unite einheit',
    price: 'unit-price price-per-unit precio prix preis',
    stock: 'in-stock on-hand existencias bestand',
    for_baskets: 'baskets',
    for_trade: 'trade',
    active: 'on-sale activo actif aktiv',
    stock_seen: 'stock-when-exported',
    code: 'sku product-code item-code codigo artikelnummer',
    description: 'descripcion beschreibung',
    origin: 'origen origine herkunft',
    allergens: 'alergenos allergenes allergene',
    tax_rate: 'tax vat vat-rate iva tva mwst',
  }),
  readers: {
    name: text(name),
    category: orNothing(text(name)),
    unit: orNothing(text(productFields.unit)),
    price,
    stock: count,
    for_baskets: yesOrNo,
    for_trade: yesOrNo,
    active: yesOrNo,
    stock_seen: count,
    code: orNothing(digits(productDetails.code)),
    description: orNothing(text(productDetails.description, tidy)),
    origin: orNothing(text(productDetails.origin)),
    allergens,
    tax_rate: percentage,
  },
  missing(has) {
    if (has('name') || has('code')) return [];
    return has('price') ? ['name'] : ['name', 'price'];
  },
  plan: planProducts,
};
