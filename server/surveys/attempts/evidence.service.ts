import { idSchema } from '../../../contract/common';
import type { Attempt } from '../../../contract/surveys/attempts';
import { typicalMinutesOf } from '../../../contract/surveys/ranking';
import { ATTEMPT_KEY_PREFIX } from '../../ledger/reward-keys';
import type { Sql } from '../../libs/database';
import { findAttemptsWithFigures } from './attempts.queries';
import { presentAttempt } from './present-attempt';

/** An attempt as support sees it. */
export interface AttemptEvidence extends Attempt {
  memberId: string;
  surveyId: string;
  partnerId: string;
  /** Of its ledger entries and its partner's calls. */
  rewardKey: string;
  /** The measured length, or the stated one until enough attempts have ended. */
  typicalMinutes: number;
}

/** Takes any text, and leaves out what is no attempt's id. Whose it is, is the caller's to check. */
export const findAttemptEvidence = async (
  sql: Sql,
  ids: string[],
  now: Date,
): Promise<AttemptEvidence[]> => {
  const rows = await findAttemptsWithFigures(
    sql,
    ids.flatMap(text => idSchema.safeParse(text).data ?? []),
  );
  return rows.map(row => ({
    ...presentAttempt(row, now),
    memberId: row.memberId,
    surveyId: row.surveyId,
    partnerId: row.partnerId,
    rewardKey: ATTEMPT_KEY_PREFIX + row.id,
    typicalMinutes:
      (row.figures && typicalMinutesOf(row.figures)) ?? row.minutes,
  }));
};
