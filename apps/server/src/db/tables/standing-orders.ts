import type { Generated } from 'kysely';

export interface StandingOrderTables {
  standing_order: {
    id: string;
    client_id: string;
    /** JSON. */
    weekdays: string;
    paused: Generated<boolean>;
    /** Every pickup date up to this one has had its one turn. It never moves back. */
    handled_through: string;
    created_at: string;
  };
  standing_line: {
    standing_order_id: string;
    product_id: string;
    position: number;
    qty: number;
    note: string | null;
    /** The price that the client last saw or was told of. */
    known_price_cents: number;
  };
}
