import { hash } from 'node:crypto';
import { isTakeBack } from '../../contract/ledger/rules';
import type { RewardCall } from '../ledger/reward-matching';
import type { Core } from '../libs/core';
import type { Interpretation, PartnerEvent } from '../partners/partner-call';
import type { Endpoint } from '../partners/endpoints';
import { memberIdOf } from '../partners/member-alias';
import type { Seal } from './signatures.queries';
import type { Verdict } from './verdicts';

/** All that can be said of a call without the database. */
export type ScreenedCall = {
  event: PartnerEvent | null;
  problem: string | null;
  memberId: string | null;
  seal?: Seal;
} & ({ stoppedAs: Verdict } | { reward: RewardCall });

export const findRefusal = (
  { settings }: Pick<Core, 'settings'>,
  endpoint: Endpoint,
  call: Interpretation,
  { address, anyAge = false }: { address?: string; anyAge?: boolean },
): Verdict | undefined => {
  if (!call.isSigned(endpoint.secretEnvs.map(settings.secretNamed), anyAge)) {
    return 'bad_signature';
  }
  return endpoint.admits(address) ? undefined : 'wrong_address';
};

const digest = (text: string): string => hash('sha256', text, 'base64url');

export const screenCall = (
  { vault }: Pick<Core, 'vault'>,
  { partnerId, maxCoins }: Endpoint,
  { reading, signedText, meaning }: Interpretation,
  refusal: Verdict | undefined,
): ScreenedCall => {
  const memberId = memberIdOf(vault, partnerId, reading.member);
  const blank = {
    event: null,
    problem: null,
    memberId,
    seal:
      meaning && !refusal
        ? {
            signedText: digest(`${partnerId}:${signedText}`),
            meaning: digest(meaning),
          }
        : undefined,
  };
  if (refusal || 'test' in reading) {
    return { ...blank, stoppedAs: refusal ?? 'test' };
  }
  if ('problem' in reading) {
    return { ...blank, problem: reading.problem, stoppedAs: 'unreadable' };
  }

  const { event } = reading;
  const coins = Math.min(event.coins, maxCoins);
  return coins < event.coins && !isTakeBack(event.status)
    ? { ...blank, event, stoppedAs: 'over_cap' }
    : { reward: { partnerId, memberId, ...event, coins }, ...blank, event };
};
