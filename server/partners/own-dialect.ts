import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { typedText } from '../../contract/common';
import {
  partnerStatusSchema,
  rewardKindSchema,
} from '../../contract/ledger/schemas';

/** A request as it arrived, less the path token. */
export interface RawCall {
  method: string;
  query: string;
  headers: Record<string, string>;
  body: string;
}

const ownEventSchema = z.object({
  kind: rewardKindSchema,
  transactionId: typedText(200),
  status: partnerStatusSchema,
  coins: z.int().min(0).default(0),
  /** The alias from the entry link. */
  member: typedText(200).optional(),
  attemptId: typedText(200).optional(),
  itemId: typedText(200).optional(),
  step: typedText(100, 0).default(''),
  reason: typedText(500).optional(),
  test: z.boolean().optional(),
});
export type OwnEvent = z.input<typeof ownEventSchema>;

export type PartnerEvent = z.output<typeof ownEventSchema> & { callId: string };

export type Reading =
  { event: PartnerEvent } | { fault: 'bad_signature' | 'unreadable' };

export const isSignedWebhook = (
  call: Pick<RawCall, 'headers' | 'body'>,
  secrets: string[],
): boolean =>
  secrets.some(secret => {
    const webhook = new Webhook(secret);
    try {
      webhook.verify(call.body, call.headers, { jsonParse: false });
      return true;
    } catch {
      return false;
    }
  });

/** The headers that sign a JSON body by the Standard Webhooks scheme. */
export const webhookHeaders = (
  id: string,
  body: string,
  secret: string,
): Record<string, string> => {
  // The receiver checks this against its own wall clock.
  const sentAt = new Date();
  return {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
  };
};

export const readOwnDialect = (call: RawCall, secrets: string[]): Reading => {
  if (!isSignedWebhook(call, secrets)) {
    return { fault: 'bad_signature' };
  }
  try {
    return {
      event: {
        ...ownEventSchema.parse(JSON.parse(call.body)),
        callId: call.headers['webhook-id'] ?? '',
      },
    };
  } catch {
    return { fault: 'unreadable' };
  }
};
