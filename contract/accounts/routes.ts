import { z } from 'zod';
import { doneSchema, typedText } from '../common';
import { LANGUAGES, languageSchema } from '../languages';
import type { Route } from '../route';
import { displayUnitSchema, meSchema } from './schemas';

export const accountRoutes = {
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
        displayName: typedText(24, 2),
        language: languageSchema,
        surveyLanguages: z.array(languageSchema).min(1).max(LANGUAGES.length),
        displayUnit: displayUnitSchema,
      })
      .partial(),
    response: meSchema,
  },
  signOut: {
    summary: 'End this token',
    method: 'POST',
    path: '/auth/sign-out',
    access: 'member',
    whileLocked: true,
    response: doneSchema,
  },
} as const satisfies Record<string, Route>;
