import { walletOf } from '../../contract/ledger/rules';
import {
  factsSchema,
  type Evidence,
  type MemberFile,
} from '../../contract/support/evidence';
import { getMember } from '../accounts/members.queries';
import { findCallsOfReward } from '../callbacks/calls.queries';
import type { Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import type { Sql } from '../libs/database';
import { findCreditRoom } from './credits.service';
import { countClaims } from './evidence.queries';
import type { FindLink } from './links.service';
import { readTicketList } from './threads.service';
import type { TicketState } from './ticket-state';

const readReward = async (
  sql: Sql,
  ticket: TicketState,
): Promise<Evidence['reward']> => {
  if (!ticket.itemKey || ticket.rewardCoins === null) {
    return null;
  }
  const calls = await findCallsOfReward(sql, ticket.memberId, ticket.itemKey);
  return {
    ...(await countClaims(sql, ticket)),
    calls: calls.flatMap(({ receivedAt, event }) =>
      event
        ? {
            at: receivedAt,
            status: event.status,
            coins: event.coins,
            transactionId: event.transactionId,
            reason: event.reason,
          }
        : [],
    ),
  };
};

export const readEvidence = async (
  core: Core,
  findLink: FindLink,
  agent: Caller,
  ticket: TicketState,
): Promise<Evidence> => {
  const { db } = core;
  const [link, reward, creditRoom] = await Promise.all([
    ticket.item &&
      findLink(
        db,
        { id: ticket.memberId, language: agent.language },
        ticket.item,
      ),
    readReward(db, ticket),
    findCreditRoom(core, db, agent.id, ticket),
  ]);
  // Parsing leaves out whatever the contract does not name, such as the member's entry link.
  return { ...factsSchema.parse(link?.facts ?? {}), reward, creditRoom };
};

export const readMemberFile = async (
  sql: Sql,
  ticket: TicketState,
): Promise<MemberFile> => {
  const [member, { items }] = await Promise.all([
    getMember(sql, ticket.memberId),
    readTicketList(sql, ticket.memberId),
  ]);
  return {
    displayName: member.displayName,
    email: member.email,
    country: member.country,
    createdAt: member.createdAt,
    deletionRequestedAt: member.deletionRequestedAt,
    ...walletOf(member),
    tickets: items.filter(({ id }) => id !== ticket.id),
  };
};
