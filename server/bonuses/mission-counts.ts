import type {
  MissionMetric,
  MissionStep,
} from '../../contract/bonuses/schemas';
import { isPartnerReward, type Source } from '../../contract/ledger/schemas';
import type { EntryChange } from '../ledger/book';
import { isWithin, type Window } from '../libs/schedule';
import type { MissionRound } from './bonuses.config';

export interface MissionCounts extends Record<MissionMetric, number> {
  memberId: string;
  missionId: string;
}

export interface MissionProgress extends MissionCounts {
  paid: boolean;
}

const METRIC_OF_SOURCE: Partial<Record<Source, MissionMetric>> = {
  survey: 'surveys',
  offer: 'offers',
  daily: 'dailyBonuses',
};

/** A mission that is added partway through its first round opens at that moment. */
export const windowOf = ({
  startsAt,
  plannedAt,
  endsAt,
}: MissionRound): Window => ({
  startsAt: plannedAt > startsAt ? plannedAt : startsAt,
  endsAt,
});

/** What ledger changes add to each member's counts in a mission, or take from them. */
export const countChanges = (
  mission: MissionRound,
  changes: EntryChange[],
): MissionCounts[] => {
  const window = windowOf(mission);
  const byMember = new Map<string, MissionCounts>();
  for (const { entry, confirmations, confirmedDelta } of changes) {
    const { memberId, source, confirmedAt } = entry;
    const metric = METRIC_OF_SOURCE[source];
    if (!metric || !confirmedAt || !isWithin(window, confirmedAt)) {
      continue;
    }
    const counts = byMember.get(memberId) ?? {
      memberId,
      missionId: mission.id,
      surveys: 0,
      offers: 0,
      coins: 0,
      dailyBonuses: 0,
    };
    counts[metric] += confirmations;
    counts.coins += isPartnerReward(source) ? confirmedDelta : 0;
    byMember.set(memberId, counts);
  }
  return [...byMember.values()];
};

/** A paid mission stays finished, whatever is reversed later. */
export const stepsOf = (
  mission: MissionRound,
  counts: MissionProgress | undefined,
): MissionStep[] =>
  mission.terms.steps.map(({ metric, target }) => {
    const progress = counts?.paid
      ? target
      : Math.max(0, Math.min(counts?.[metric] ?? 0, target));
    return { metric, target, progress, done: progress === target };
  });
