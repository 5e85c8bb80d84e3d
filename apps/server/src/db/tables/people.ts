import type { Role } from '@food-basket/api';
import type { Language } from '@food-basket/rules';
import type { Generated } from 'kysely';

export interface PeopleTables {
  account: {
    id: string;
    email: string;
    /** Null until an invited person sets one. */
    password_hash: string | null;
    is_staff: boolean;
    /** Staff have no profile to hold their name. */
    staff_name: string | null;
    active: Generated<boolean>;
    created_at: string;
  };
  profile: {
    id: string;
    role: Role;
    display_name: string;
    pickup_point_id: string | null;
    push_token: string | null;
    language: Language | null;
    phone: Generated<string>;
  };
  session: { token_hash: string; account_id: string; created_at: string; expires_at: string };
  sign_in_failure: { id: string; email_hash: string; address: string; created_at: string };
  stored_write: {
    account_id: string;
    key: string;
    request_hash: string;
    answer: string;
    created_at: string;
  };
  notice: {
    id: string;
    audience: Role;
    recipient_id: string | null;
    pickup_point_id: string | null;
    /** Staff write a title and a body. A generated notice has a kind and JSON parameters instead. */
    title: string | null;
    body: string | null;
    kind: string | null;
    params: string | null;
    created_at: string;
  };
  notice_read: { notice_id: string; profile_id: string; read_at: string };
}
