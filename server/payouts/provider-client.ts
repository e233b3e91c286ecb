import axios from 'axios';
import { DEFAULT_MAX_BODY_BYTES } from '../../contract/route';
import type { Core } from '../libs/core';
import type { Vault } from '../libs/vault';
import { webhookHeaders } from '../partners/own-dialect';
import type { PayoutProvider } from '../partners/payout-provider.config';
import { reportSchema, type Report } from './settlement.service';
import type { StoredRequest } from './withdrawals.queries';

export const PROVIDER_TIMEOUT_SECONDS = 20;

/** What a provider, or an operator who pays by hand, is asked to pay. */
export interface Payment {
  id: string;
  method: string;
  /** Empty for a gift card. */
  destination: string;
  giftCard?: string;
  amount: string;
  currency: string;
  country: string;
  requestedAt: string;
}

export const paymentOf = (vault: Vault, request: StoredRequest): Payment => ({
  id: request.id,
  method: request.method,
  destination: request.sealedDestination
    ? vault.open(request.sealedDestination)
    : '',
  giftCard: request.card?.id,
  amount: request.fiatAmount,
  currency: request.currency,
  country: request.country,
  requestedAt: request.createdAt,
});

/** `trouble` is safe to log: an HTTP client's own error holds the request's body. */
export type ProviderAnswer = { report: Report } | { trouble: string };

/** Sends a request until the provider has it, and from then on only asks how it stands. */
export const askProvider = async (
  { settings, vault }: Core,
  provider: PayoutProvider,
  request: StoredRequest,
): Promise<ProviderAnswer> => {
  const { id, accepted } = request;
  const body = accepted ? '' : JSON.stringify(paymentOf(vault, request));
  const url = new URL(provider.url);
  if (accepted) {
    url.pathname = `${url.pathname.replace(/\/$/, '')}/${id}`;
  }
  try {
    const { status, data } = await axios.request<unknown>({
      method: accepted ? 'GET' : 'POST',
      url: url.href,
      data: body || undefined,
      headers: {
        ...webhookHeaders(
          id,
          body,
          settings.secretNamed(provider.secretEnvs[0]),
        ),
        'idempotency-key': id,
      },
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_SECONDS * 1000),
      maxContentLength: DEFAULT_MAX_BODY_BYTES,
      maxRedirects: 0,
      proxy: false,
      validateStatus: code =>
        code < 300 || (!accepted && provider.repeatStatuses.includes(code)),
    });
    if (status >= 300) {
      return { report: { id, status: 'processing' } };
    }
    const report = reportSchema.safeParse(data).data;
    return report?.id === id
      ? { report }
      : { trouble: 'The answer could not be read' };
  } catch (error) {
    return { trouble: (error as Error).message };
  }
};
