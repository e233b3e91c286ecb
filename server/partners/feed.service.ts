import { setImmediate as nextTurn } from 'node:timers/promises';
import { subSeconds } from 'date-fns';
import { z } from 'zod';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { fetchJson, type FetchOptions } from '../libs/fetch-json';
import type { Feed } from './feed.config';
import {
  beginPoll,
  notePollFailure,
  notePollSuccess,
  type PollKey,
  type SkippedItem,
} from './polls.queries';

const MAX_FEED_BYTES = 200 * 1024 * 1024;
const ITEMS_PER_TURN = 100;
// Jobs run about once a minute, and a few seconds early must still count as due.
const DUE_SLACK_SECONDS = 30;

const envelopeSchema = z.object({ items: z.array(z.unknown()) });

/** Reads a feed of the shape `{items: [...]}`. A broken or repeated item is skipped. */
export const readFeed = async <Item extends { id: string }>(
  { settings }: Core,
  feed: Pick<Feed, 'url' | 'tokenEnv'>,
  itemSchema: z.ZodType<Item>,
  options: FetchOptions = {},
): Promise<{ items: Item[]; skipped: SkippedItem[] }> => {
  const headers = feed.tokenEnv
    ? { authorization: `Bearer ${settings.secretNamed(feed.tokenEnv)}` }
    : undefined;
  const envelope = envelopeSchema.safeParse(
    await fetchJson(feed.url, {
      maxBytes: MAX_FEED_BYTES,
      headers,
      ...options,
    }),
  ).data;
  if (!envelope) {
    throw new Error('The answer has no "items" list');
  }

  const items = new Map<string, Item>();
  const skipped: SkippedItem[] = [];
  for (const [index, raw] of envelope.items.entries()) {
    const { data, error } = itemSchema.safeParse(raw);
    if (data && !items.has(data.id)) {
      items.set(data.id, data);
    } else {
      const [issue] = error?.issues ?? [];
      skipped.push({
        item:
          JSON.stringify((raw as { id?: unknown } | null)?.id)?.slice(0, 80) ??
          `number ${index + 1}`,
        problem: issue
          ? `${issue.path.join('.') || 'item'}: ${issue.message}`
          : 'id: Listed twice',
      });
    }
    if (index % ITEMS_PER_TURN === ITEMS_PER_TURN - 1) {
      await nextTurn();
    }
  }
  return { items: [...items.values()], skipped };
};

export interface Poll<Item> extends PollKey {
  feed: Feed;
  itemSchema: z.ZodType<Item>;
  /** Polls even if the feed is not due. */
  force?: boolean;
  /** Replaces the partner's catalogue. */
  store(tx: Transaction, items: Item[]): Promise<unknown>;
}

/** Polls a catalogue if it is due, on one process. A failure is recorded, and keeps the last good catalogue. */
export const pollFeed = async <Item extends { id: string }>(
  core: Core,
  poll: Poll<Item>,
): Promise<void> => {
  const { db, clock, log } = core;
  const dueSince = subSeconds(
    clock.now(),
    poll.feed.everyMinutes * 60 - DUE_SLACK_SECONDS,
  );
  const started = await beginPoll(
    db,
    poll,
    clock.now(),
    poll.force ? null : dueSince,
  );
  if (!started) {
    return;
  }

  const about = { partner: poll.partnerId, feed: poll.name };
  try {
    const { items, skipped } = await readFeed(core, poll.feed, poll.itemSchema);
    const [first] = skipped;
    if (first && items.length === 0) {
      throw new Error(
        `No item could be read; ${first.item} has ${first.problem}`,
      );
    }
    if (first) {
      log.warn(
        { ...about, count: skipped.length, first },
        'Feed items skipped',
      );
    }
    await db.transaction(async tx => {
      if (
        await notePollSuccess(
          tx,
          poll,
          { ...started, itemCount: items.length, skipped },
          clock.now(),
        )
      ) {
        await poll.store(tx, items);
      }
    });
  } catch (err) {
    log.warn({ ...about, err }, 'Poll failed');
    await notePollFailure(db, poll, (err as Error).message);
  }
};
