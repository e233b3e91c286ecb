import { z } from 'zod';
import {
  emailSchema,
  roleSchema,
  timeZoneSchema,
} from '../contract/accounts/schemas';
import {
  countrySchema,
  idSchema,
  instantSchema,
  pageOf,
  typedText,
} from '../contract/common';
import { languageSchema } from '../contract/languages';
import {
  partnerStatusSchema,
  rewardKindSchema,
} from '../contract/ledger/schemas';
import type { Route } from '../contract/route';

const mailSchema = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
});
export type ReceivedMail = z.output<typeof mailSchema>;

/** The console's one-click sign-ins. */
export const TEST_LOGINS = {
  member: { email: 'member@sayworth.test', displayName: 'SunnyWren' },
  agent: {
    email: 'agent@sayworth.test',
    displayName: 'SteadyHeron',
    role: 'agent',
  },
  moderator: {
    email: 'moderator@sayworth.test',
    displayName: 'FairOwl',
    role: 'moderator',
  },
} as const;

export const devRoutes = {
  testLogin: {
    summary: 'Make or find a test login',
    method: 'POST',
    path: '/dev/members',
    access: 'public',
    body: z.object({
      email: emailSchema,
      role: roleSchema.optional(),
      displayName: typedText(24).optional(),
      country: countrySchema.default('US'),
      language: languageSchema.default('en'),
      timeZone: timeZoneSchema.default('UTC'),
      birthDate: z.iso.date().default('1992-04-12'),
    }),
    response: z.object({ id: idSchema, token: z.string() }),
  },
  mail: {
    summary: 'What the local SMTP server received, oldest first',
    method: 'GET',
    path: '/dev/mail',
    access: 'public',
    query: z.object({ to: emailSchema.optional() }),
    response: pageOf(mailSchema),
  },
  moveClock: {
    summary: 'Move the clock and run the jobs that fall due',
    method: 'POST',
    path: '/dev/clock',
    access: 'public',
    body: z.object({ now: z.coerce.date<string | Date>() }),
    response: z.object({ now: instantSchema }),
  },
  callback: {
    summary: 'Have a stand-in partner send a signed callback',
    method: 'POST',
    path: '/dev/callbacks',
    access: 'public',
    body: z.object({
      memberId: idSchema,
      kind: rewardKindSchema,
      transactionId: typedText(200),
      status: partnerStatusSchema,
      coins: z.int().default(0).transform(Math.abs),
      attemptId: z.string().optional(),
      itemId: z.string().optional(),
      step: z.string().optional(),
      partnerId: z.string().optional(),
      /** Equal requests are retries of one call, unless this tells them apart. */
      callId: z.string().optional(),
    }),
    response: z.object({ verdict: z.string() }),
  },
} as const satisfies Record<string, Route>;

export type TestLogin = z.input<typeof devRoutes.testLogin.body>;
export type StandInCall = z.input<typeof devRoutes.callback.body>;
