import { competeRoutes } from '../../contract/compete/routes';
import { payPrizes } from '../../server/compete/prizes.service';
import { createTally } from '../../server/compete/tally.service';
import { sendCallbackFor } from '../partners/stand-in-partner';
import type { Stage } from '../stage';
import type { Cast, Seeder } from './cast';

const [SUNDAY, MONDAY] = [0, 1];
// As multiples of the member's coins this week, which puts the member about fifth.
const RIVALS = [1.9, 1.65, 1.4, 1.06, 0.7, 0.6, 0.5, 0.4, 0.3, 0.2, 0.12, 0.06];

const runRaces = async (
  stage: Stage,
  { member, crowd }: Cast,
  week: string,
): Promise<void> => {
  const { items } = await member.call(competeRoutes.races);
  for (const { id } of items.filter(race => race.status === 'active')) {
    await Promise.all(
      [member, ...crowd].map(runner =>
        runner.call(competeRoutes.joinRace, { params: { id } }),
      ),
    );
  }
  const { me } = await member.call(competeRoutes.leaderboard, {
    params: { period: 'week' },
  });
  await Promise.all(
    crowd.map((rival, place) =>
      sendCallbackFor(stage, {
        memberId: rival.id,
        kind: 'offer',
        transactionId: `${week}-race-${place}`,
        status: 'confirmed',
        coins:
          5 * Math.round(((RIVALS[place] ?? 0) * Math.max(me.coins, 500)) / 5),
      }),
    ),
  );
};

const claimAllButOne = async ({ member }: Cast): Promise<void> => {
  const { items } = await member.call(competeRoutes.achievements);
  const unlocked = items.filter(({ status }) => status === 'unlocked');
  for (const { id } of unlocked.slice(0, -1)) {
    await member.call(competeRoutes.claimAchievement, { params: { id } });
  }
};

export const competeSeeder: Seeder = {
  liveDay: async (stage, cast, daysAgo) => {
    const { core, app, clock } = stage;
    const weekday = daysAgo <= 7 && clock.now().getUTCDay();
    if (weekday === SUNDAY && daysAgo > 0) {
      await runRaces(stage, cast, 'past');
    } else if (weekday === MONDAY) {
      const tally = createTally(core);
      await payPrizes(core, app.ledger, tally).finally(tally.stop);
    }
    if (daysAgo % 8 === 3) {
      await claimAllButOne(cast);
    }
  },

  finish: (stage, cast) => runRaces(stage, cast, 'current'),
};
