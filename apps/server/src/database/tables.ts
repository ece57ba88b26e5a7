import type { PurchaseKind } from '@lts/protocol';
import type { Generated, Kysely } from 'kysely';

/** A connection or a transaction. */
export type Database = Kysely<Tables>;

/** SQLite has no booleans. */
type Flag = 0 | 1;

export type Bucket = 'free' | 'member' | 'pack';
export type LedgerReason = 'welcome' | 'stream' | 'purchase' | 'expiry' | 'refund';

export interface Tables {
  devices: {
    /** The fingerprint of the id that the device sent. */
    id: string;
    free_seconds: Generated<number>;
    /** The fraction of a second that its streams have used and not yet paid for. */
    carried_ms: Generated<number>;
    trial_used: Generated<Flag>;
    explanations_used: Generated<number>;
    explanations_reset_at_ms: number | null;
    /** The local date of the latest allowance, as yyyy-MM-dd. */
    explanations_date: string | null;
  };
  explanation_requests: {
    /** The fingerprint of the device and its request id. */
    id: string;
    /** Salted with the request id, which is not kept, so no guess at the phrase can be checked. */
    body_hash: string;
    /** The date of the allowance that it holds a place in. */
    reserved_date: string | null;
    is_delivered: Generated<Flag>;
    free_retries: Generated<number>;
    created_at_ms: number;
  };
  accounts: {
    id: string;
    email: string;
    password_hash: string;
    recovery_hash: string | null;
    pack_seconds: Generated<number>;
    member_seconds: Generated<number>;
    member_until_ms: number | null;
    trial_used: Generated<Flag>;
    sync_version: Generated<number>;
    sync_bytes: Generated<number>;
  };
  tokens: {
    hash: string;
    device_id: string;
    account_id: string | null;
  };
  purchases: {
    id: string;
    /** Null once the account is deleted; the row stays so that its receipt cannot be used again. */
    account_id: string | null;
    kind: PurchaseKind;
    status: 'paid' | 'refunded';
    /** The stretch of membership that it bought. */
    period_start_ms: number | null;
    period_end_ms: number | null;
    /** Counts up within an account. */
    position: number;
    created_at_ms: number;
  };
  ledger_entries: {
    /** A device for free seconds, an account for the rest. */
    holder_id: string;
    bucket: Bucket;
    reason: LedgerReason;
    /** The stream or purchase behind the change. */
    reference: string;
    seconds: number;
    at_ms: number;
  };
  cap_counts: {
    key: string;
    count: number;
    ends_at_ms: number;
  };
  shares: {
    /** The fingerprint of the id in the link. */
    id: string;
    device_id: string;
    /** JSON. */
    segments: string;
  };
  sync_records: {
    account_id: string;
    id: string;
    version: number;
    /** Encrypted on the device. */
    body: string;
  };
}
