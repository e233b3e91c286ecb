import { setTimeout as sleep } from 'node:timers/promises';
import type { Core } from '../../libs/core';
import { toListing, type Listing } from '../matching/listing';
import { Market } from '../matching/market';
import { withSharedParts } from './shared-parts';
import { findRevisionsAfter } from './surveys.queries';

/** This process's copy of the live surveys, indexed by country. */
export interface Catalogue {
  find(id: string): Listing | undefined;
  marketOf(country: string): Market;
  /** Catches up with the database. */
  load(): Promise<void>;
  /** Has every process catch up, and resolves once this one has. */
  refresh(): Promise<void>;
  stop(): Promise<void>;
}

// Rebuilding takes at most a fifth of the process's time, however often the supply changes.
const REST_PER_BUILD = 4;

export const createCatalogue = (
  { db, bus, log }: Core,
  onArrivals: (arrivals: Listing[]) => Promise<void>,
): Catalogue => {
  const changes = bus.topic<null>('surveys');
  const listings = new Map<string, Listing>();
  const markets = new Map<string, Market>();
  // Both outlast a failed read, whose changes the next one then indexes.
  const unindexed = new Map<string, Listing[]>();
  const arrivedIds: string[] = [];
  let seen = 0;
  let restUntil = 0;
  let running: Promise<unknown> = Promise.resolve();
  let queued: Promise<void> | undefined;
  let stopped = false;

  const marketOf = (country: string): Market =>
    markets.get(country) ?? Market.EMPTY;
  const isCurrent = (listing: Listing): boolean =>
    listings.get(listing.id) === listing;

  const replace = (id: string, listing: Listing | null): void => {
    const before = listings.get(id);
    for (const country of [before, listing].flatMap(
      one => one?.survey.countries ?? [],
    )) {
      unindexed.set(country, unindexed.get(country) ?? []);
    }
    if (!listing) {
      listings.delete(id);
      return;
    }
    listings.set(id, listing);
    listing.survey.countries.forEach(country =>
      unindexed.get(country)?.push(listing),
    );
    if (!before) {
      arrivedIds.push(id);
    }
  };

  const catchUp = async (): Promise<void> => {
    for (let more = !stopped; more;) {
      const rows = await findRevisionsAfter(db, seen);
      for (const { id, revision, content, figures } of rows) {
        replace(id, content && toListing(withSharedParts(content), figures));
        seen = revision;
      }
      more = rows.length > 0;
    }
    const began = performance.now();
    for (const [country, added] of unindexed) {
      markets.set(country, await marketOf(country).with(added, isCurrent));
    }
    unindexed.clear();
    restUntil =
      performance.now() + (performance.now() - began) * REST_PER_BUILD;
    await onArrivals(
      arrivedIds.splice(0).flatMap(id => listings.get(id) ?? []),
    );
  };

  // One run at a time, and one more for everything that changed meanwhile.
  const load = (): Promise<void> => {
    if (!queued) {
      queued = running.then(async () => {
        await sleep(Math.max(0, restUntil - performance.now()));
        queued = undefined;
        await catchUp();
      });
      running = queued.catch((err: unknown) =>
        log.error({ err }, 'Could not load the surveys'),
      );
    }
    return queued;
  };
  changes.listen(load);
  bus.onGap(load);

  return {
    find: id => listings.get(id),
    marketOf,
    load,
    refresh: () => {
      changes.send(null);
      return load();
    },
    stop: async () => {
      stopped = true;
      await running;
    },
  };
};
