import { PODIUM_SIZE, type Race } from '../../contract/compete/schemas';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { Refusal, orNotFound } from '../libs/refusal';
import { watchRounds } from '../libs/rounds';
import { TOP_SIZE } from './boards';
import { racesSection, type RaceRound } from './compete.config';
import {
  enterRace,
  findRace,
  findRaceScores,
  type RaceScore,
} from './races.queries';
import { standingsOf } from './standings';
import type { Tally } from './tally.service';

export interface Races {
  /** The active ones, the next of each series, then the latest results that anyone ran for. */
  list(memberId: string): Promise<Race[]>;
  get(memberId: string, id: string): Promise<Race>;
  join(tx: Transaction, memberId: string, id: string): Promise<void>;
}

const RECENT_DAYS = 14;
const RECENT_RACES = 3;

const statusOf = (race: RaceRound, now: string): Race['status'] => {
  if (now < race.startsAt) {
    return 'upcoming';
  }
  return now < race.endsAt ? 'active' : 'counting';
};

const placeOf = (score: RaceScore): Race['me'] => {
  const { coins, ahead, tiedAhead, nextHigherCoins } = score;
  if (coins === 0) {
    return { rank: null, coins, coinsToClimb: null };
  }
  const coinsToBeat = tiedAhead > 0 ? coins : nextHigherCoins;
  return {
    rank: ahead + tiedAhead + 1,
    coins,
    coinsToClimb: coinsToBeat && coinsToBeat + 1 - coins,
  };
};

export const createRaces = (core: Core, tally: Tally): Races => {
  const { db, clock } = core;
  const plannedRaces = watchRounds(core, racesSection, RECENT_DAYS);

  const present = async (
    races: RaceRound[],
    memberId: string,
    leaderCount: number,
  ): Promise<Race[]> => {
    const ids = races.map(race => race.id);
    let scores = await findRaceScores(db, ids, memberId);
    if (scores[0]?.behind) {
      await tally.catchUp();
      scores = await findRaceScores(db, ids, memberId);
    }
    const now = clock.now().toISOString();
    return Promise.all(
      races.map(async race => {
        const { id, startsAt, endsAt, terms } = race;
        const score = orNotFound(scores.find(own => own.id === id));
        const status = score.prizesPaid ? 'final' : statusOf(race, now);
        const leaders =
          status === 'upcoming' ? [] : await tally.leaders(id, score);
        return {
          id,
          title: terms.title ?? null,
          startsAt,
          endsAt,
          status,
          prizes: terms.prizes,
          standings: standingsOf(
            leaders.slice(0, leaderCount),
            memberId,
            'broken',
          ),
          me: score.joined ? placeOf(score) : null,
        };
      }),
    );
  };

  return {
    list: async memberId => {
      const planned = await plannedRaces(db);
      const now = clock.now().toISOString();
      const those = (status: Race['status']): RaceRound[] =>
        planned.filter(race => statusOf(race, now) === status);
      const races = [
        ...those('active'),
        ...those('upcoming').sort((a, b) =>
          a.startsAt.localeCompare(b.startsAt),
        ),
        ...those('counting').slice(-RECENT_RACES).reverse(),
      ];
      return (await present(races, memberId, PODIUM_SIZE)).filter(
        race => race.status !== 'final' || race.me || race.standings.length > 0,
      );
    },

    get: async (memberId, id) => {
      const race = orNotFound(await findRace(db, id));
      return orNotFound((await present([race], memberId, TOP_SIZE))[0]);
    },

    join: async (tx, memberId, id) => {
      const { endsAt } = orNotFound(await findRace(tx, id));
      const isOver = clock.now().toISOString() >= endsAt;
      if (isOver || !(await enterRace(tx, id, memberId))) {
        throw new Refusal('race_ended');
      }
      // Coins confirmed before joining count too.
      await tally.review(tx, [memberId]);
    },
  };
};
