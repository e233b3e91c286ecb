/** Folds full-width forms and odd spaces, and drops the invisible marks that come with pasted text. */
export const tidyTyping = (typed: string): string =>
  typed
    .replace(/[\uff01-\uff5e\p{Zs}]/gu, wide => wide.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .trim();
