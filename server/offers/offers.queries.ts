import type { Sql, Transaction } from '../libs/database';
import type { FeedItem, Terms } from './feed-item';

export interface OfferRow {
  id: string;
  partnerId: string;
  itemId: string;
  terms: Terms;
}

const IN_COUNTRY = `SELECT id, partner_id, item_id, terms FROM offers
  WHERE (countries IS NULL OR $1 = ANY (countries))`;

export const findOffer = (
  sql: Sql,
  country: string,
  id: string,
): Promise<OfferRow | undefined> =>
  sql.row(`${IN_COUNTRY} AND id = $2`, [country, id]);

/** Partners take turns, each in the order of its own feed. */
export const findOffersOfCountry = (
  sql: Sql,
  country: string,
  partnerIds: string[],
): Promise<OfferRow[]> =>
  sql.rows(
    `${IN_COUNTRY} ORDER BY position, array_position($2::text[], partner_id)`,
    [country, partnerIds],
  );

/** Makes the partner's offers equal to `items`. Returns whether that changed anything. */
export const replaceOffers = async (
  tx: Transaction,
  partnerId: string,
  items: FeedItem[],
): Promise<boolean> => {
  const removed = await tx.run(
    `DELETE FROM offers WHERE partner_id = $1
     AND NOT EXISTS (SELECT FROM unnest($2::text[]) listed WHERE listed = item_id)`,
    [partnerId, items.map(item => item.id)],
  );
  const written = await tx.run(
    `INSERT INTO offers AS o (partner_id, item_id, position, countries, terms)
     SELECT $1::text, id, position, countries, terms
     FROM ROWS FROM (json_to_recordset($2) AS (id text, countries text[], terms jsonb))
       WITH ORDINALITY AS item (id, countries, terms, position)
     ON CONFLICT (id) DO UPDATE
     SET position = excluded.position, countries = excluded.countries, terms = excluded.terms
     WHERE (o.position, o.countries, o.terms)
       IS DISTINCT FROM (excluded.position, excluded.countries, excluded.terms)`,
    [partnerId, JSON.stringify(items)],
  );
  return removed + written > 0;
};
