import { z } from 'zod';
import { countrySchema, idSchema, instantSchema, typedText } from '../common';
import { toAsciiDigits } from '../digits';
import { languageSchema } from '../languages';
import { walletSchema } from '../ledger/schemas';
import { CODE_LENGTH } from './rules';

export const roleSchema = z.enum(['member', 'agent', 'moderator']);
export type Role = z.output<typeof roleSchema>;

export const displayUnitSchema = z.enum(['coins', 'usd', 'local']);
export type DisplayUnit = z.output<typeof displayUnitSchema>;

// Copying from right-to-left text brings these along unseen, and they reorder whatever follows.
const withoutDirectionMarks = (text: string): string =>
  text.replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');

export const emailSchema = z
  .string()
  .overwrite(withoutDirectionMarks)
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

export const codeSchema = z
  .string()
  .max(40, { abort: true })
  .overwrite(withoutDirectionMarks)
  .overwrite(text => toAsciiDigits(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Needs ${CODE_LENGTH} digits`);

export const NAME_LENGTH = { min: 2, max: 24 };

export const displayNameSchema = z
  .string()
  .overwrite(withoutDirectionMarks)
  .overwrite(text => text.replace(/[\s\p{Cc}]+/gu, ' '))
  .pipe(
    typedText(NAME_LENGTH.max, NAME_LENGTH.min).refine(
      name => /[\p{L}\p{N}]/u.test(name),
      'Needs a letter or a digit',
    ),
  );

const isTimeZone = (timeZone: string): boolean => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
};

export const timeZoneSchema = z
  .string()
  .regex(/^[A-Z][\w+/-]{1,63}$/, { abort: true })
  .refine(isTimeZone, 'Is not an IANA time zone');

/** What a newcomer fills in. */
export const newcomerSchema = z.object({
  country: countrySchema,
  birthDate: z.iso.date().refine(date => date >= '1900', 'Is too long ago'),
  consent: z.boolean().refine(Boolean, 'Must be given'),
});
export type Newcomer = z.output<typeof newcomerSchema>;

export const tokenSchema = z.object({ token: z.string() });

/** A token for a member, or a newcomer's proof of address for signing up. */
export const admissionSchema = z.union([
  tokenSchema,
  z.object({ signUpPass: z.string() }),
]);
export type Admission = z.output<typeof admissionSchema>;

export const namedCountrySchema = z.object({
  code: countrySchema,
  name: z.string(),
  englishName: z.string(),
});
export type NamedCountry = z.output<typeof namedCountrySchema>;

export const deletionSchema = z.object({
  requestedAt: instantSchema,
  /** The earliest moment: an open withdrawal must settle first. */
  eraseAt: instantSchema,
});
export type Deletion = z.output<typeof deletionSchema>;

export const meSchema = walletSchema.extend({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  country: countrySchema,
  language: languageSchema,
  surveyLanguages: z.array(languageSchema),
  timeZone: z.string(),
  /** A week after the zone last changed. */
  timeZoneFixedUntil: instantSchema.nullable(),
  displayUnit: displayUnitSchema,
  streakDays: z.int(),
  mutedUntil: instantSchema.nullable(),
  deletionRequestedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Me = z.output<typeof meSchema>;
