import { idSchema, type Page } from '../../../contract/common';
import type { Attempt } from '../../../contract/surveys/attempts';
import { typicalMinutesOf } from '../../../contract/surveys/ranking';
import type { Sql } from '../../libs/database';
import { seqBefore, toPage } from '../../libs/paging';
import {
  REWARD_KEY_PREFIX,
  findAttemptsBefore,
  findAttemptsWithFigures,
} from './attempts.queries';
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

/** Takes any text, and leaves out what is no attempt's id or reference. Whose it is, is the caller's to check. */
export const findAttemptEvidence = async (
  sql: Sql,
  idsOrReferences: string[],
  now: Date,
): Promise<AttemptEvidence[]> => {
  const rows = await findAttemptsWithFigures(
    sql,
    idsOrReferences.flatMap(text => idSchema.safeParse(text).data ?? []),
    idsOrReferences.map(text => text.trim().toUpperCase()),
  );
  return rows.map(row => ({
    ...presentAttempt(row, now),
    memberId: row.memberId,
    surveyId: row.surveyId,
    partnerId: row.partnerId,
    rewardKey: REWARD_KEY_PREFIX + row.id,
    typicalMinutes:
      (row.figures && typicalMinutesOf(row.figures)) ?? row.minutes,
  }));
};

/** A member's attempts, newest first. */
export const listAttempts = async (
  sql: Sql,
  memberId: string,
  now: Date,
  cursor?: string,
): Promise<Page<Attempt>> =>
  toPage(
    await findAttemptsBefore(sql, memberId, seqBefore(cursor)),
    row => row.seq,
    row => presentAttempt(row, now),
  );
