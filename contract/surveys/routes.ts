import { z } from 'zod';
import {
  doneSchema,
  idParams,
  pageOf,
  serialCursor,
  typedText,
} from '../common';
import type { Route } from '../route';
import { attemptSchema } from './attempts';
import { answerSchema, questionIdSchema } from './questions';
import { surveyOrderSchema } from './ranking';
import {
  alertSettingsSchema,
  matchSummarySchema,
  openedAttemptSchema,
  profileSchema,
  surveyCardSchema,
  surveyDetailsSchema,
  surveyPaySchema,
} from './schemas';

const surveyParams = z.object({ id: typedText(250) });
const questionParams = z.object({ question: questionIdSchema });

export const surveyRoutes = {
  list: {
    summary: 'List the surveys that match the member, ranked',
    method: 'GET',
    path: '/surveys',
    access: 'member',
    query: z.object({
      order: surveyOrderSchema.default('best'),
      cursor: z.string().max(300).optional(),
    }),
    response: pageOf(surveyCardSchema),
  },
  matches: {
    summary: 'How many surveys match, and which questions would settle more',
    method: 'GET',
    path: '/me/survey-matches',
    access: 'member',
    response: matchSummarySchema,
  },
  details: {
    summary: 'A survey, why it matched and what must be asked first',
    method: 'GET',
    path: '/surveys/:id',
    access: 'member',
    params: surveyParams,
    response: surveyDetailsSchema,
  },
  setHidden: {
    summary: 'Hide a survey, or show it again',
    method: 'PUT',
    path: '/surveys/:id/hidden',
    access: 'member',
    params: surveyParams,
    body: z.strictObject({ hidden: z.boolean() }),
    response: doneSchema,
  },
  showHidden: {
    summary: 'Show every hidden survey again',
    method: 'DELETE',
    path: '/me/hidden-surveys',
    access: 'member',
    response: doneSchema,
  },
  start: {
    summary: 'Start a survey, or resume the attempt already made at it',
    method: 'POST',
    path: '/surveys/:id/attempts',
    access: 'member',
    params: surveyParams,
    response: openedAttemptSchema,
  },
  attempts: {
    summary: 'List attempts, newest first',
    method: 'GET',
    path: '/attempts',
    access: 'member',
    query: z.object({ cursor: serialCursor }),
    response: pageOf(attemptSchema),
  },
  attempt: {
    summary: 'One attempt',
    method: 'GET',
    path: '/attempts/:id',
    access: 'member',
    params: idParams,
    response: attemptSchema,
  },
  resume: {
    summary: 'Open an unfinished attempt again',
    method: 'POST',
    path: '/attempts/:id/resume',
    access: 'member',
    params: idParams,
    response: openedAttemptSchema,
  },
  leave: {
    summary: 'Leave a survey unfinished',
    method: 'POST',
    path: '/attempts/:id/leave',
    access: 'member',
    params: idParams,
    response: attemptSchema,
  },
  finish: {
    summary: 'Say that a survey is finished; only its partner can credit it',
    method: 'POST',
    path: '/attempts/:id/finish',
    access: 'member',
    params: idParams,
    response: attemptSchema,
  },
  rate: {
    summary: 'Rate a survey after an attempt',
    method: 'PUT',
    path: '/attempts/:id/rating',
    access: 'member',
    params: idParams,
    body: z.strictObject({ stars: z.int().min(1).max(5) }),
    response: attemptSchema,
  },
  pay: {
    summary: 'Pay per hour over the last seven days, unpaid time included',
    method: 'GET',
    path: '/me/survey-pay',
    access: 'member',
    response: surveyPaySchema,
  },
  profile: {
    summary:
      'The profile questions for the member’s country, with their answers',
    method: 'GET',
    path: '/me/answers',
    access: 'member',
    response: profileSchema,
  },
  answer: {
    summary: 'Answer a profile question, or decline it with null',
    method: 'PUT',
    path: '/me/answers/:question',
    access: 'member',
    params: questionParams,
    body: z.strictObject({
      answer: answerSchema.nullable(),
      consent: z.boolean().optional(),
    }),
    response: doneSchema,
  },
  deleteAnswer: {
    summary: 'Delete one answer',
    method: 'DELETE',
    path: '/me/answers/:question',
    access: 'member',
    params: questionParams,
    response: doneSchema,
  },
  deleteAnswers: {
    summary: 'Delete every answer',
    method: 'DELETE',
    path: '/me/answers',
    access: 'member',
    response: doneSchema,
  },
  alerts: {
    summary: 'Which new surveys raise an alert',
    method: 'GET',
    path: '/me/survey-alerts',
    access: 'member',
    response: alertSettingsSchema,
  },
  setAlerts: {
    summary: 'Choose which new surveys raise an alert',
    method: 'PUT',
    path: '/me/survey-alerts',
    access: 'member',
    body: alertSettingsSchema,
    response: alertSettingsSchema,
  },
} as const satisfies Record<string, Route>;
