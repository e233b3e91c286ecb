import { dailyRefId } from '../../contract/bonuses/rules';
import type { DailyBonus } from '../../contract/bonuses/schemas';
import { lockMember } from '../accounts/members.queries';
import type { Ledger } from '../ledger/ledger.service';
import { dayIn } from '../libs/calendar';
import type { Clock } from '../libs/clock';
import type { Transaction } from '../libs/database';
import { Refusal } from '../libs/refusal';
import { dailyBonusOf } from '../libs/streak';
import { saveStreak } from './daily.queries';

export const claimDailyBonus = async (
  tx: Transaction,
  ledger: Ledger,
  clock: Clock,
  memberId: string,
): Promise<DailyBonus> => {
  const member = await lockMember(tx, memberId);
  const now = clock.now();
  const bonus = dailyBonusOf(member, now);
  if (bonus.claimed) {
    throw new Refusal('daily_claimed', { nextClaimAt: bonus.nextClaimAt });
  }
  const today = dayIn(now, member.timeZone);
  tx.pipeline(saveStreak(tx, memberId, today, bonus.day));
  await ledger.post(tx, {
    memberId,
    source: 'daily',
    refId: dailyRefId(today, bonus.day),
    coins: bonus.coins,
  });
  return { ...bonus, claimed: true, streakDays: bonus.day };
};
