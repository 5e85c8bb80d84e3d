import type { Role } from '@food-basket/api';
import type { MailKind } from '@food-basket/api/staff';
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
    /** A deleted account keeps its row, emptied, for its baskets, orders and statements. */
    deleted_at: string | null;
    /** What their device last asked for. E-mail uses it unless the profile names a language. */
    last_language: Language | null;
    mail_notices: Generated<boolean>;
    created_at: string;
  };
  password_link: {
    account_id: string;
    /** Each has one link at a time, so asking for an e-mail spoils no link that staff handed out. */
    channel: 'staff' | 'mail';
    secret_hash: string;
    expires_at: string;
  };
  reset_request: { id: string; email_hash: string; address: string; created_at: string };
  /** It is worded and addressed when it leaves, so it holds no text, address or link. */
  mail: {
    id: string;
    account_id: string;
    kind: MailKind;
    /** The order, the notice or the statement that it is about. */
    subject_id: string | null;
    status: Generated<'waiting' | 'sent' | 'failed'>;
    attempts: Generated<number>;
    error: string | null;
    next_attempt_at: string;
    created_at: string;
  };
  audit_entry: {
    id: string;
    actor_id: string;
    action: string;
    subject_id: string | null;
    /** The person whom it concerns. */
    person_id: string | null;
    /** JSON: what was sent, and what those fields held before. */
    details: string;
    earlier: string;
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
  /** `last_step` is the 30-second period of the last code that was used. */
  two_step: { account_id: string; key: string; confirmed: boolean; last_step: number };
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
    /** How many people it was addressed to when it was sent. */
    reach: Generated<number>;
    created_at: string;
  };
  notice_read: { notice_id: string; profile_id: string; read_at: string };
}
