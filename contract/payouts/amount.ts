import { toAsciiDigits } from '../digits';
import type { Language } from '../languages';
import { tidyTyping } from './typing';

export interface ParsedCoins {
  /** 0 when there is a fault. */
  coins: number;
  fault?: 'empty' | 'fraction' | 'unreadable';
}

// With "_" for every grouping mark: plain digits, thousands, or lakhs and crores.
const WHOLE_NUMBER =
  /^(\d{1,15}|[1-9]\d{0,2}(_\d{3}){1,4}|[1-9]\d?(_\d{2}){1,5}_\d{3})$/;

/** Reads a whole number of coins in any script's digits and the language's grouping. It never guesses. */
export const parseCoins = (typed: string, language: Language): ParsedCoins => {
  const text = toAsciiDigits(tidyTyping(typed));
  if (!text) {
    return { coins: 0, fault: 'empty' };
  }
  const decimalMarks = (0.5).toLocaleString(language).includes(',')
    ? /[,٫]/
    : /[.٫]/;
  const [whole = '', fraction = '', ...rest] = text.split(decimalMarks);
  const grouped = whole.replace(/[.,٬،'’ ]/g, '_');
  if (rest.length > 0 || !WHOLE_NUMBER.test(grouped) || /\D/.test(fraction)) {
    return { coins: 0, fault: 'unreadable' };
  }
  // Three zeros could be another language's thousands.
  return /^0{0,2}$/.test(fraction)
    ? { coins: Number(grouped.replace(/_/g, '')) }
    : { coins: 0, fault: 'fraction' };
};
