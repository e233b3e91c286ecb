import { addHours } from 'date-fns';
import type { OfferClick, StepProgress } from '../../contract/offers/schemas';
import type { Entry } from '../ledger/book';
import { stepRewardKey } from '../ledger/reward-keys';
import { loadRewards } from '../ledger/stray-reports';
import type { Sql } from '../libs/database';
import type { Click } from './clicks.queries';

/** Read from the step's ledger entries alone, so that it can never disagree with the wallet. */
export const progressOf = (click: Click, entries: Entry[]): StepProgress => {
  const fromPartner = entries.filter(entry => entry.source === 'offer');
  const credits = [
    ...fromPartner,
    ...entries.filter(entry => entry.source === 'support'),
  ].filter(entry => entry.status === 'confirmed');
  const entry =
    credits[0] ??
    fromPartner.find(({ status }) => status === 'pending') ??
    fromPartner.at(-1);
  const isOpen = !entry || entry.status === 'pending';
  return {
    status: entry?.source === 'support' ? 'paid' : (entry?.status ?? 'todo'),
    coins:
      entry?.status === 'pending'
        ? entry.coins
        : credits.reduce((sum, credit) => sum + credit.coins, 0),
    entryId: entry?.id ?? null,
    changedAt: entry?.history.at(-1)?.at ?? null,
    claimFrom: isOpen
      ? addHours(
          entry?.createdAt ?? click.startedAt,
          click.partner.confirmsWithinHours,
        ).toISOString()
      : null,
  };
};

const rewardKeysOf = (click: Click): string[] =>
  click.terms.steps.map(step => stepRewardKey(click.id, step.id));

/** Reads the ledger once for all of `clicks`. Returns the function that presents any of them. */
export const loadProgress = async (
  sql: Sql,
  clicks: Click[],
): Promise<(click: Click) => OfferClick> => {
  const entries = await loadRewards(sql, clicks.flatMap(rewardKeysOf));
  return click => ({
    id: click.id,
    startedAt: click.startedAt,
    progress: rewardKeysOf(click).map(key =>
      progressOf(click, entries.get(key) ?? []),
    ),
  });
};
