import { Webhook } from 'standardwebhooks';
import type { z } from 'zod';
import {
  readEvent,
  type Interpretation,
  type RawCall,
  type Reading,
  type eventSchema,
} from './partner-call';

export type OwnEvent = z.input<typeof eventSchema>;

type WebhookCall = Pick<RawCall, 'headers' | 'body'>;

// 24 bytes in base64. A short key could be guessed.
const LONG_ENOUGH = /[a-z\d+/]{32}/i;

export const isWebhookSecret = (secret: string): boolean => {
  try {
    return LONG_ENOUGH.test(secret) && Boolean(new Webhook(secret));
  } catch {
    return false;
  }
};

export const isSignedWebhook = (
  call: WebhookCall,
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

const readBody = (body: string, callId: string): Reading => {
  try {
    return readEvent(JSON.parse(body), callId);
  } catch {
    return { problem: 'The body is not JSON' };
  }
};

export const interpretOwnDialect = (call: WebhookCall): Interpretation => {
  const {
    'webhook-id': id = '',
    'webhook-timestamp': seconds = '',
    'webhook-signature': signatures = '',
  } = call.headers;
  const wasSignedWith = (secret: string): boolean =>
    signatures
      .split(' ')
      .includes(
        new Webhook(secret).sign(
          id,
          new Date(Number(seconds) * 1000),
          call.body,
        ),
      );

  return {
    isSigned: (secrets, anyAge) =>
      anyAge ? secrets.some(wasSignedWith) : isSignedWebhook(call, secrets),
    signedText: `${id}.${seconds}.${call.body}`,
    unsigned: () => [],
    reading: readBody(call.body, id),
  };
};
