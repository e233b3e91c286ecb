import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';
import type { Evidence } from '../../../contract/support/evidence';
import type { Format } from '../../libs/utils/format.utils';
import { minutesSince, roughDuration } from './elapsed-time';

/** One line of evidence: for the member, against them, or neither. */
export interface Finding {
  weighs: 'for' | 'against' | 'neither';
  text: string;
  value?: string;
  detail?: string;
}

type Finder = (
  evidence: Evidence,
  t: TFunction,
  format: Format,
) => (Finding | false)[];

/** Panels reject answers given in well under the usual time. */
const HURRIED_SHARE = 0.4;

const ofAttempt: Finder = ({ attempt }, t, format) => {
  if (!attempt) {
    return [];
  }
  const { finishedAt, finishedBy, typicalMinutes } = attempt;
  const minutes = attempt.secondsSpent / 60;
  return [
    {
      weighs: 'for',
      text: t('agent.evidence.started'),
      value: format.moment(attempt.startedAt),
    },
    finishedAt && finishedBy
      ? {
          weighs: finishedBy === 'link' ? 'for' : 'neither',
          text: t(`agent.evidence.finishedBy.${finishedBy}`),
          value: isSameDay(finishedAt, attempt.startedAt)
            ? format.time(finishedAt)
            : format.moment(finishedAt),
        }
      : { weighs: 'against', text: t('agent.evidence.notBack') },
    minutes > 0 && {
      weighs: minutes < typicalMinutes * HURRIED_SHARE ? 'against' : 'for',
      text: t('agent.evidence.took', { duration: format.duration(minutes) }),
      value: t('agent.evidence.typical', {
        duration: format.duration(typicalMinutes),
      }),
    },
  ];
};

const ofOfferStep: Finder = ({ offerStep }, t, format) =>
  offerStep
    ? [
        {
          weighs: 'for',
          text: t('agent.evidence.started'),
          value: format.moment(offerStep.startedAt),
        },
        {
          weighs: 'neither',
          text: t('agent.evidence.lastOpened'),
          value: format.moment(offerStep.lastOpenedAt),
        },
        offerStep.priceUsd !== null && {
          weighs: 'neither',
          text: t('agent.evidence.needsPurchase'),
          value: format.money(offerStep.priceUsd, 'USD'),
        },
      ]
    : [];

const ofWithdrawal: Finder = ({ withdrawal }, t, format) =>
  withdrawal
    ? [
        {
          weighs: 'neither',
          text: t('common.coins', { count: withdrawal.coins }),
          value: format.money(withdrawal.fiatAmount, withdrawal.currency),
        },
        ...withdrawal.events.map(({ status, reason, at }): Finding => ({
          weighs: status === 'failed' || reason === 'held' ? 'against' : 'for',
          text: t(`payouts.status.${reason ?? status}`),
          value: format.moment(at),
          detail:
            reason === 'held' && withdrawal.holdReason
              ? t(`agent.evidence.shared.${withdrawal.holdReason}`)
              : undefined,
        })),
      ]
    : [];

const ofEntry: Finder = ({ entry, reward }, t) =>
  entry && !reward
    ? [
        {
          weighs: entry.status === 'reversed' ? 'against' : 'neither',
          text: t(`wallet.sources.${entry.source}`),
          value: t(`wallet.statuses.${entry.status}`),
        },
      ]
    : [];

const ofReward: Finder = ({ reward, attempt, offerStep }, t, format) => {
  if (!reward) {
    return [];
  }
  const { calls, otherClaims, earlierClaims } = reward;
  const silentSince = attempt?.finishedAt ?? (attempt ?? offerStep)?.startedAt;
  return [
    calls.length === 0 && {
      weighs: 'against',
      text: t('agent.evidence.noCall'),
      value: silentSince && roughDuration(minutesSince(silentSince), t),
    },
    ...calls.map(({ status, at, coins, transactionId, reason }): Finding => ({
      weighs: ['pending', 'confirmed', 'reinstated'].includes(status)
        ? 'for'
        : 'against',
      text: t(`wallet.changes.${status}`),
      value: format.moment(at),
      detail: [
        coins && t('common.coins', { count: coins }),
        reason,
        format.leftToRight(transactionId),
      ]
        .filter(Boolean)
        .join(' · '),
    })),
    otherClaims > 0 && {
      weighs: 'neither',
      text: t('agent.evidence.otherClaims'),
      value: format.number(otherClaims),
    },
    {
      weighs: 'neither',
      text: t('agent.evidence.surveysConfirmed', {
        count: reward.confirmedSurveys,
      }),
      value:
        earlierClaims > 0
          ? t('agent.evidence.earlierClaims', { count: earlierClaims })
          : t('agent.evidence.firstClaim'),
    },
  ];
};

export const findingsOf = (...given: Parameters<Finder>): Finding[] =>
  [ofAttempt, ofOfferStep, ofWithdrawal, ofEntry, ofReward]
    .flatMap(find => find(...given))
    .filter(finding => finding !== false);
