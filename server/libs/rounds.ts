import { max, min, subHours } from 'date-fns';
import type { Core } from './core';
import type { Sql } from './database';
import type { RoundOf, Series, SeriesSection } from './rounds.config';
import { findRounds, lockPlan, savePlan } from './rounds.queries';
import { windowsFrom, type Schedule, type Window } from './schedule';

/** A series never covers the same time twice, even when its schedule has been changed. */
const windowsAfter = (
  { endsAt }: Window,
  schedule: Schedule,
  now: Date,
): Window[] => {
  const windows = windowsFrom(schedule, max([now, endsAt])).filter(
    window => window.startsAt >= endsAt,
  );
  const isRunning = now.toISOString() < endsAt;
  return isRunning ? windows.slice(0, 1) : windows;
};

/**
 * Stores each series' current and next round. One that has not started follows
 * the configuration; one that has started keeps its terms and runs to its end.
 */
export const planRounds = <S extends Series>(
  { db, bus, clock, config }: Core,
  section: SeriesSection<S>,
): Promise<void> =>
  db.transaction(async tx => {
    await lockPlan(tx, section.name);
    const now = clock.now();
    const allSeries = config.get(section);
    const starts = allSeries.flatMap(({ schedule }) =>
      windowsFrom(schedule, now).map(window => window.startsAt),
    );
    const stored = await findRounds(tx, section, min([now, ...starts]));

    const isScheduled = ({ seriesId, startsAt }: RoundOf<S>): boolean =>
      allSeries.some(
        ({ id, schedule }) =>
          id === seriesId &&
          windowsFrom(schedule, new Date(startsAt))[0]?.startsAt === startsAt,
      );
    const started = stored.filter(round => round.startsAt <= now.toISOString());
    const calledOff = stored.filter(
      round => !started.includes(round) && !isScheduled(round),
    );
    const wanted = allSeries.flatMap(({ id, schedule, ...terms }) => {
      const latest = started.findLast(round => round.seriesId === id);
      const windows = latest
        ? windowsAfter(latest, schedule, now)
        : windowsFrom(schedule, now);
      return windows.map(window => ({ id, terms, ...window }));
    });

    await savePlan(
      tx,
      section.name,
      wanted,
      calledOff.map(({ id }) => id),
      now,
    );
    await bus.topic<null>(`rounds:${section.name}`).sendWith(tx, null);
  });

/** Keeps the planned rounds in memory, soonest end first, until `keepDays` after their end. */
export const watchRounds = <S extends Series>(
  { bus, clock }: Core,
  section: SeriesSection<S>,
  keepDays: number = 0,
): ((sql: Sql) => Promise<RoundOf<S>[]>) => {
  let cache: { rounds?: RoundOf<S>[] } = {};
  const forget = (): void => {
    cache = {};
  };
  bus.topic(`rounds:${section.name}`).listen(forget);
  bus.onGap(forget);

  return async sql => {
    const since = subHours(clock.now(), keepDays * 24);
    // A read that crosses a new plan fills the cache that the plan threw away.
    const filling = cache;
    filling.rounds ??= await findRounds(sql, section, since);
    return filling.rounds;
  };
};
