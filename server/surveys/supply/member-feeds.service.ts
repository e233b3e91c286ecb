import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';
import type { Core } from '../../libs/core';
import type { Sql } from '../../libs/database';
import type { Client } from '../../libs/handler';
import { readFeed } from '../../partners/feed.service';
import { aliasOf } from '../../partners/member-alias';
import { toListing, type Listing } from '../matching/listing';
import type { Respondent } from '../profile/respondents.service';
import { feedItemSchema } from './feed-item';
import { idPrefixOf, panelsWith, type Panel, type Survey } from './survey';
import { findFigures } from './surveys.queries';

/** The partners that do their own matching, and are asked about one member at a time. */
export interface MemberFeeds {
  /** What they offer now. An answer that is not in within moments goes to `onLate` instead. */
  offeredTo(member: Respondent, client: Client): Promise<Listing[]>;
  /** Waits for the partner if need be, since an old link may no longer work. */
  find(
    sql: Sql,
    id: string,
    member: Respondent,
    client: Client,
  ): Promise<Listing | undefined>;
  forget(): void;
}

interface Offer {
  askedAt: number;
  listings: Promise<Listing[]>;
  arrived?: Listing[];
  /** Whether a list has gone out without it. */
  missed?: boolean;
}

const KEEP_MS = 120_000;
const GRACE_MS = 150;
const TIMEOUT_MS = 4000;
const MAX_BYTES = 512 * 1024;
const MAX_OFFERS = 2500;

export const createMemberFeeds = (
  core: Core,
  onLate: (member: Respondent, listings: Listing[]) => void,
): MemberFeeds => {
  const { db, clock, config, vault, log } = core;
  const offers = new LRUCache<string, Offer>({ max: MAX_OFFERS });
  const schemas = new WeakMap<Panel, Map<string, z.ZodType<Survey>>>();
  const slowPanels = new Set<string>();

  const schemaFor = (panel: Panel, locale: string): z.ZodType<Survey> => {
    const byLocale = schemas.get(panel) ?? new Map<string, z.ZodType<Survey>>();
    const schema = byLocale.get(locale) ?? feedItemSchema(panel, locale);
    schemas.set(panel, byLocale.set(locale, schema));
    return schema;
  };

  const ask = async (
    sql: Sql,
    panel: Panel,
    { id, country, languages }: Respondent,
    client: Client,
  ): Promise<Listing[]> => {
    const began = performance.now();
    const { items, skipped } = await readFeed(
      core,
      panel.surveys,
      schemaFor(panel, `${languages[0]}-${country}`),
      {
        timeoutMs: TIMEOUT_MS,
        maxBytes: MAX_BYTES,
        params: {
          member: aliasOf(vault, panel.id, id),
          country,
          languages: languages.join(','),
          deviceKind: client.deviceKind,
          ip: client.ip,
          userAgent: client.userAgent,
        },
      },
    );
    if (performance.now() - began < GRACE_MS) {
      slowPanels.delete(panel.id);
    }
    if (skipped.length > 0) {
      log.warn({ partner: panel.id, first: skipped[0] }, 'Feed items skipped');
    }
    const figures = await findFigures(
      sql,
      items.map(item => item.id),
    );
    return items.map(item => toListing(item, figures.get(item.id)));
  };

  const offerOf = (
    sql: Sql,
    panel: Panel,
    member: Respondent,
    client: Client,
  ): Offer => {
    const key = [
      panel.id,
      member.id,
      member.country,
      member.languages,
      client.deviceKind,
    ].join();
    const now = clock.now().getTime();
    const kept = offers.get(key);
    // A transaction must not wait for work that needs a second connection.
    if (
      kept &&
      Math.abs(now - kept.askedAt) < KEEP_MS &&
      (kept.arrived || sql === db)
    ) {
      return kept;
    }
    const offer: Offer = {
      askedAt: now,
      listings: ask(sql, panel, member, client)
        .catch((err: unknown) => {
          log.warn({ err, partner: panel.id }, 'A member feed failed');
          return [];
        })
        .then(listings => {
          offer.arrived = listings;
          if (offer.missed) {
            onLate(member, listings);
          }
          return listings;
        }),
    };
    offers.set(key, offer);
    return offer;
  };

  const promptly = async (panel: Panel, offer: Offer): Promise<Listing[]> => {
    if (!offer.arrived && !slowPanels.has(panel.id)) {
      await Promise.race([offer.listings, sleep(GRACE_MS)]);
    }
    if (!offer.arrived) {
      offer.missed = true;
      slowPanels.add(panel.id);
    }
    return offer.arrived ?? [];
  };

  return {
    offeredTo: async (member, client) =>
      (
        await Promise.all(
          panelsWith(config, 'member').map(panel =>
            promptly(panel, offerOf(db, panel, member, client)),
          ),
        )
      ).flat(),
    find: async (sql, id, member, client) => {
      for (const panel of panelsWith(config, 'member')) {
        const listings = id.startsWith(idPrefixOf(panel))
          ? await offerOf(sql, panel, member, client).listings
          : [];
        const found = listings.find(listing => listing.id === id);
        if (found) {
          return found;
        }
      }
      return undefined;
    },
    forget: () => offers.clear(),
  };
};
