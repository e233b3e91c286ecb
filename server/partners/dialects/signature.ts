import { createHash, createHmac } from 'node:crypto';
import { isSameSecret } from '../../libs/same-secret';
import type { RawCall } from '../partner-call';
import type { ValueOf } from './call-values';
import { QUERY_SPELLINGS, type SignatureConfig } from './endpoint.config';
import { fillTemplate, placeholdersOf } from './template';

export interface Signing {
  isSignedWith(secret: string): boolean;
  maskedText: string;
  /** The signed values, kept apart: "1" + "23" signs the same as "12" + "3". */
  values: unknown[];
}

const spellsQuery = (name: string): boolean =>
  (QUERY_SPELLINGS as readonly string[]).includes(name);

export const isCovered = (
  { text }: SignatureConfig,
  reference: string,
): boolean =>
  placeholdersOf(text).some(
    name =>
      name === reference ||
      (spellsQuery(name) && reference.startsWith('query.')) ||
      (name === 'body' && /^(form|json)\./.test(reference)),
  );

export const signingOf = (
  { from, text, check, algorithm, encoding, separator }: SignatureConfig,
  call: RawCall,
  valueOf: ValueOf,
): Signing => {
  // Only the signature is left out, so that nothing can be added after it.
  const query = call.query
    .split('&')
    .filter(pair => `query.${pair.split('=', 1)[0]}` !== from)
    .join('&');
  const pairs = new URLSearchParams(query);
  const sorted = new URLSearchParams(pairs);
  sorted.sort();
  const decoded = (params: URLSearchParams): string[] =>
    [...params].map(pair => pair.join('='));

  const wholes: Record<string, string> = {
    url: query ? `${call.url}?${query}` : call.url,
    query,
    decodedQuery: decoded(pairs).join('&'),
    // Form encoding as PHP does it, which differs from the web's in this one character.
    sortedQuery: sorted.toString().replaceAll('*', '%2A'),
    sortedPairs: decoded(sorted).join(separator),
    body: call.body,
  } satisfies Record<(typeof QUERY_SPELLINGS)[number] | 'body', string>;
  const partOf = (name: string): string => wholes[name] ?? valueOf(name);
  const textWith = (secret: string): string =>
    fillTemplate(text, name => (name === 'secret' ? secret : partOf(name)));

  // A base64 "+" that the sender did not escape arrives as a space.
  const given = Buffer.from(valueOf(from).replaceAll(' ', '+'), encoding);

  return {
    isSignedWith: secret => {
      const expected = (
        check === 'hmac' ? createHmac(algorithm, secret) : createHash(algorithm)
      )
        .update(textWith(secret))
        .digest();
      return isSameSecret(given, expected);
    },
    maskedText: textWith('{secret}'),
    values: placeholdersOf(text).map(name =>
      spellsQuery(name) ? [...sorted] : partOf(name),
    ),
  };
};
