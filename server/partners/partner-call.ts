import { z } from 'zod';
import { typedText } from '../../contract/common';
import {
  partnerStatusSchema,
  rewardKindSchema,
} from '../../contract/ledger/schemas';

/** A request as it arrived. */
export interface RawCall {
  method: string;
  /** The public URL, up to the query. */
  url: string;
  query: string;
  headers: Record<string, string>;
  body: string;
  /** The sender's IP address. */
  address?: string;
}

/** What every dialect is read into. It is also the body of our own. */
export const eventSchema = z.object({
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

export type PartnerEvent = z.output<typeof eventSchema> & { callId: string };

export type Reading = {
  /** Known even when there is no event, so that erasure finds the call. */
  member?: string;
} & ({ event: PartnerEvent } | { test: true } | { problem: string });

export const readEvent = (input: unknown, callId: string): Reading => {
  const { data, error } = eventSchema.safeParse(input);
  if (data) {
    const { member, test } = data;
    return test ? { member, test } : { member, event: { callId, ...data } };
  }
  const [issue] = error.issues;
  return {
    problem: `${issue?.path.join('.') || 'body'}: ${issue?.message}`,
    member: eventSchema.pick({ member: true }).safeParse(input).data?.member,
  };
};

interface Reply {
  status: number;
  body: string;
}

/** One call, as its dialect understands it. */
export interface Interpretation {
  /** `anyAge` is for a call that is looked at long after it was sent. */
  isSigned(secrets: string[], anyAge: boolean): boolean;
  /** With the secret masked. */
  signedText: string;
  /** The values that are read but that the signature does not cover. */
  unsigned(): string[];
  reading: Reading;
  /** What the signature vouches for, where another call could carry the same one. */
  meaning?: string;
  /** Left out by our own dialect, which answers as the rest of the API does. */
  reply?(outcome: 'accepted' | 'repeated' | 'refused'): Reply;
}
