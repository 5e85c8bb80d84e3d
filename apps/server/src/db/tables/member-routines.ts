import type { Language } from '@food-basket/rules';

export interface MemberRoutineTables {
  repeat_extra: {
    member_id: string;
    product_id: string;
    qty: number;
    /** The price that the member last saw or was told of. */
    known_price_cents: number;
  };
  away_period: { id: string; member_id: string; from_date: string; to_date: string };
  calendar_feed: {
    member_id: string;
    secret_hash: string;
    /** The device's, for a member who has chosen none: a calendar app sends no language. */
    language: Language;
    created_at: string;
  };
}
