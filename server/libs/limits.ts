import { z } from 'zod';
import type { ConfigSection } from './config';

const count = z.int().min(0);
const positive = z.int().min(1);

export const limitsSection = {
  name: 'limits',
  schema: z
    .strictObject({
      codesPerAddressPerHour: positive.default(5),
      codesPerIpPerHour: positive.default(30),
      screenOutCoins: count.default(10),
      paidScreenOutsPerDay: count.default(5),
      replyWithinHours: positive.default(24),
      remindAfterDays: positive.default(3),
      closeAfterDays: positive.default(7),
      unlinkedCreditCoins: count.default(500),
      agentCreditCoinsPerDay: count.default(20_000),
      chatMessagesPerMinute: positive.default(20),
    })
    .prefault({}),
} satisfies ConfigSection;
