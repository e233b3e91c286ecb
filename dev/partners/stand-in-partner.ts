import { hash } from 'node:crypto';
import { aliasOf } from '../../server/partners/member-alias';
import {
  webhookHeaders,
  type OwnEvent,
} from '../../server/partners/own-dialect';
import type { PartnerInput } from '../../server/partners/partners.config';
import { STAND_IN_SECRET, STAND_IN_TOKEN } from '../environment';
import type { StandInCall } from '../routes.contract';
import type { Stage } from '../stage';

/** The secrets that every stand-in partner is configured with. */
export const STAND_IN_SIGNING = {
  linkSecretEnv: 'STAND_IN_SECRET',
  callbacks: { tokenEnv: 'STAND_IN_TOKEN', secretEnvs: ['STAND_IN_SECRET'] },
} satisfies Partial<PartnerInput>;

/** Sends the callbacks that belong to no attempt or click. */
export const HOUSE_PARTNER: PartnerInput = {
  id: 'corner-desk',
  name: 'Corner Desk',
  kind: 'offerwall',
  brandColor: '#5B6472',
  ...STAND_IN_SIGNING,
};

/** Posts a real signed callback, and resolves to the server's answer. */
export const sendCallback = async (
  url: string,
  partnerId: string,
  event: OwnEvent,
  callId?: string,
): Promise<{ verdict: string }> => {
  const body = JSON.stringify(event);
  const response = await fetch(
    `${url}/callbacks/${partnerId}/${STAND_IN_TOKEN}`,
    {
      method: 'POST',
      headers: webhookHeaders(
        callId ?? hash('sha1', body),
        body,
        STAND_IN_SECRET,
      ),
      body,
    },
  );
  if (!response.ok) {
    throw new Error(
      `The callback got ${response.status}: ${await response.text()}`,
    );
  }
  return (await response.json()) as { verdict: string };
};

/** The same, for a member known by our own id. */
export const sendCallbackFor = (
  { url, core }: Stage,
  { memberId, partnerId = HOUSE_PARTNER.id, callId, ...event }: StandInCall,
): Promise<{ verdict: string }> =>
  sendCallback(
    url,
    partnerId,
    { ...event, member: aliasOf(core.vault, partnerId, memberId) },
    callId,
  );
