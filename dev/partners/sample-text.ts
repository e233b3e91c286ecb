import type { OperatorText } from '../../contract/common';

/** A stand-in partner's text, in the languages that the screens are photographed in. */
export const sampleText = (
  en: string,
  ar: string,
  de: string,
  hi: string,
  ja: string,
): Exclude<OperatorText, string> => ({ en, ar, de, hi, ja });
