import { accountRoutes } from './accounts/routes';
import { agentRoutes } from './support/agent-routes';
import { bonusRoutes } from './bonuses/routes';
import { chatRoutes } from './chat/routes';
import { competeRoutes } from './compete/routes';
import { ledgerRoutes } from './ledger/routes';
import { offerRoutes } from './offers/routes';
import { payoutRoutes } from './payouts/routes';
import type { Route } from './route';
import { supportRoutes } from './support/routes';
import { surveyRoutes } from './surveys/routes';

/** Every route that the app calls, by subject and name. */
export const routesBySubject: Record<string, Record<string, Route>> = {
  accounts: accountRoutes,
  ledger: ledgerRoutes,
  surveys: surveyRoutes,
  offers: offerRoutes,
  payouts: payoutRoutes,
  bonuses: bonusRoutes,
  compete: competeRoutes,
  chat: chatRoutes,
  support: supportRoutes,
  agents: agentRoutes,
};
