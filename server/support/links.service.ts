import type { Language } from '../../contract/languages';
import {
  CASH_OUT_SOURCES,
  isPartnerReward,
} from '../../contract/ledger/schemas';
import type { Facts } from '../../contract/support/evidence';
import {
  itemOfAttempt,
  type Category,
  type LinkedItem,
  type TicketAbout,
} from '../../contract/support/schemas';
import { outcomeOf } from '../../contract/surveys/attempts';
import type { Entry } from '../ledger/book';
import { presentEntry } from '../ledger/history.service';
import { findEntriesOfRewards, findEntry } from '../ledger/ledger.queries';
import { readRewardKey } from '../ledger/reward-keys';
import type { Core } from '../libs/core';
import type { Sql } from '../libs/database';
import { findOfferStep } from '../offers/evidence.service';
import type { Payouts } from '../payouts';
import { findAttemptEvidence } from '../surveys/attempts/evidence.service';

/** Ties a ticket to something that the member did. */
interface Link {
  item: LinkedItem;
  itemKey: string;
  rewardCoins: number | null;
  category: Category;
  /** A ticket about it, in its category, is a claim. */
  claimable: boolean;
  facts: Facts;
}

/** Finds nothing for an item that is not the member's. */
export type FindLink = (
  sql: Sql,
  member: { id: string; language: Language },
  about: TicketAbout,
) => Promise<Link | undefined>;

export const withdrawalKey = (id: string): string => `withdrawal:${id}`;

const claimFor = (
  reversed: boolean,
  overdue = false,
): Pick<Link, 'category' | 'claimable'> => ({
  category: reversed ? 'reversed_reward' : 'missing_coins',
  claimable: reversed || overdue,
});

/** However a reward is reached, it has one claim and one cap. */
const originOf = ({
  source,
  refId,
  rewardKey,
}: Entry): TicketAbout | undefined => {
  if (CASH_OUT_SOURCES.includes(source)) {
    return { kind: 'withdrawal', id: refId };
  }
  return rewardKey && rewardKey !== refId
    ? readRewardKey(rewardKey)
    : undefined;
};

export const createLinkFinder = (
  { clock }: Core,
  payouts: Payouts,
): FindLink => {
  const finders: Record<TicketAbout['kind'], FindLink> = {
    attempt: async (sql, member, { id }) => {
      const [attempt] = await findAttemptEvidence(sql, [id], clock.now());
      if (attempt?.memberId !== member.id) {
        return undefined;
      }
      const reversed = outcomeOf(attempt) === 'reversed';
      return {
        item: { ...itemOfAttempt(attempt), surveyId: attempt.surveyId },
        itemKey: attempt.rewardKey,
        rewardCoins: attempt.coins,
        ...claimFor(reversed, attempt.overdue),
        facts: { attempt },
      };
    },

    offerStep: async (sql, member, { kind, id, step = '' }) => {
      const offerStep = await findOfferStep(sql, member.id, id, step);
      if (!offerStep) {
        return undefined;
      }
      const { title, coins, partner, progress } = offerStep;
      const reversed = progress.status === 'reversed';
      const overdue =
        progress.claimFrom !== null &&
        new Date(progress.claimFrom) <= clock.now();
      return {
        item: {
          kind,
          id,
          step,
          title,
          coins,
          at: offerStep.startedAt,
          partnerName: partner.name,
          color: partner.brandColor,
        },
        itemKey: offerStep.rewardKey,
        rewardCoins: coins,
        ...claimFor(reversed, overdue),
        facts: { offerStep },
      };
    },

    withdrawal: async (sql, member, { kind, id }) => {
      const withdrawal = await payouts.view(
        sql,
        member.id,
        id,
        member.language,
      );
      return (
        withdrawal && {
          item: {
            kind,
            id,
            title: withdrawal.title,
            coins: withdrawal.coins,
            at: withdrawal.createdAt,
          },
          itemKey: withdrawalKey(id),
          rewardCoins: null,
          category: 'withdrawal',
          claimable: false,
          facts: { withdrawal },
        }
      );
    },

    entry: async (sql, member, { kind, id }) => {
      const named = await findEntry(sql, member.id, id);
      const origin = named && originOf(named);
      const link = origin && (await finders[origin.kind](sql, member, origin));
      if (!named) {
        return undefined;
      }
      const reversed = named.status === 'reversed';
      if (link) {
        // A rejection reverses the entry, though its attempt is not called reversed.
        return reversed ? { ...link, ...claimFor(reversed) } : link;
      }
      // Cashback stands for the reward that earned it.
      const reward = (
        await findEntriesOfRewards(
          sql,
          named.rewardKey ? [named.rewardKey] : [],
        )
      ).find(({ source }) => isPartnerReward(source));
      const entry = presentEntry(reward ?? named, member.language);
      const rewardCoins = reward
        ? Math.max(...reward.history.map(({ coins }) => coins))
        : null;
      return {
        item: {
          kind,
          id: entry.id,
          title: entry.title,
          source: entry.source,
          coins: rewardCoins ?? entry.coins,
          at: entry.createdAt,
        },
        itemKey: reward?.rewardKey ?? `entry:${id}`,
        rewardCoins,
        ...claimFor(reversed),
        facts: { entry },
      };
    },
  };

  return (sql, member, about) => finders[about.kind](sql, member, about);
};
