import { z } from 'zod';
import { countrySchema, doneSchema, pageOf } from '../common';
import { LANGUAGES, languageSchema } from '../languages';
import type { Route } from '../route';
import { passkeyRoutes } from './passkey-routes';
import {
  admissionSchema,
  codeSchema,
  deletionSchema,
  displayNameSchema,
  displayUnitSchema,
  emailSchema,
  meSchema,
  namedCountrySchema,
  newcomerSchema,
  timeZoneSchema,
  tokenSchema,
} from './schemas';

export const accountRoutes = {
  about: {
    summary: "The operator's support address and legal pages",
    method: 'GET',
    path: '/about',
    access: 'public',
    response: z.object({
      supportEmail: z.string(),
      privacyUrl: z.string(),
      termsUrl: z.string(),
    }),
  },
  countries: {
    summary: 'Every country, named and sorted in a language',
    method: 'GET',
    path: '/countries',
    access: 'public',
    query: z.object({ language: languageSchema.default('en') }),
    response: pageOf(namedCountrySchema),
  },
  locate: {
    summary: 'The country at a position, which is not kept',
    method: 'POST',
    path: '/countries/locate',
    access: 'public',
    body: z.object({
      latitude: z.number().min(-90).max(90),
      longitude: z.number().min(-180).max(180),
    }),
    response: z.object({ country: countrySchema.nullable() }),
  },
  sendCode: {
    summary: 'Email a sign-in code, whether or not the address has an account',
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    body: z.object({
      email: emailSchema,
      language: languageSchema.default('en'),
    }),
    response: doneSchema,
  },
  signIn: {
    summary: 'Trade an emailed code for a token, or for a pass to sign up',
    method: 'POST',
    path: '/auth/sign-in',
    access: 'public',
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: admissionSchema,
  },
  signUp: {
    summary: 'Make an account',
    method: 'POST',
    path: '/auth/sign-up',
    access: 'public',
    body: newcomerSchema.extend({
      signUpPass: z.string().max(1000),
      language: languageSchema.default('en'),
      // Nobody is kept out because their phone knows a zone that we do not.
      timeZone: timeZoneSchema.default('UTC').catch('UTC'),
    }),
    response: tokenSchema,
  },
  renewToken: {
    summary: 'A fresh token for the same session',
    method: 'POST',
    path: '/auth/renew',
    access: 'member',
    whileLocked: true,
    response: tokenSchema,
  },
  signOut: {
    summary: 'End this token',
    method: 'POST',
    path: '/auth/sign-out',
    access: 'member',
    whileLocked: true,
    response: doneSchema,
  },
  me: {
    summary: 'The signed-in member and their balance',
    method: 'GET',
    path: '/me',
    access: 'member',
    whileLocked: true,
    response: meSchema,
  },
  updateMe: {
    summary: 'Change preferences',
    method: 'PATCH',
    path: '/me',
    access: 'member',
    body: z
      .strictObject({
        displayName: displayNameSchema,
        language: languageSchema,
        surveyLanguages: z
          .array(languageSchema)
          .min(1)
          .max(LANGUAGES.length)
          .overwrite(languages => [...new Set(languages)]),
        displayUnit: displayUnitSchema,
        timeZone: timeZoneSchema,
      })
      .partial(),
    response: meSchema,
  },
  requestDeletion: {
    summary: 'Lock the account, and erase it after 30 days',
    method: 'POST',
    path: '/me/deletion',
    access: 'member',
    whileLocked: true,
    response: deletionSchema,
  },
  deletion: {
    summary: 'When the account will be erased',
    method: 'GET',
    path: '/me/deletion',
    access: 'member',
    whileLocked: true,
    response: deletionSchema,
  },
  cancelDeletion: {
    summary: 'Call the deletion off',
    method: 'DELETE',
    path: '/me/deletion',
    access: 'member',
    whileLocked: true,
    response: meSchema,
  },
  ...passkeyRoutes,
} as const satisfies Record<string, Route>;
