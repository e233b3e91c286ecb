import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';
import type { Core } from '../../libs/core';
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
  /** Waits until the partner behind a survey has given a fresh answer, since an old link may no longer work. */
  renew(id: string, member: Respondent, client: Client): Promise<unknown>;
  /** From the partners' latest answers, without asking them. */
  find(id: string, member: Respondent, client: Client): Listing | undefined;
  forget(): void;
}

interface FeedAnswer {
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
const MAX_ANSWERS = 2500;

const keyOf = (panel: Panel, member: Respondent, client: Client): string =>
  [
    panel.id,
    member.id,
    member.country,
    member.languages,
    client.deviceKind,
  ].join();

export const createMemberFeeds = (
  core: Core,
  onLate: (member: Respondent, listings: Listing[]) => void,
): MemberFeeds => {
  const { db, clock, config, vault, log } = core;
  const answers = new LRUCache<string, FeedAnswer>({ max: MAX_ANSWERS });
  const schemas = new WeakMap<Panel, Map<string, z.ZodType<Survey>>>();
  const slowPanels = new Set<string>();

  const schemaFor = (panel: Panel, locale: string): z.ZodType<Survey> => {
    const byLocale = schemas.get(panel) ?? new Map<string, z.ZodType<Survey>>();
    const schema = byLocale.get(locale) ?? feedItemSchema(panel, locale);
    schemas.set(panel, byLocale.set(locale, schema));
    return schema;
  };

  const ask = async (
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
      db,
      items.map(item => item.id),
    );
    return items.map(item => toListing(item, figures.get(item.id)));
  };

  const answerOf = (
    panel: Panel,
    member: Respondent,
    client: Client,
  ): FeedAnswer => {
    const key = keyOf(panel, member, client);
    const now = clock.now().getTime();
    const kept = answers.get(key);
    if (kept && Math.abs(now - kept.askedAt) < KEEP_MS) {
      return kept;
    }
    const answer: FeedAnswer = {
      askedAt: now,
      listings: ask(panel, member, client)
        .catch((err: unknown) => {
          log.warn({ err, partner: panel.id }, 'A member feed failed');
          return [];
        })
        .then(listings => {
          answer.arrived = listings;
          if (answer.missed) {
            onLate(member, listings);
          }
          return listings;
        }),
    };
    answers.set(key, answer);
    return answer;
  };

  const promptly = async (
    panel: Panel,
    answer: FeedAnswer,
  ): Promise<Listing[]> => {
    if (!answer.arrived && !slowPanels.has(panel.id)) {
      await Promise.race([answer.listings, sleep(GRACE_MS)]);
    }
    if (!answer.arrived) {
      answer.missed = true;
      slowPanels.add(panel.id);
    }
    return answer.arrived ?? [];
  };

  const panelsBehind = (id: string): Panel[] =>
    panelsWith(config, 'member').filter(panel =>
      id.startsWith(idPrefixOf(panel)),
    );

  return {
    offeredTo: async (member, client) =>
      (
        await Promise.all(
          panelsWith(config, 'member').map(panel =>
            promptly(panel, answerOf(panel, member, client)),
          ),
        )
      ).flat(),
    renew: (id, member, client) =>
      Promise.all(
        panelsBehind(id).map(panel => answerOf(panel, member, client).listings),
      ),
    find: (id, member, client) =>
      panelsBehind(id)
        .flatMap(
          panel => answers.get(keyOf(panel, member, client))?.arrived ?? [],
        )
        .find(listing => listing.id === id),
    forget: () => answers.clear(),
  };
};
