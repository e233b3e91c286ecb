import { randomUUID } from 'node:crypto';
import type { CreditRoom } from '../../contract/support/evidence';
import { creditFault } from '../../contract/support/rules';
import type { Ledger } from '../ledger/ledger.service';
import { unpaidPartOf } from '../ledger/reward-cap';
import { loadRewards, paidElsewhere } from '../ledger/stray-reports';
import { daysFrom } from '../libs/calendar';
import type { Core } from '../libs/core';
import type { Sql } from '../libs/database';
import { limitsSection } from '../libs/limits';
import { Refusal } from '../libs/refusal';
import { sumCreditsOfAgent } from './credits.queries';
import type { TicketEdit } from './ticket-edit';
import { type TicketState } from './ticket-state';

/** A ticket with no reward behind it is capped under a key of its own. */
const rewardKeyOf = ({ id, itemKey, rewardCoins }: TicketState): string =>
  itemKey && rewardCoins !== null ? itemKey : `ticket:${id}`;

export const findCreditRoom = async (
  { config, clock }: Core,
  sql: Sql,
  agentId: string,
  ticket: TicketState,
): Promise<CreditRoom> => {
  const limits = config.get(limitsSection);
  const key = rewardKeyOf(ticket);
  const reward = ticket.rewardCoins ?? limits.unlinkedCreditCoins;
  const [rewards, given] = await Promise.all([
    loadRewards(sql, [key], [key]),
    sumCreditsOfAgent(sql, agentId, daysFrom(clock.now(), -1)),
  ]);
  return {
    ticket: unpaidPartOf(
      reward - paidElsewhere(key, rewards),
      rewards.get(key) ?? [],
    ),
    today: Math.max(0, limits.agentCreditCoinsPerDay - given.coins),
  };
};

/** The member and the agent must both be locked, since each has a cap. */
export const credit = async (
  edit: TicketEdit,
  ledger: Ledger,
  agentId: string,
  coins: number,
): Promise<void> => {
  const { core, tx, ticket } = edit;
  const fault = creditFault(
    coins,
    await findCreditRoom(core, tx, agentId, ticket),
  );
  if (fault) {
    throw new Refusal(fault.code, { field: 'coins', max: fault.max });
  }
  await ledger.post(tx, {
    memberId: ticket.memberId,
    source: 'support',
    refId: `ticket:${ticket.number}:${randomUUID()}`,
    rewardKey: rewardKeyOf(ticket),
    // Never the subject: ledger rows outlive erasure.
    title: ticket.rewardCoins === null ? null : ticket.item?.title,
    coins,
  });
  edit.addEvent({ kind: 'credited', actorId: agentId, coins });
};
