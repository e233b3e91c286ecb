import Big from 'big.js';
import { format, parse } from 'date-fns';
import { z } from 'zod';
import { toAsciiDigits } from '../../../contract/digits';

type Cell = z.ZodType<string, string>;

/** A cell is taken only if every way of reading it gives the same value. */
const unambiguous = (example: string, read: (text: string) => string[]): Cell =>
  z.string().transform((text, context) => {
    const [value, other] = new Set(
      text.length > 60 ? [] : read(toAsciiDigits(text.normalize('NFKC'))),
    );
    if (!value || other) {
      context.addIssue(
        value
          ? `"${text}" could be ${value} or ${other}; write it like ${example}`
          : `Cannot read "${text.slice(0, 60)}"; write it like ${example}`,
      );
    }
    return value ?? z.NEVER;
  });

const WITH_POINT =
  /^(\d+|[1-9]\d{0,2}([, '’]\d{3})+|(?=\.))(\.\d+)?(e[+-]?\d\d?)?$/i;
const WITH_COMMA = /^(\d+|[1-9]\d{0,2}([. '’]\d{3})+)(,\d+)?$/;

/** `marks` are the signs of the currency that may stand beside the number. */
export const decimalCell = (delimiter: string, marks: string[] = []): Cell =>
  unambiguous('1234 or 1.2340', text => {
    const number = marks
      .reduce((rest, mark) => rest.replace(mark, ''), text.toUpperCase())
      .trim();
    const byPoint = WITH_POINT.test(number)
      ? [number.replace(/[, '’]/g, '')]
      : [];
    // Spreadsheets that group thousands with a point never save with commas between cells.
    const isSettled =
      delimiter === ',' && byPoint.length > 0 && number.includes('.');
    const byComma =
      WITH_COMMA.test(number) && !isSettled
        ? [number.replace(/[. '’]/g, '').replace(',', '.')]
        : [];
    return [...byPoint, ...byComma].map(value => Big(value).toFixed());
  });

const DATE_FORMATS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'd.M.yyyy',
  'd/M/yyyy',
  'M/d/yyyy',
  'd MMMM yyyy',
  'd-MMMM-yyyy',
  'MMMM d, yyyy',
];

export const dateCell = unambiguous('2030-01-31', text =>
  DATE_FORMATS.map(pattern => parse(text, pattern, 0))
    // A year of two digits would be read as one in the first century.
    .filter(date => date.getFullYear() > 1999)
    .map(date => format(date, 'yyyy-MM-dd')),
);

export const exactCell = z
  .string()
  .refine(
    text => !/^\d([.,]\d+)?E\+\d+$/i.test(text),
    'A spreadsheet has rounded this number; export it again as text',
  );
