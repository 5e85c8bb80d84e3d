import type { CancelCause, OrderProgress } from '@food-basket/api';
import type { BasketStatus } from '@food-basket/rules';
import type { Generated } from 'kysely';

/** One unit of it stands in for each of the line's missing units. */
interface Substitute {
  substitute_id: string | null;
  substitute_price_cents: number | null;
  substitute_tax_rate: number | null;
}

export interface SalesTables {
  basket: {
    id: string;
    member_id: string;
    /** Null for a one-off basket. */
    plan_id: string | null;
    delivery_date: string;
    status: BasketStatus;
    cancel_cause: CancelCause | null;
    is_free: Generated<boolean>;
    pickup_point_id: string | null;
    edit_cutoff: string;
    /** What it costs when it is not free. */
    price_cents: number;
    tax_rate: Generated<number>;
    extras_cents: Generated<number>;
    /** What its missing default units are worth, before the credit is capped. */
    missing_cents: Generated<number>;
    /** Whatever changes its cost clears this, so that billing looks at it again. */
    is_charged: Generated<boolean>;
    /** Its member's repeating extras have had their one turn. */
    repeats_added: Generated<boolean>;
  };
  basket_line: Substitute & {
    basket_id: string;
    product_id: string;
    default_qty: number;
    added_qty: Generated<number>;
    /** These two are set while the line has extras. */
    unit_price_cents: number | null;
    tax_rate: number | null;
    missing_default_qty: Generated<number>;
    missing_added_qty: Generated<number>;
    /** Credited for each missing default unit. */
    unit_credit_cents: Generated<number>;
  };
  /** What there was of a product that fell short. Who goes without is on their lines. */
  shortage: { date: string; product_id: string; available_qty: number };
  trade_order: {
    id: string;
    client_id: string;
    status: 'saved' | 'placed';
    progress: Generated<OrderProgress>;
    voided_at: string | null;
    pickup_point_id: string | null;
    pickup_date: string | null;
    total_cents: number;
    line_count: number;
    created_at: string;
    placed_at: string | null;
    /** What orders sort by: `placed_at`, or `created_at` while saved. */
    dated_at: string;
    duplicated_from: string | null;
    /** Whatever changes its cost clears this, so that billing looks at it again. */
    is_charged: Generated<boolean>;
  };
  order_line: Substitute & {
    order_id: string;
    product_id: string;
    position: number;
    name: string;
    unit: string;
    qty: number;
    supplied_qty: number;
    unit_price_cents: number;
    tax_rate: number;
    note: string | null;
  };
}
