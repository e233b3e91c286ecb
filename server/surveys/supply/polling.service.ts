import { hash } from 'node:crypto';
import { subDays } from 'date-fns';
import type { Core } from '../../libs/core';
import type { Transaction } from '../../libs/database';
import { inSlices } from '../../libs/slices';
import { pollFeed } from '../../partners/feed.service';
import { feedItemSchema } from './feed-item';
import { panelsWith, type Survey } from './survey';
import {
  deleteWithdrawnBefore,
  findDigestsAfter,
  lockCatalogue,
  upsertSurveys,
  withdrawOtherPartners,
  withdrawSurveys,
} from './surveys.queries';

// A survey that returns within this time keeps its figures.
const KEEP_WITHDRAWN_DAYS = 30;

/** Replaces a partner's catalogue, writing only what has changed. */
export const storeCatalogue = async (
  tx: Transaction,
  partnerId: string,
  surveys: Survey[],
  now: Date,
): Promise<void> => {
  await lockCatalogue(tx);
  const unseen = new Map<string, string>();
  for (let last: string | undefined = ''; last !== undefined;) {
    const rows = await findDigestsAfter(tx, partnerId, last);
    rows.forEach(({ id, digest }) => unseen.set(id, digest));
    last = rows.at(-1)?.id;
  }

  await inSlices(surveys, async slice => {
    const changed = slice
      .map(content => ({
        id: content.id,
        digest: hash('sha1', JSON.stringify(content), 'base64'),
        content,
      }))
      .filter(({ id, digest }) => unseen.get(id) !== digest);
    slice.forEach(({ id }) => unseen.delete(id));
    if (changed.length > 0) {
      await upsertSurveys(tx, partnerId, changed, now);
    }
  });
  await withdrawSurveys(tx, [...unseen.keys()], now);
};

/** Polls the catalogues side by side, calling `afterEach` as each is done so that none waits for a slow one. */
export const pollCatalogues = async (
  core: Core,
  force: boolean,
  afterEach: () => Promise<void>,
): Promise<void> => {
  const { db, clock, config } = core;
  const panels = panelsWith(config, 'catalogue');
  const tidying = db.transaction(async tx => {
    await lockCatalogue(tx);
    await withdrawOtherPartners(
      tx,
      panels.map(({ id }) => id),
      clock.now(),
    );
    await deleteWithdrawnBefore(tx, subDays(clock.now(), KEEP_WITHDRAWN_DAYS));
  });
  const polls = panels.map(panel =>
    pollFeed(core, {
      partnerId: panel.id,
      name: 'surveys',
      feed: panel.surveys,
      itemSchema: feedItemSchema(panel),
      force,
      store: (tx, surveys) =>
        storeCatalogue(tx, panel.id, surveys, clock.now()),
    }),
  );
  await Promise.all([tidying, ...polls].map(work => work.then(afterEach)));
};
