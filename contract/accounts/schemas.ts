import { z } from 'zod';
import { countrySchema, idSchema, instantSchema } from '../common';
import { languageSchema } from '../languages';
import { walletSchema } from '../ledger/schemas';

export const roleSchema = z.enum(['member', 'agent', 'moderator']);
export type Role = z.output<typeof roleSchema>;

export const displayUnitSchema = z.enum(['coins', 'usd', 'local']);
export type DisplayUnit = z.output<typeof displayUnitSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

export const meSchema = walletSchema.extend({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  country: countrySchema,
  language: languageSchema,
  surveyLanguages: z.array(languageSchema),
  timeZone: z.string(),
  displayUnit: displayUnitSchema,
  streakDays: z.int(),
  mutedUntil: instantSchema.nullable(),
  deletionRequestedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Me = z.output<typeof meSchema>;
