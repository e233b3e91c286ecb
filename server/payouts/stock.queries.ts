import type { Sql, Transaction } from '../libs/database';

/** One denomination of one card. */
export interface Shelf {
  cardId: string;
  currency: string;
  value: string;
}

interface NewCode {
  value: string;
  digest: string;
  sealedGift: Buffer;
}

export const insertCodes = (
  sql: Sql,
  cardId: string,
  currency: string,
  codes: NewCode[],
): Promise<number> =>
  sql.run(
    `INSERT INTO gift_codes (card_id, currency, value, digest, sealed_gift)
     SELECT $1, $2, * FROM unnest($3::numeric[], $4::text[], $5::bytea[])
     ON CONFLICT (digest) DO NOTHING`,
    [
      cardId,
      currency,
      codes.map(code => code.value),
      codes.map(code => code.digest),
      codes.map(code => code.sealedGift),
    ],
  );

export const findEmptyShelves = (
  sql: Sql,
  shelves: Shelf[],
): Promise<Shelf[]> =>
  sql.rows(
    `SELECT * FROM json_to_recordset($1) AS s ("cardId" text, currency text, value text)
     WHERE (SELECT min(id) FROM gift_codes c WHERE withdrawal_id IS NULL
       AND (card_id, c.currency, c.value) = (s."cardId", s.currency, s.value::numeric)) IS NULL`,
    [JSON.stringify(shelves)],
  );

/** Resolves to whether there was a code to set aside. */
export const reserveCode = async (
  tx: Transaction,
  requestId: string,
  shelf: Shelf,
): Promise<boolean> =>
  (await tx.run(
    `UPDATE gift_codes SET withdrawal_id = $1 WHERE id = (
       SELECT id FROM gift_codes WHERE withdrawal_id IS NULL AND card_id = $2 AND currency = $3 AND value = $4
       ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED)`,
    [requestId, shelf.cardId, shelf.currency, shelf.value],
  )) > 0;

/** A code that a member has seen never goes back. */
export const releaseCode = (
  tx: Transaction,
  requestId: string,
): Promise<number> =>
  tx.run(
    'UPDATE gift_codes SET withdrawal_id = NULL WHERE withdrawal_id = $1 AND sealed_gift IS NOT NULL',
    [requestId],
  );

export const takeReservedCode = (
  tx: Transaction,
  requestId: string,
): Promise<{ sealedGift: Buffer }> =>
  tx.one(
    `WITH emptied AS (UPDATE gift_codes SET sealed_gift = NULL WHERE withdrawal_id = $1)
     SELECT sealed_gift FROM gift_codes WHERE withdrawal_id = $1`,
    [requestId],
  );
