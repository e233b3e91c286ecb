import { z } from 'zod';
import type { Round } from '../../contract/bonuses/schemas';
import type { ConfigSection } from './config';
import type { Schedule } from './schedule';
import { uniqueIds } from './unique-ids';

/** One entry of the operator's drops, missions or races. */
export interface Series {
  id: string;
  schedule: Schedule;
}

export type SeriesSection<S extends Series> = ConfigSection<z.ZodType<S[]>>;

export interface RoundOf<S extends Series> extends Round {
  seriesId: string;
  plannedAt: string;
  terms: Omit<S, keyof Series>;
}

/** What one bonus or prize may pay. The cap catches a slip of the keyboard. */
export const prizeCoinsSchema = z.int().min(1).max(10_000_000);

/** A section that lists things by id, and is empty until the operator fills it. */
export const listSchema = <Item extends z.ZodType<{ id: string }>>(
  item: Item,
): z.ZodDefault<z.ZodArray<Item>> =>
  z.array(item).max(100).check(uniqueIds).default([]);
