import { isBefore } from 'date-fns';
import type { Me } from '../../contract/accounts/schemas';
import { walletOf } from '../../contract/ledger/rules';
import { daysFrom } from '../libs/calendar';
import type { Transaction } from '../libs/database';
import { Refusal } from '../libs/refusal';
import { streakAt } from '../libs/streak';
import {
  lockMember,
  updateMember,
  updateTimeZone,
  type Member,
  type MemberChanges,
} from './members.queries';
import type { Sessions } from './sessions.service';

const ZONE_FIXED_DAYS = 7;

const zoneFixedUntil = ({ timeZoneChangedAt }: Member): string | null =>
  timeZoneChangedAt && daysFrom(timeZoneChangedAt, ZONE_FIXED_DAYS);

/** Phones differ over names such as Asia/Kolkata and Asia/Calcutta. */
const canonicalZone = (timeZone: string): string =>
  new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

export const presentMe = (member: Member, now: Date): Me => ({
  id: member.id,
  email: member.email,
  displayName: member.displayName,
  role: member.role,
  country: member.country,
  language: member.language,
  surveyLanguages: member.surveyLanguages,
  timeZone: member.timeZone,
  timeZoneFixedUntil: zoneFixedUntil(member),
  displayUnit: member.displayUnit,
  streakDays: streakAt(member, now),
  mutedUntil: member.mutedUntil,
  deletionRequestedAt: member.deletionRequestedAt,
  createdAt: member.createdAt,
  ...walletOf(member),
});

/** The zone decides the member's day, so it cannot be moved at will for an early bonus. */
export const changeTimeZone = async (
  tx: Transaction,
  id: string,
  timeZone: string,
  now: Date,
): Promise<void> => {
  const member = await lockMember(tx, id);
  if (canonicalZone(timeZone) === canonicalZone(member.timeZone)) {
    return;
  }
  const until = zoneFixedUntil(member);
  if (until && isBefore(now, until)) {
    throw new Refusal('time_zone_fixed', { until });
  }
  await updateTimeZone(tx, id, timeZone, now);
};

/** Tokens carry the role and country, so changing either ends them all. */
export const changeMember = async (
  tx: Transaction,
  sessions: Sessions,
  id: string,
  changes: MemberChanges,
): Promise<Member> => {
  const member = await updateMember(tx, id, changes);
  if (changes.role || changes.country) {
    await sessions.end(tx, id);
  } else {
    sessions.refresh(tx, id);
  }
  return member;
};
