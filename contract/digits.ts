const DIGIT = /\p{Nd}/u;

/** Unicode lays out every script's digits in runs of ten, zero first. */
const valueOfDigit = (digit: string): number => {
  const codePoint = digit.codePointAt(0) ?? 0;
  let start = codePoint;
  while (DIGIT.test(String.fromCodePoint(start - 1))) {
    start -= 1;
  }
  return (codePoint - start) % 10;
};

export const toAsciiDigits = (text: string): string =>
  text.replace(/\p{Nd}/gu, digit => String(valueOfDigit(digit)));
