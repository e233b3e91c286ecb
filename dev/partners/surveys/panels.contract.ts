import { z } from 'zod';
import { doneSchema } from '../../../contract/common';
import type { Route } from '../../../contract/route';
import { traitSchema } from '../../../contract/surveys/questions';
import { topicSchema } from '../../../contract/surveys/topics';

const panelIdSchema = z.enum([
  'northlight',
  'fieldnote',
  'civic-pulse',
  'harbor',
  'lantern',
]);
export type PanelId = z.output<typeof panelIdSchema>;

const conditionsSchema = z.array(
  z.object({
    question: traitSchema,
    anyOf: z.array(z.string()).optional(),
    noneOf: z.array(z.string()).optional(),
    ranges: z.array(z.tuple([z.number(), z.number()])).optional(),
  }),
);

/** Written in our own terms, and loosely checked so that a feed can be given a broken item. */
const panelSurveySchema = z.object({
  id: z.union([z.string(), z.number().transform(String)]),
  panel: panelIdSchema.default('northlight'),
  title: z.string().nullish(),
  topic: topicSchema.optional(),
  coins: z.number(),
  minutes: z.number().nullish(),
  estimatedMinutes: z.number().optional(),
  rating: z.number().nullish(),
  conversion: z.number().optional(),
  countries: z.array(z.string()),
  language: z.string(),
  devices: z.array(z.string()).optional(),
  qualifications: conditionsSchema.optional(),
  quotas: z
    .array(z.object({ conditions: conditionsSchema, remaining: z.number() }))
    .optional(),
  exclusionGroup: z.string().optional(),
  expiresAt: z.string().optional(),
});
export type PanelSurvey = z.output<typeof panelSurveySchema>;

const supplyRoute = {
  path: '/dev/surveys',
  access: 'public',
  maxBodyBytes: 100 * 1024 * 1024,
  response: doneSchema,
} as const;

export const panelRoutes = {
  replace: {
    ...supplyRoute,
    summary: 'Replace every stand-in panel’s feed, and sync',
    method: 'PUT',
    body: z.array(panelSurveySchema),
  },
  add: {
    ...supplyRoute,
    summary: 'Add surveys to the feeds, and sync',
    method: 'POST',
    body: z.array(panelSurveySchema),
  },
  restore: {
    ...supplyRoute,
    summary: 'Go back to the sample supply, and sync',
    method: 'DELETE',
  },
  publishOne: {
    ...supplyRoute,
    summary: 'Have a new sample survey arrive in every language',
    method: 'POST',
    path: '/dev/surveys/arrival',
  },
} as const satisfies Record<string, Route>;
