import { differenceInSeconds } from 'date-fns';
import type { bonusRoutes } from '../../contract/bonuses/routes';
import type { Drop } from '../../contract/bonuses/schemas';
import type { RouteResponse } from '../../contract/route';
import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import type { Job } from '../libs/jobs';
import { Refusal } from '../libs/refusal';
import { planRounds, watchRounds } from '../libs/rounds';
import { isWithin } from '../libs/schedule';
import { dropsSection, type DropRound } from './bonuses.config';
import { findDrops, markAnnounced, takePlace } from './drops.queries';

export interface Drops {
  list(memberId: string): Promise<RouteResponse<typeof bonusRoutes.drops>>;
  claim(tx: Transaction, memberId: string, id: string): Promise<Drop>;
  job: Job;
}

const JOB_NAME = 'open-drops';
// The job's own schedule is only good to the minute, so it is woken for a start this near.
const WAKE_WITHIN_SECONDS = 150;

const present = (
  { id, startsAt, endsAt, terms }: DropRound,
  claims: number,
): Omit<Drop, 'claimed'> => ({ id, startsAt, endsAt, ...terms, claims });

export const createDrops = (core: Core, ledger: Ledger): Drops => {
  const { db, clock, hub, jobs } = core;
  const plannedDrops = watchRounds(core, dropsSection);

  const timetable = async (): Promise<{
    running: DropRound[];
    nextStartsAt: string | null;
  }> => {
    const planned = await plannedDrops(db);
    const now = clock.now().toISOString();
    const starts = planned.map(drop => drop.startsAt).sort();
    return {
      running: planned.filter(drop => isWithin(drop, now)),
      nextStartsAt: starts.find(start => start > now) ?? null,
    };
  };

  const announce = (
    drop: DropRound,
    nextStartsAt: string | null,
  ): Promise<void> =>
    db.transaction(async tx => {
      const fresh = await markAnnounced(tx, drop.id);
      if (fresh && fresh.claims < drop.terms.maxClaims) {
        hub.publish(tx, 'everyone', {
          type: 'drop',
          ...present(drop, fresh.claims),
          nextStartsAt,
        });
      }
    });

  return {
    list: async memberId => {
      const { running, nextStartsAt } = await timetable();
      const ids = running.map(drop => drop.id);
      const rows = ids.length > 0 ? await findDrops(db, ids, memberId) : [];
      return {
        items: rows.map(row => ({
          ...present(row, row.claims),
          claimed: row.claimed,
        })),
        nextCursor: null,
        nextStartsAt,
      };
    },

    claim: async (tx, memberId, id) => {
      const drop = await ledger.withBook(tx, [memberId], async book => {
        const [found] = await findDrops(tx, [id], memberId);
        if (!found || book.now < found.startsAt) {
          throw new Refusal('not_found');
        }
        if (found.claimed) {
          throw new Refusal('already_claimed');
        }
        const { coinsEach, maxClaims } = found.terms;
        if (book.now >= found.endsAt || found.claims >= maxClaims) {
          throw new Refusal('drop_ended');
        }
        book.add({ memberId, source: 'drop', refId: id, coins: coinsEach });
        return found;
      });
      // Every claimant waits for this row, so it is taken last and held for the shortest time.
      const place = await takePlace(tx, drop);
      if (!place) {
        throw new Refusal('drop_ended');
      }
      return { ...present(drop, place.claims), claimed: true };
    },

    job: {
      name: JOB_NAME,
      run: async () => {
        await planRounds(core, dropsSection);
        const { running, nextStartsAt } = await timetable();
        for (const drop of running) {
          await announce(drop, nextStartsAt);
        }
        const wait = nextStartsAt
          ? differenceInSeconds(nextStartsAt, clock.now()) + 1
          : Infinity;
        if (wait <= WAKE_WITHIN_SECONDS) {
          jobs.wake(JOB_NAME, wait);
        }
      },
    },
  };
};
