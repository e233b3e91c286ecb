import { subHours } from 'date-fns';
import { dayIn } from '../libs/calendar';
import type { Sql } from '../libs/database';
import { findScreenOutsSince } from './rewards.queries';

const LONGEST_DAY_HOURS = 26;

/** How many paid screen-outs each member has had on their own calendar day. */
export const countScreenOutsToday = async (
  sql: Sql,
  members: { id: string; timeZone: string }[],
  now: Date,
): Promise<Map<string, number>> => {
  const ids = members.map(member => member.id);
  const recent =
    ids.length > 0
      ? await findScreenOutsSince(sql, ids, subHours(now, LONGEST_DAY_HOURS))
      : [];
  return new Map(
    members.map(({ id, timeZone }) => [
      id,
      recent.filter(
        entry =>
          entry.memberId === id &&
          dayIn(entry.createdAt, timeZone) === dayIn(now, timeZone),
      ).length,
    ]),
  );
};
