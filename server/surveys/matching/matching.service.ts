import { PAGE_SIZE, type Page } from '../../../contract/common';
import {
  MAX_OPEN_QUESTIONS,
  openQuestionsFor,
  traitsOf,
} from '../../../contract/surveys/matching';
import {
  typicalMinutesOf,
  type Ranked,
  type SurveyOrder,
} from '../../../contract/surveys/ranking';
import type {
  MatchSummary,
  SurveyCard,
  SurveyDetails,
} from '../../../contract/surveys/schemas';
import { countScreenOutsToday } from '../../ledger/screen-outs.service';
import type { Caller } from '../../libs/caller';
import type { Core } from '../../libs/core';
import type { Client } from '../../libs/handler';
import { limitsSection } from '../../libs/limits';
import { toPage } from '../../libs/paging';
import { Refusal } from '../../libs/refusal';
import { findPartner, type Partner } from '../../partners/partners.config';
import type { Respondent, Respondents } from '../profile/respondents.service';
import type { Catalogue } from '../supply/catalogue.service';
import type { MemberFeeds } from '../supply/member-feeds.service';
import { hasTried, isClosed, toCard, type Match } from './listing';
import type { Search } from './market';
import { planQuestions } from './question-plan';

export interface Visit {
  caller: Caller;
  client: Client;
}

export interface Matcher {
  list(
    visit: Visit,
    order: SurveyOrder,
    cursor?: string,
  ): Promise<Page<SurveyCard>>;
  summarise(visit: Visit): Promise<Omit<MatchSummary, 'unfinished'>>;
  describe(visit: Visit, id: string): Promise<SurveyDetails>;
  /** Refuses, with the reason, a survey that the member cannot take. */
  check(
    member: Respondent,
    client: Client,
    id: string,
  ): Match & { partner: Partner };
  /** Comes before `check`, and may wait for a partner. */
  lookUp(visit: Visit, id: string): Promise<void>;
}

// The count and the plan look this far down the ranking.
const SUMMARY_DEPTH = 100;

/** A cursor names a spot in the ranking, so paging neither skips nor repeats as surveys come and go. */
const readCursor = (cursor: string): Ranked => {
  const [first, second, ...rest] = cursor.split('_');
  const [merit, minutes] = [Number(first), Number(second)];
  if (!Number.isFinite(merit + minutes)) {
    throw new Refusal('invalid_input', {
      field: 'cursor',
      problem: 'Not a cursor of this list',
    });
  }
  return {
    id: rest.join('_'),
    minutes,
    merits: { best: merit, likely: merit, shortest: merit, highest: merit },
  };
};

export const createMatcher = (
  { db, clock, config }: Core,
  respondents: Respondents,
  catalogue: Catalogue,
  memberFeeds: MemberFeeds,
): Matcher => {
  const search = async (
    { caller, client }: Visit,
    { order, limit, after, maxOpen }: Omit<Search, 'now'>,
  ): Promise<Match[]> => {
    const member = await respondents.load(caller, client.deviceKind);
    const extra = await memberFeeds.offeredTo(member, client);
    const now = clock.now().getTime();
    return catalogue
      .marketOf(caller.country)
      .search(member, { order, limit, after, maxOpen, extra, now });
  };

  const lookUp: Matcher['lookUp'] = async ({ caller, client }, id) => {
    if (!catalogue.find(id)) {
      await memberFeeds.renew(id, await respondents.load(caller), client);
    }
  };

  const check: Matcher['check'] = (member, client, id) => {
    const listing = catalogue.find(id) ?? memberFeeds.find(id, member, client);
    const partner = listing && findPartner(config, listing.survey.partnerId);
    if (!partner || isClosed(listing, clock.now().getTime())) {
      throw new Refusal('survey_closed');
    }
    if (hasTried(member, listing.survey)) {
      throw new Refusal('survey_tried');
    }
    const open = openQuestionsFor(listing.survey, member);
    if (!open || member.hidden.has(id)) {
      throw new Refusal('survey_mismatch');
    }
    return { listing, open, partner };
  };

  return {
    check,
    lookUp,
    list: async (visit, order, cursor) => {
      const { items, nextCursor } = toPage(
        await search(visit, {
          order,
          limit: PAGE_SIZE + 1,
          after: cursor ? readCursor(cursor) : undefined,
        }),
        ({ listing }) =>
          [listing.merits[order], listing.minutes, listing.id].join('_'),
        match => {
          // A partner that was just removed keeps its surveys until the next poll.
          const partner = findPartner(config, match.listing.survey.partnerId);
          return partner && toCard(match, partner);
        },
      );
      return { items: items.filter(card => card !== undefined), nextCursor };
    },
    summarise: async visit => {
      const matches = await search(visit, {
        order: 'best',
        limit: SUMMARY_DEPTH,
        maxOpen: Infinity,
      });
      return {
        count: matches.filter(({ open }) => open.length <= MAX_OPEN_QUESTIONS)
          .length,
        hasMore: matches.length === SUMMARY_DEPTH,
        plan: planQuestions(matches),
      };
    },
    describe: async ({ caller, client }, id) => {
      const member = await respondents.load(caller, client.deviceKind);
      await lookUp({ caller, client }, id);
      const match = check(member, client, id);
      const { survey, figures } = match.listing;
      const limits = config.get(limitsSection);
      const screenOuts = await countScreenOutsToday(db, [caller], clock.now());
      return {
        ...toCard(match, match.partner),
        ratings: figures.ratings,
        typicalMinutes: typicalMinutesOf(figures),
        matchedOn: traitsOf(survey.qualifications).filter(
          trait => member.facts[trait] !== undefined,
        ),
        questions: match.open,
        screenOut: {
          coins: limits.screenOutCoins,
          leftToday: Math.max(
            0,
            limits.paidScreenOutsPerDay - (screenOuts.get(caller.id) ?? 0),
          ),
        },
        confirmsWithinHours: match.partner.confirmsWithinHours,
      };
    },
  };
};
