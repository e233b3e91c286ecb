import type { RewardSubject } from '../ledger/reward-matching';
import type { Core } from '../libs/core';
import type { Subject } from '../libs/subject';
import { createAttempts } from './attempts/attempts.service';
import { finishLinkRouter } from './attempts/finish-link.routes';
import { TALLY_JOB, createTracker } from './attempts/tracker.service';
import { createArrivals } from './matching/arrivals.service';
import { createMatcher } from './matching/matching.service';
import { eraseRespondent } from './profile/profile.queries';
import { createRespondents } from './profile/respondents.service';
import { createCatalogue } from './supply/catalogue.service';
import { createMemberFeeds } from './supply/member-feeds.service';
import { pollCatalogues } from './supply/polling.service';
import { tallyAttempts } from './supply/tally.service';
import { surveyHandlers } from './surveys.routes';

export interface Surveys extends Subject {
  rewards: RewardSubject;
  /** Reads every feed now, due or not, and resolves once this process lists the result. */
  sync(): Promise<void>;
}

export const createSurveys = (core: Core): Surveys => {
  const respondents = createRespondents(core);
  const arrivals = createArrivals(core, respondents);
  const catalogue = createCatalogue(core, arrivals.announce);
  const memberFeeds = createMemberFeeds(core, arrivals.announceTo);
  const matcher = createMatcher(core, respondents, catalogue, memberFeeds);
  const tracker = createTracker(core);
  const attempts = createAttempts(core, respondents, matcher, tracker);

  return {
    handlers: surveyHandlers(core, respondents, matcher, attempts),
    routers: { attempts: finishLinkRouter(tracker) },
    rewards: tracker.rewards,
    jobs: [
      {
        name: 'poll-survey-feeds',
        run: () => pollCatalogues(core, false, catalogue.refresh),
      },
      {
        name: TALLY_JOB,
        run: async () => {
          await tracker.abandonForgotten();
          await tallyAttempts(core.db);
          await catalogue.refresh();
        },
      },
    ],
    sync: () => {
      memberFeeds.forget();
      return pollCatalogues(core, true, catalogue.refresh);
    },
    start: catalogue.load,
    stop: catalogue.stop,
    erase: eraseRespondent,
  };
};
