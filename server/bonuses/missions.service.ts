import type { Mission } from '../../contract/bonuses/schemas';
import type { Book } from '../ledger/book';
import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import type { Sql, Transaction } from '../libs/database';
import { watchRounds } from '../libs/rounds';
import { isWithin } from '../libs/schedule';
import { missionsSection, type MissionRound } from './bonuses.config';
import { countChanges, stepsOf, windowOf } from './mission-counts';
import { addProgress, findProgress, markPaid } from './missions.queries';

export interface Missions {
  list(memberId: string): Promise<Mission[]>;
  /** Counts a saved book towards the running missions, and pays those that it finishes. */
  advance(tx: Transaction, book: Book): Promise<void>;
}

export const createMissions = (core: Core, ledger: Ledger): Missions => {
  const plannedMissions = watchRounds(core, missionsSection);
  const runningAt = async (sql: Sql, now: string): Promise<MissionRound[]> =>
    (await plannedMissions(sql)).filter(mission => isWithin(mission, now));

  const pay = async (
    tx: Transaction,
    { id, terms: { title, bonusCoins: coins } }: MissionRound,
    memberIds: string[],
  ): Promise<void> => {
    tx.pipeline(markPaid(tx, id, memberIds));
    await ledger.withBook(tx, memberIds, book =>
      memberIds.forEach(memberId =>
        book.add({ memberId, source: 'mission', refId: id, coins, title }),
      ),
    );
  };

  return {
    list: async memberId => {
      const running = await runningAt(core.db, core.clock.now().toISOString());
      const ids = running.map(mission => mission.id);
      const progress = await findProgress(core.db, memberId, ids);
      return running.map(mission => {
        const own = progress.find(({ missionId }) => missionId === mission.id);
        return {
          id: mission.id,
          title: mission.terms.title ?? null,
          startsAt: mission.startsAt,
          endsAt: mission.endsAt,
          countsFrom: windowOf(mission).startsAt,
          steps: stepsOf(mission, own),
          bonusCoins: mission.terms.bonusCoins,
          paid: own?.paid ?? false,
        };
      });
    },

    advance: async (tx, { changes, now }) => {
      const running = await runningAt(tx, now);
      const counts = running.flatMap(mission => countChanges(mission, changes));
      const progress = counts.length > 0 ? await addProgress(tx, counts) : [];
      for (const mission of running) {
        const finishers = progress
          .filter(own => own.missionId === mission.id && !own.paid)
          .filter(own => stepsOf(mission, own).every(step => step.done))
          .map(own => own.memberId);
        if (finishers.length > 0) {
          await pay(tx, mission, finishers);
        }
      }
    },
  };
};
