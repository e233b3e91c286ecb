import { z } from 'zod';
import { languageSchema, type Language } from './languages';

export const idSchema = z.guid().toLowerCase();
export const idParams = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime();
export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
export const slugSchema = z.string().regex(/^[a-z0-9][a-z0-9_-]{0,39}$/);
export const doneSchema = z.object({});

export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);

/** People and PostgreSQL count code points; `length` counts an emoji twice. */
export const countCharacters = (text: string): number => [...text].length;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const storableText = z
  .string()
  .refine(text => !UNSTORABLE.test(text), 'Holds a character that is not text');

/** What a person typed: trimmed, with its limit in code points. */
export const typedText = (max: number, min: number = 1): z.ZodString =>
  storableText
    .trim()
    .min(min)
    .check(({ value, issues }) => {
      if (
        value.length > max &&
        (value.length > max * 2 || countCharacters(value) > max)
      ) {
        issues.push({
          code: 'too_big',
          origin: 'string',
          maximum: max,
          inclusive: true,
          input: value,
        });
      }
    });

export const PAGE_SIZE = 20;

/** For lists that page by a row's serial number. */
export const serialCursor = z
  .string()
  .regex(/^\d{1,15}$/)
  .optional();

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** An operator's wording: one text, or a version for each language with English as the fallback. */
export const operatorTextSchema = z.union([
  typedText(5000),
  z
    .partialRecord(languageSchema, typedText(5000))
    .refine(versions => versions.en, 'Needs an "en" version'),
]);
export type OperatorText = z.output<typeof operatorTextSchema>;

export const inLanguage = (text: OperatorText, language: Language): string =>
  typeof text === 'string' ? text : (text[language] ?? text.en ?? '');
