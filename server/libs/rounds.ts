import { max, min, subHours } from 'date-fns';
import { z } from 'zod';
import type { Round } from '../../contract/bonuses/schemas';
import type { ConfigSection } from './config';
import type { Core } from './core';
import type { Sql } from './database';
import { windowsFrom, type Schedule, type Window } from './schedule';

/** One entry of the operator's drops, missions or races. */
interface Series {
  id: string;
  schedule: Schedule;
}

type SeriesSection<S extends Series> = ConfigSection<z.ZodType<S[]>>;

export interface RoundOf<S extends Series> extends Round {
  seriesId: string;
  plannedAt: string;
  terms: Omit<S, keyof Series>;
}

export const ROUND_COLUMNS =
  'id, series_id, starts_at, ends_at, planned_at, terms';

/** What one bonus or prize may pay. The cap catches a slip of the keyboard. */
export const prizeCoinsSchema = z.int().min(1).max(10_000_000);

/** A section that lists things by id, and is empty until the operator fills it. */
export const listSchema = <Item extends z.ZodType<{ id: string }>>(
  item: Item,
): z.ZodDefault<z.ZodArray<Item>> =>
  z
    .array(item)
    .max(100)
    .refine(
      items => new Set(items.map(({ id }) => id)).size === items.length,
      'Each id can be used only once',
    )
    .default([]);

const findRounds = <S extends Series>(
  sql: Sql,
  { name }: SeriesSection<S>,
  endingAfter: Date,
): Promise<RoundOf<S>[]> =>
  sql.rows(
    `SELECT ${ROUND_COLUMNS} FROM rounds WHERE kind = $1 AND ends_at > $2
     ORDER BY ends_at, starts_at DESC, series_id`,
    [name, endingAfter],
  );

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
    await tx.run('SELECT pg_advisory_xact_lock(hashtext($1))', [section.name]);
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

    await tx.run(
      `WITH called_off AS (DELETE FROM rounds WHERE id = ANY ($4))
       INSERT INTO rounds (kind, planned_at, series_id, starts_at, ends_at, terms)
       SELECT $1, $2, * FROM json_to_recordset($3)
         AS r (id text, "startsAt" timestamptz, "endsAt" timestamptz, terms jsonb)
       ON CONFLICT (kind, series_id, starts_at)
         DO UPDATE SET ends_at = excluded.ends_at, terms = excluded.terms`,
      [
        section.name,
        now,
        JSON.stringify(wanted),
        calledOff.map(({ id }) => id),
      ],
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
