import { PAGE_SIZE } from '../../contract/common';
import type { Language } from '../../contract/languages';
import type { Caller } from '../libs/caller';
import type { Sql } from '../libs/database';
import { derivedId } from '../libs/derived-id';
import type { Listing } from './listing';

export interface Click extends Listing {
  id: string;
  seq: number;
  memberId: string;
  language: Language;
  startedAt: string;
  lastOpenedAt: string;
}

const CLICKS = `SELECT id, seq, member_id, offer_id, item_id, partner, terms, language,
  started_at, last_opened_at FROM offer_clicks`;

/** Derived, so that a partner's call can be filed under a click that is yet to be made. */
export const clickIdFor = (
  memberId: string,
  partnerId: string,
  itemId: string,
): string => derivedId(`${memberId}:${partnerId}:${itemId}`);

/** A member has one click for an offer. Opening it again keeps the first terms. */
export const saveClick = (
  sql: Sql,
  member: Caller,
  { offerId, itemId, partner, terms }: Listing,
  now: Date,
): Promise<{ id: string }> =>
  sql.one(
    `INSERT INTO offer_clicks
       (member_id, offer_id, item_id, partner, terms, language, started_at, last_opened_at, id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7, $8)
     ON CONFLICT (member_id, offer_id) DO UPDATE SET last_opened_at = $7 RETURNING id`,
    [
      member.id,
      offerId,
      itemId,
      partner,
      terms,
      member.language,
      now,
      clickIdFor(member.id, partner.id, itemId),
    ],
  );

export const findClick = (
  sql: Sql,
  memberId: string,
  id: string,
): Promise<Click | undefined> =>
  sql.row(`${CLICKS} WHERE member_id = $1 AND id = $2`, [memberId, id]);

export const findClickOnOffer = (
  sql: Sql,
  memberId: string,
  offerId: string,
): Promise<Click | undefined> =>
  sql.row(`${CLICKS} WHERE member_id = $1 AND offer_id = $2`, [
    memberId,
    offerId,
  ]);

export const findClicksBefore = (
  sql: Sql,
  memberId: string,
  seq: number,
): Promise<Click[]> =>
  sql.rows(
    `${CLICKS} WHERE member_id = $1 AND seq < $2 ORDER BY seq DESC LIMIT ${PAGE_SIZE + 1}`,
    [memberId, seq],
  );

/** Every click that has one of these ids, or one of these members and items. */
export const findCandidateClicks = (
  sql: Sql,
  ids: string[],
  memberIds: string[],
  itemIds: string[],
): Promise<Click[]> =>
  sql.rows(
    `${CLICKS} WHERE id = ANY ($1) OR (member_id = ANY ($2) AND item_id = ANY ($3))`,
    [ids, memberIds, itemIds],
  );

/** Callbacks about one click take turns. A row lock could deadlock with erasure, which locks the wallet first. */
export const queueForClicks = (sql: Sql, ids: string[]): Promise<number> =>
  sql.run(
    `SELECT count(pg_advisory_xact_lock(hashtext('offer_clicks'), key))
     FROM (SELECT hashtext(id) AS key FROM unnest($1::text[]) id ORDER BY 1) keys`,
    [ids],
  );

export const findStartedOfferIds = async (
  sql: Sql,
  memberId: string,
): Promise<Set<string>> => {
  const rows = await sql.rows<{ offerId: string }>(
    'SELECT offer_id FROM offer_clicks WHERE member_id = $1',
    [memberId],
  );
  return new Set(rows.map(row => row.offerId));
};

export const deleteClicksOfMember = (
  sql: Sql,
  memberId: string,
): Promise<number> =>
  sql.run('DELETE FROM offer_clicks WHERE member_id = $1', [memberId]);
