import { createHmac } from 'node:crypto';
import type { Core } from '../libs/core';
import { aliasOf } from './member-alias';
import type { Partner } from './partners.config';

export interface Entrant {
  memberId: string;
  /** The attempt or click, for the partner to echo in its callbacks. */
  attemptId: string;
  country: string;
  deviceId: string | undefined;
}

export const signLink = (unsignedUrl: string, secret: string): string =>
  createHmac('sha256', secret).update(unsignedUrl).digest('hex');

/** The partner's link with who is entering, and last a signature over all that comes before it. */
export const entryLink = (
  { vault, settings }: Core,
  partner: Partner,
  baseUrl: string,
  { memberId, attemptId, country, deviceId }: Entrant,
  extra: Record<string, string> = {},
): string => {
  const url = new URL(baseUrl);
  const fields = {
    ...extra,
    member: aliasOf(vault, partner.id, memberId),
    attempt: attemptId,
    country,
    ...(deviceId && { device: deviceId }),
  };
  Object.entries(fields).forEach(([name, value]) =>
    url.searchParams.set(partner.linkParams?.[name] ?? name, value),
  );
  if (partner.linkSecretEnv) {
    const unsigned = url.origin + url.pathname + url.search;
    url.searchParams.append(
      'signature',
      signLink(unsigned, settings.secretNamed(partner.linkSecretEnv)),
    );
  }
  return url.href;
};
