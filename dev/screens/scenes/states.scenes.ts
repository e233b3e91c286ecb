import type { Role } from '../../../contract/accounts/schemas';
import type { Page } from '../../../contract/common';
import { competeRoutes } from '../../../contract/compete/routes';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { offerRoutes } from '../../../contract/offers/routes';
import { payoutRoutes } from '../../../contract/payouts/routes';
import type { Route } from '../../../contract/route';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { supportRoutes } from '../../../contract/support/routes';
import { surveyRoutes } from '../../../contract/surveys/routes';
import type { Scene } from '../scene';
import { statesScene, type Place } from '../states-scene';
import { goTo, goToTab, openTab } from '../steps';

type Open = Place['open'];

const tab =
  (name: string, segment?: string): Open =>
  take =>
    goToTab(take, name, segment);

const screen =
  (name: string): Open =>
  take =>
    goTo(take, name);

/** Opens on the last item of a list's first page. */
const detail =
  (name: string, list: Route, role: Role = 'member'): Open =>
  async take => {
    const { items } = (await take.cast[role].call(list)) as Page<{
      id: string;
    }>;
    await goTo(take, name, { id: items.at(-1)?.id });
  };

const thenTap =
  (open: Open, ...keys: string[]): Open =>
  async take => {
    await open(take);
    for (const key of keys) {
      await take.tap(key);
    }
  };

const empty = { items: [], nextCursor: null };
const agentTicket = detail('AgentTicket', agentRoutes.queue, 'agent');

const PLACES: Record<Role, Record<string, Place>> = {
  member: {
    home: { open: tab('Home'), reads: /\/(daily|drops|missions|surveys)$/ },
    'surveys-list': {
      open: tab('Earn', 'surveys'),
      reads: /\/(surveys|survey-matches)(\?|$)/,
      empty,
    },
    'surveys-sheet': {
      open: thenTap(tab('Home'), 'surveys.card.details'),
      reads: /\/surveys\/[^/]+$/,
    },
    'surveys-mine': {
      open: screen('MySurveys'),
      reads: /\/(attempts|survey-pay)(\?|$)/,
      empty,
    },
    'surveys-result': {
      open: detail('Attempt', surveyRoutes.attempts),
      reads: /\/attempts\//,
    },
    'surveys-profile': {
      open: screen('SurveyProfile'),
      reads: /\/me\/answers$/,
    },
    'surveys-better-matches': {
      open: screen('BetterMatches'),
      reads: /\/survey-matches$/,
    },
    'surveys-alerts': {
      open: screen('SurveyAlerts'),
      reads: /\/survey-alerts$/,
    },
    offers: {
      open: tab('Earn', 'offers'),
      reads: /\/offers$/,
      empty: { ...empty, startedCount: 0 },
    },
    'offer-detail': {
      open: detail('OfferDetail', offerRoutes.list),
      reads: /\/offers\//,
    },
    'offers-mine': {
      open: screen('MyOffers'),
      reads: /\/offer-clicks$/,
      empty,
    },
    missions: { open: tab('Earn', 'missions'), reads: /\/missions$/, empty },
    races: { open: tab('Compete', 'races'), reads: /\/races$/, empty },
    race: { open: detail('Race', competeRoutes.races), reads: /\/races/ },
    leaderboards: {
      open: tab('Compete', 'leaderboards'),
      reads: /\/leaderboards/,
      empty: { ...empty, me: { rank: null, coins: 0 }, resetsAt: null },
    },
    achievements: {
      open: tab('Compete', 'achievements'),
      reads: /\/achievements$/,
      empty,
    },
    wallet: { open: tab('Wallet'), reads: /\/(ledger|earnings)/ },
    entry: { open: detail('Entry', ledgerRoutes.history), reads: /\/ledger/ },
    withdraw: { open: screen('Withdraw'), reads: /\/payout-methods$/, empty },
    'gift-cards': { open: screen('GiftCards'), reads: /\/gift-cards$/, empty },
    'gift-card': {
      open: detail('GiftCard', payoutRoutes.giftCards),
      reads: /\/gift-cards$/,
    },
    requests: { open: screen('Requests'), reads: /\/withdrawals$/, empty },
    request: {
      open: detail('RequestStatus', payoutRoutes.list),
      reads: /\/withdrawals/,
    },
    more: { open: tab('More') },
    tickets: { open: screen('Tickets'), reads: /\/tickets$/, empty },
    ticket: { open: detail('Ticket', supportRoutes.list), reads: /\/tickets/ },
    'new-ticket': { open: screen('NewTicket') },
    'new-ticket-attach': {
      open: thenTap(screen('NewTicket'), 'support.form.attachSurvey'),
      reads: /\/attempts(\?|$)/,
      empty,
    },
    chat: { open: screen('Chat'), reads: /\/chat\/rooms\//, empty },
    'chat-blocks': {
      open: screen('ChatBlocks'),
      reads: /\/chat\/blocks$/,
      empty,
    },
    settings: { open: screen('Settings') },
    passkeys: { open: screen('Passkeys'), reads: /\/me\/passkeys$/, empty },
  },
  agent: {
    'agent-queue': { open: screen('AgentQueue'), reads: /\/agent\// },
    'agent-search': {
      open: async take => {
        await goTo(take, 'AgentSearch');
        await take.page.getByRole('textbox').fill('coins');
      },
      reads: /\/agent\/tickets\?/,
      empty,
    },
    'agent-ticket': { open: agentTicket, reads: /\/agent\/tickets\// },
    'agent-member': {
      open: thenTap(agentTicket, 'agent.tabs.member'),
      reads: /\/agent\/.*\/(member|ledger)$/,
    },
    'agent-country': {
      open: thenTap(agentTicket, 'agent.tabs.member', 'agent.member.country'),
      reads: /\/countries/,
    },
    'agent-saved-replies': {
      open: thenTap(agentTicket, 'agent.saved.title'),
      reads: /\/saved-replies$/,
    },
    'agent-hand-over': {
      open: thenTap(agentTicket, 'common.options', 'agent.menu.handOver'),
      reads: /\/colleagues$/,
    },
  },
  moderator: {
    'chat-reports': {
      open: screen('ChatReports'),
      reads: /\/chat\/reports$/,
      empty,
    },
    'chat-mutes': {
      open: take =>
        goTo(take, 'ChatReports').then(() =>
          openTab(take, 'chat.segments.muted'),
        ),
      reads: /\/chat\/mutes$/,
      empty,
    },
    'chat-log': {
      open: thenTap(screen('ChatReports'), 'chat.segments.log'),
      reads: /\/chat\/log$/,
      empty,
    },
  },
};

export const statesScenes: Scene[] = Object.entries(PLACES).flatMap(
  ([role, places]) =>
    Object.entries(places).map(([name, place]) =>
      statesScene(name, place, ({ cast }) => cast[role as Role]),
    ),
);
