import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import type { RaceRound } from './compete.config';
import {
  awaitEntrants,
  findUnpaidRaces,
  lockUnpaidRace,
  markPrizesPaid,
} from './races.queries';
import { findLeaders } from './scores.queries';
import type { Tally } from './tally.service';

/** Pays every race that has ended, however long ago, once. */
export const payPrizes = async (
  { db, clock }: Core,
  ledger: Ledger,
  tally: Tally,
): Promise<void> => {
  // Catches a reward confirmed in the last instant, and anyone whose role has changed.
  const recount = async (raceId: string, afterId?: string): Promise<void> => {
    const lastId = await db.transaction(async tx => {
      const entrants = await awaitEntrants(tx, raceId, afterId);
      await tally.review(tx, entrants);
      return entrants.at(-1);
    });
    if (lastId) {
      await tally.catchUp();
      await recount(raceId, lastId);
    }
  };

  const pay = ({ id, terms: { title, prizes } }: RaceRound): Promise<void> =>
    db.transaction(async tx => {
      if (!(await lockUnpaidRace(tx, id))) {
        return;
      }
      await tally.catchUpIn(tx);
      await markPrizesPaid(tx, id);
      const wins = (await findLeaders(tx, id)).flatMap(({ memberId }, place) =>
        prizes[place] ? { memberId, coins: prizes[place] } : [],
      );
      const winnerIds = wins.map(win => win.memberId);
      await ledger.withBook(tx, winnerIds, book =>
        wins.forEach(win =>
          book.add({ ...win, source: 'race', refId: id, title }),
        ),
      );
    });

  for (const race of await findUnpaidRaces(db, clock.now())) {
    await recount(race.id);
    await pay(race);
  }
};
