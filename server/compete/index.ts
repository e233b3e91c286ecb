import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import { HOURLY } from '../libs/jobs';
import { planRounds } from '../libs/rounds';
import type { Subject } from '../libs/subject';
import { deleteUnlocksOf } from './achievements.queries';
import { createAchievements } from './achievements.service';
import { achievementsSection, racesSection } from './compete.config';
import { competeHandlers } from './compete.routes';
import { pruneLeaderboards } from './leaderboards.service';
import { payPrizes } from './prizes.service';
import { deleteEntriesOf } from './races.queries';
import { createRaces } from './races.service';
import { createTally } from './tally.service';

export const createCompete = (core: Core, ledger: Ledger): Subject => {
  const tally = createTally(core);
  const races = createRaces(core, tally);
  const achievements = createAchievements(core, ledger);
  ledger.saved.listen(tally.noteEarnings);
  ledger.saved.listen(achievements.recordUnlocks);

  return {
    handlers: competeHandlers(core, tally, races, achievements),
    jobs: [
      { name: 'add-up-scores', run: tally.catchUp },
      { name: 'plan-races', run: () => planRounds(core, racesSection) },
      { name: 'pay-race-prizes', run: () => payPrizes(core, ledger, tally) },
      {
        name: 'prune-leaderboards',
        cron: HOURLY,
        run: () => pruneLeaderboards(core),
      },
    ],
    configSections: [racesSection, achievementsSection],
    stop: tally.stop,
    erase: async (tx, memberId) => {
      await deleteUnlocksOf(tx, memberId);
      await deleteEntriesOf(tx, memberId);
      await tally.review(tx, [memberId]);
    },
  };
};
