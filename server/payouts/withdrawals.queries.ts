import { PAGE_SIZE, type OperatorText } from '../../contract/common';
import type {
  CardLook,
  HoldReason,
  TimelineEvent,
  WithdrawalStatus,
} from '../../contract/payouts/schemas';
import type { Sql, Transaction } from '../libs/database';
import { seqBefore } from '../libs/paging';

/** What a member asks for, at the price of that moment. */
export interface Order {
  method: string;
  title: OperatorText;
  card: (CardLook & { id: string }) | null;
  coins: number;
  feeCoins: number;
  perUsd: string;
  fiatAmount: string;
  currency: string;
  providerId: string | null;
}

interface NewRequest extends Order {
  memberId: string;
  country: string;
  sealedDestination: Buffer | null;
}

export interface StoredRequest extends NewRequest {
  id: string;
  seq: number;
  status: WithdrawalStatus;
  held: boolean;
  holdReason: HoldReason | null;
  events: TimelineEvent[];
  providerRef: string | null;
  accepted: boolean;
  tries: number;
  sealedGift: Buffer | null;
  createdAt: string;
  updatedAt: string;
}

/** What ties a request to other accounts' requests. */
interface Traces {
  destinationDigest: string | undefined;
  deviceId: string | undefined;
}

export const REQUEST_COLUMNS = `id, seq, member_id, method, title, card, country, coins, fee_coins,
  per_usd, fiat_amount, currency, sealed_destination, hold_reason, held, status, events,
  provider_id, provider_ref, accepted, tries, sealed_gift, created_at, updated_at`;

/** Until the commit, so that two accounts asking at once see each other. */
export const lockTraces = (
  tx: Transaction,
  { destinationDigest, deviceId }: Traces,
): Promise<number> =>
  tx.run(
    `SELECT pg_advisory_xact_lock(hashtext('payout destination'), hashtext($1)),
       pg_advisory_xact_lock(hashtext('payout device'), hashtext($2))`,
    [destinationDigest, deviceId],
  );

const OTHERS_REQUESTS = `SELECT FROM withdrawals
  WHERE member_id <> r."memberId" AND status IN ('requested', 'processing', 'paid')`;

/** Holds the request if it shares a trace. Returns nothing when the member already has an open one. */
export const insertRequest = (
  tx: Transaction,
  {
    sealedDestination,
    ...request
  }: NewRequest & Traces & { nextTryAt: Date | undefined },
  now: Date,
): Promise<StoredRequest | undefined> => {
  const made: TimelineEvent = {
    status: 'requested',
    reason: null,
    at: now.toISOString(),
  };
  return tx.row(
    `INSERT INTO withdrawals (member_id, method, title, card, country, coins, fee_coins, per_usd,
       fiat_amount, currency, destination_digest, device_id, provider_id, sealed_destination, status,
       created_at, updated_at, hold_reason, held, next_try_at, events)
     SELECT r.*, $2, 'requested', $3, $3, reason, reason IS NOT NULL,
       CASE WHEN reason IS NULL THEN $4::timestamptz END,
       CASE WHEN reason IS NULL THEN $5::jsonb ELSE $6::jsonb END
     FROM json_to_record($1) AS r ("memberId" uuid, method text, title jsonb, card jsonb, country text,
         coins int, "feeCoins" int, "perUsd" numeric, "fiatAmount" numeric, currency text,
         "destinationDigest" text, "deviceId" text, "providerId" text),
       LATERAL (SELECT CASE
         WHEN EXISTS (${OTHERS_REQUESTS} AND destination_digest = r."destinationDigest") THEN 'destination'
         WHEN EXISTS (${OTHERS_REQUESTS} AND device_id = r."deviceId") THEN 'device'
         END AS reason LIMIT 1) hold
     ON CONFLICT (member_id) WHERE status IN ('requested', 'processing') DO NOTHING
     RETURNING ${REQUEST_COLUMNS}`,
    [
      JSON.stringify(request),
      sealedDestination,
      now,
      request.nextTryAt,
      JSON.stringify([made]),
      JSON.stringify([made, { ...made, reason: 'held' }]),
    ],
  );
};

export const findRequest = (
  sql: Sql,
  memberId: string,
  id: string,
): Promise<StoredRequest | undefined> =>
  sql.row(
    `SELECT ${REQUEST_COLUMNS} FROM withdrawals WHERE id = $2 AND member_id = $1`,
    [memberId, id],
  );

/** Locks the request's member, then the request. */
export const lockRequest = (
  tx: Transaction,
  id: string,
): Promise<StoredRequest | undefined> =>
  tx.row(
    `SELECT ${REQUEST_COLUMNS} FROM withdrawals WHERE id = $1 AND member_id = (
       SELECT id FROM members WHERE id = (SELECT member_id FROM withdrawals WHERE id = $1) FOR NO KEY UPDATE)
     FOR NO KEY UPDATE`,
    [id],
  );

export const listRequests = (
  sql: Sql,
  memberId: string,
  cursor: string | undefined,
): Promise<StoredRequest[]> =>
  sql.rows(
    `SELECT ${REQUEST_COLUMNS} FROM withdrawals WHERE member_id = $1 AND seq < $2
     ORDER BY seq DESC LIMIT ${PAGE_SIZE + 1}`,
    [memberId, seqBefore(cursor)],
  );

/** For a locked request. It is no longer due at its provider, unless `nextTryAt` says when. */
export const saveProgress = (
  tx: Transaction,
  request: StoredRequest,
  nextTryAt: Date | undefined,
): Promise<number> =>
  tx.run(
    `UPDATE withdrawals SET status = $2, updated_at = $3, events = $4, held = $5,
       provider_ref = $6, sealed_gift = $7, next_try_at = $8
     WHERE id = $1`,
    [
      request.id,
      request.status,
      request.updatedAt,
      JSON.stringify(request.events),
      request.held,
      request.providerRef,
      request.sealedGift,
      nextTryAt,
    ],
  );

export const hasOpenRequest = async (
  sql: Sql,
  memberId: string,
): Promise<boolean> =>
  Boolean(
    await sql.row(
      `SELECT id FROM withdrawals WHERE member_id = $1 AND status IN ('requested', 'processing')`,
      [memberId],
    ),
  );

export const secondsOldestIsOpen = async (
  sql: Sql,
  now: Date,
): Promise<number> =>
  (
    await sql.one<{ seconds: number }>(
      `SELECT coalesce(extract(epoch FROM $1 - min(created_at)), 0)::bigint AS seconds
       FROM withdrawals WHERE status IN ('requested', 'processing')`,
      [now],
    )
  ).seconds;

/** The sums stay, since a provider can return a payment long afterwards. */
export const anonymiseRequests = (
  tx: Transaction,
  memberId: string,
): Promise<number> =>
  tx.run(
    `UPDATE withdrawals SET sealed_destination = NULL, destination_digest = NULL, device_id = NULL,
       sealed_gift = NULL, provider_ref = NULL
     WHERE member_id = $1`,
    [memberId],
  );
