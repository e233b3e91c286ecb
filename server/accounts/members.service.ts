import type { Me } from '../../contract/accounts/schemas';
import { walletOf } from '../../contract/ledger/rules';
import type { Transaction } from '../libs/database';
import {
  updateMember,
  type Member,
  type MemberChanges,
} from './members.queries';
import type { Sessions } from './sessions.service';

export const presentMe = (member: Member): Me => ({
  id: member.id,
  email: member.email,
  displayName: member.displayName,
  role: member.role,
  country: member.country,
  language: member.language,
  surveyLanguages: member.surveyLanguages,
  timeZone: member.timeZone,
  displayUnit: member.displayUnit,
  streakDays: member.streakDays,
  mutedUntil: member.mutedUntil,
  deletionRequestedAt: member.deletionRequestedAt,
  createdAt: member.createdAt,
  ...walletOf(member),
});

/** Tokens carry the role and country, so changing either ends them all. */
export const changeMember = async (
  tx: Transaction,
  sessions: Sessions,
  id: string,
  changes: MemberChanges,
): Promise<Member> => {
  const member = await updateMember(tx, id, changes);
  await (changes.role || changes.country
    ? sessions.end(tx, id)
    : sessions.refresh(tx, id));
  return member;
};
