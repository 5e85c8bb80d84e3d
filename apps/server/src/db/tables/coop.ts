import type { Generated } from 'kysely';

export interface CoopTables {
  settings: {
    id: number;
    name: string;
    time_zone: string;
    currency: string;
    checklist_hidden: Generated<boolean>;
    payment_instructions: Generated<string>;
    coop_details: Generated<string>;
  };
  set_up_link: { secret_hash: string; expires_at: string };
  photo: { id: string; type: string; created_at: string; content: Uint8Array };
  pickup_point: {
    id: string;
    name: string;
    active: Generated<boolean>;
    address: Generated<string>;
    opening_hours: Generated<string>;
    /** JSON. */
    weekdays: Generated<string>;
    lead_days: Generated<number>;
    cutoff_time: Generated<string>;
  };
  closure: {
    id: string;
    from_date: string;
    to_date: string;
    /** Null closes every pickup point. */
    pickup_point_id: string | null;
    reason: Generated<string>;
  };
  recipe: {
    id: string;
    title: string;
    category: string;
    picture: string | null;
    /** JSON. */
    ingredients: string;
    instructions: string;
    servings: number | null;
    minutes: number | null;
    hidden: Generated<boolean>;
  };
}
