import type { Generated } from 'kysely';

export type MovementKind =
  'opening' | 'adjustment' | 'count' | 'order' | 'void' | 'extras' | 'return' | 'substitute';

export interface CatalogTables {
  category: { id: string; name: string; sort: number; picture: string | null };
  product: {
    id: string;
    code: string | null;
    name: string;
    unit: string;
    price_cents: number;
    tax_rate: Generated<number>;
    category_id: string;
    /** Only the ledger changes it. */
    stock: Generated<number>;
    for_baskets: boolean;
    for_trade: boolean;
    active: Generated<boolean>;
    picture: string | null;
    description: Generated<string>;
    origin: Generated<string>;
    /** JSON. */
    allergens: Generated<string>;
  };
  stock_movement: {
    id: string;
    product_id: string;
    delta: number;
    kind: MovementKind;
    /** The order or the basket that moved it. */
    subject_id: string | null;
    actor_id: string | null;
    reason: string | null;
    created_at: string;
  };
}
