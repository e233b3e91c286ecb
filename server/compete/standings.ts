import type { Standing } from '../../contract/compete/schemas';
import type { Leader } from './scores.queries';

/** Numbers the leaders for one viewer. Members' ids stay on the server. */
export const standingsOf = (
  leaders: Leader[],
  viewerId: string,
  ties: 'shared' | 'broken',
): Standing[] => {
  let rank = 0;
  return leaders.map(({ memberId, name, coins }, index) => {
    if (ties === 'broken' || coins !== leaders[index - 1]?.coins) {
      rank = index + 1;
    }
    return memberId === viewerId
      ? { rank, name, coins, isMe: true }
      : { rank, name, coins };
  });
};
