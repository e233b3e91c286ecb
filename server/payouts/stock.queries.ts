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

// With `value =`, the primary key would also give this order, and be read through every used code.
const nextCodeOn = (cardId: string, currency: string, value: string): string =>
  `FROM gift_codes WHERE withdrawal_id IS NULL AND card_id = ${cardId} AND currency = ${currency}
     AND value BETWEEN ${value} AND ${value} ORDER BY value, id LIMIT 1`;

export const findEmptyShelves = (
  sql: Sql,
  shelves: Shelf[],
): Promise<Shelf[]> =>
  sql.rows(
    `SELECT * FROM json_to_recordset($1) AS s ("cardId" text, currency text, value text)
     WHERE (SELECT id ${nextCodeOn('s."cardId"', 's.currency', 's.value::numeric')}) IS NULL`,
    [JSON.stringify(shelves)],
  );

/** Takes the next code off the shelf. It stays sealed in the stock for as long as its request is held. */
export const takeCode = (
  tx: Transaction,
  request: { id: string; held: boolean },
  shelf: Shelf,
): Promise<{ sealedGift: Buffer } | undefined> =>
  tx.row(
    `WITH next AS MATERIALIZED (
       SELECT id, sealed_gift ${nextCodeOn('$3', '$4', '$5')} FOR UPDATE SKIP LOCKED)
     UPDATE gift_codes c SET withdrawal_id = $1, sealed_gift = CASE WHEN $2 THEN c.sealed_gift END
     FROM next WHERE c.id = next.id RETURNING next.sealed_gift`,
    [request.id, request.held, shelf.cardId, shelf.currency, shelf.value],
  );

/** A code that a member has seen never goes back. */
export const releaseCode = (
  tx: Transaction,
  requestId: string,
): Promise<number> =>
  tx.run(
    'UPDATE gift_codes SET withdrawal_id = NULL WHERE withdrawal_id = $1 AND sealed_gift IS NOT NULL',
    [requestId],
  );
