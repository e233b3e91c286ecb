import { t } from 'i18next';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import { chatRoutes } from '../../../contract/chat/routes';
import { competeRoutes } from '../../../contract/compete/routes';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { offerRoutes } from '../../../contract/offers/routes';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { supportRoutes } from '../../../contract/support/routes';
import { surveyRoutes } from '../../../contract/surveys/routes';

/** The screen shows a field of the first item that has it. */
const listing =
  (route, field, input?) =>
  async ({ call }) => ({
    shows: (await call(route, input)).items.find(item => item[field])[field],
  });

/** The screen opens on the list's first item. */
const detailOf =
  (route, pick) =>
  async ({ call }) => {
    const [item] = (await call(route)).items;
    return { params: { id: item.id }, shows: pick(item) };
  };

const saying = key => () => ({ shows: t(key) });

/** For each tab or segment, something that it must show. */
export const TAB_VISITS = {
  Home: async ({ call }) => ({
    shows: t('bonuses.daily.title', await call(bonusRoutes.daily)),
  }),
  'Earn/offers': listing(offerRoutes.list, 'title'),
  'Earn/surveys': listing(surveyRoutes.list, 'title'),
  'Earn/missions': listing(bonusRoutes.missions, 'bonusCoins'),
  'Compete/races': async ({ call }) => ({
    shows: (await call(competeRoutes.races)).items[0].prizes[0].toLocaleString(
      'en',
    ),
  }),
  'Compete/leaderboards': () => ({ shows: 'All time' }),
  'Compete/achievements': saying('bonuses.claimed'),
  Wallet: listing(ledgerRoutes.history, 'title'),
  More: () => ({ shows: 'SunnyWren' }),
};

/** For each other screen, how to open it and something that it must show. */
export const SCREEN_VISITS = {
  Welcome: () => ({ shows: 'support@sayworth.test' }),
  Locked: saying('accounts.deletion.lockedDetail'),
  Settings: ({ email }) => ({ shows: email }),
  Passkeys: saying('accounts.passkeys.none'),

  MySurveys: listing(surveyRoutes.attempts, 'title'),
  Attempt: detailOf(surveyRoutes.attempts, attempt => attempt.reference),
  SurveyBrowser: async ({ call }) => {
    const [survey] = (await call(surveyRoutes.list)).items.filter(
      ({ openQuestions }) => openQuestions === 0,
    );
    const params = await call(surveyRoutes.start, { params: survey });
    return { params, shows: survey.title };
  },
  SurveyProfile: saying('profile.privacy'),
  BetterMatches: async ({ call }) => ({
    shows: t('profile.better.position', {
      number: 1,
      total: (await call(surveyRoutes.matches)).plan.questions.length,
    }),
  }),
  SurveyAlerts: saying('surveys.alerts.minRate'),

  OfferDetail: detailOf(offerRoutes.list, offer => offer.steps[0].title),
  MyOffers: listing(offerRoutes.started, 'title'),
  Race: detailOf(competeRoutes.races, race => race.prizes.at(-1)),

  Entry: detailOf(ledgerRoutes.history, entry =>
    Math.abs(entry.coins).toLocaleString('en'),
  ),
  Withdraw: listing(payoutRoutes.methods, 'name'),
  GiftCards: listing(payoutRoutes.giftCards, 'brand'),
  GiftCard: detailOf(payoutRoutes.giftCards, card => card.brand),
  Requests: listing(payoutRoutes.list, 'title'),
  RequestStatus: detailOf(payoutRoutes.list, request => request.title),

  Chat: listing(chatRoutes.history, 'body', { params: { room: 'en' } }),
  ChatBlocks: saying('chat.noBlocks'),
  ChatReports: listing(chatRoutes.reports, 'body'),

  Tickets: listing(supportRoutes.list, 'subject'),
  Ticket: detailOf(supportRoutes.list, ticket => ticket.subject),
  NewTicket: saying('support.form.attachSurvey'),
  AgentSearch: saying('agent.search.about'),
  AgentQueue: listing(agentRoutes.queue, 'subject'),
  AgentTicket: detailOf(agentRoutes.queue, ticket => ticket.subject),
};
