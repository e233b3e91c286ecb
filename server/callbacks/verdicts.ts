/** Genuine calls that credited nothing, and wait for a person. */
export const HELD = [
  'unmatched',
  'over_cap',
  'unreadable',
  'reused_signature',
] as const;

/** Calls that had the path token and failed another check. */
export const REFUSED = ['bad_signature', 'wrong_address'] as const;

export type Verdict =
  | 'applied'
  | 'repeated'
  | 'test'
  | 'dismissed'
  | (typeof HELD)[number]
  | (typeof REFUSED)[number];

export const isHeld = (verdict: Verdict): boolean =>
  (HELD as readonly Verdict[]).includes(verdict);

export const isRefused = (verdict: Verdict): boolean =>
  (REFUSED as readonly Verdict[]).includes(verdict);
