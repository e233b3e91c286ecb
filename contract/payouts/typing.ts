/** Folds full-width forms and odd spaces, and drops the invisible marks that come with pasted text. */
export const tidyTyping = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
