import type { Sql } from '../libs/database';

/** Digests of a signed text, and of what it was read to mean. */
export interface Seal {
  signedText: string;
  meaning: string;
}

/** Binds each new signed text to its meaning. Returns the first meaning of every one. */
export const bindSignatures = async (
  sql: Sql,
  seals: Seal[],
): Promise<Map<string, string>> => {
  const bound = await sql.rows<Seal>(
    `INSERT INTO partner_signatures (signed_text, meaning)
     SELECT DISTINCT ON (signed_text) signed_text, meaning
     FROM unnest($1::text[], $2::text[]) WITH ORDINALITY AS s (signed_text, meaning, place)
     ORDER BY signed_text, place
     ON CONFLICT (signed_text) DO UPDATE SET meaning = partner_signatures.meaning
     RETURNING signed_text, meaning`,
    [seals.map(seal => seal.signedText), seals.map(seal => seal.meaning)],
  );
  return new Map(bound.map(seal => [seal.signedText, seal.meaning]));
};
