import { z } from 'zod';
import { colorSchema, slugSchema, typedText } from '../../contract/common';
import type { Config, ConfigSection } from '../libs/config';
import { uniqueIds } from '../libs/unique-ids';
import { callbacksSchema } from './callbacks.config';
import { offerFeedSchema } from './offer-feed.config';
import { payoutProviderSchema } from './payout-provider.config';
import { secretNameSchema } from './secret-name';
import { surveyFeedSchema } from './survey-feed.config';

const partnerSchema = z.strictObject({
  id: slugSchema,
  name: typedText(60),
  kind: z.enum(['offerwall', 'survey', 'payout']),
  brandColor: colorSchema,
  /** After this long without a word from the partner, a member may claim. */
  confirmsWithinHours: z.number().positive().default(24),
  /** Signs the links that members enter by. */
  linkSecretEnv: secretNameSchema.optional(),
  /** The partner's own names for the parameters that we add to its links. */
  linkParams: z
    .record(
      z
        .string()
        .regex(
          /^(member|attempt|country|device|return)$/,
          'Our names are member, attempt, country, device and return',
        ),
      typedText(60),
    )
    .optional(),
  callbacks: callbacksSchema.optional(),
  surveys: surveyFeedSchema.optional(),
  offers: offerFeedSchema.optional(),
  payouts: payoutProviderSchema.optional(),
});
export type Partner = z.output<typeof partnerSchema>;
export type PartnerInput = z.input<typeof partnerSchema>;

export const partnersSection = {
  name: 'partners',
  schema: z.array(partnerSchema).check(uniqueIds).default([]),
} satisfies ConfigSection;

export const findPartner = (config: Config, id: string): Partner | undefined =>
  config.get(partnersSection).find(partner => partner.id === id);
