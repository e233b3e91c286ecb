import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import { planRounds } from '../libs/rounds';
import type { Subject } from '../libs/subject';
import { dropsSection, missionsSection } from './bonuses.config';
import { bonusHandlers } from './bonuses.routes';
import { createDrops } from './drops.service';
import { deleteProgressOf } from './missions.queries';
import { createMissions } from './missions.service';

export const createBonuses = (core: Core, ledger: Ledger): Subject => {
  const drops = createDrops(core, ledger);
  const missions = createMissions(core, ledger);
  const planMissions = (): Promise<void> => planRounds(core, missionsSection);
  ledger.saved.listen(missions.advance);

  return {
    handlers: bonusHandlers(core, ledger, drops, missions),
    jobs: [drops.job, { name: 'plan-missions', run: planMissions }],
    configSections: [dropsSection, missionsSection],
    // After a long stop, the first callback must already find its missions.
    start: planMissions,
    erase: deleteProgressOf,
  };
};
