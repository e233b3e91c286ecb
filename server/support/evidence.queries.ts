import type { Sql } from '../libs/database';
import type { TicketState } from './ticket-state';

export const countClaims = (
  sql: Sql,
  { memberId, number, item }: TicketState,
): Promise<{
  otherClaims: number;
  earlierClaims: number;
  confirmedSurveys: number;
}> =>
  sql.one(
    `SELECT confirmed_surveys,
       (SELECT count(*) FROM tickets
        WHERE origin = 'claim' AND member_id = $1 AND number < $2) AS earlier_claims,
       (SELECT count(*) FROM tickets
        WHERE origin = 'claim' AND item ->> 'surveyId' = $3 AND member_id <> $1) AS other_claims
     FROM members WHERE id = $1`,
    [memberId, number, item?.surveyId],
  );
