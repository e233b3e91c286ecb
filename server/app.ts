import type { Server } from 'node:http';
import type { Express } from 'express';
import { createAccounts } from './accounts';
import { createSessions, type Sessions } from './accounts/sessions.service';
import { createBonuses } from './bonuses';
import { createCallbacks } from './callbacks';
import { createChat } from './chat';
import { createCompete } from './compete';
import { ledgerHandlers } from './ledger/ledger.routes';
import { createLedger, type Ledger } from './ledger/ledger.service';
import { createRewards, type SettleRewards } from './ledger/rewards.service';
import type { ConfigSection } from './libs/config';
import type { Core } from './libs/core';
import { createHttpApp } from './libs/http';
import { createKeyKeeper } from './libs/idempotency';
import { limitsSection } from './libs/limits';
import { serveSockets } from './libs/socket-server';
import type { Subject } from './libs/subject';
import { createOffers, type Offers } from './offers';
import { findPartner, partnersSection } from './partners/partners.config';
import { createPayouts, type Payouts } from './payouts';
import { createSupport } from './support';
import { createSurveys, type Surveys } from './surveys';

export interface App {
  http: Express;
  sessions: Sessions;
  ledger: Ledger;
  settleRewards: SettleRewards;
  surveys: Surveys;
  offers: Offers;
  payouts: Payouts;
  configSections: ConfigSection[];
  /** Starts the subjects, the jobs and the sockets of `server`. Returns the function that stops them. */
  start(server: Server): Promise<() => Promise<void>>;
}

/** Wires the subjects together, and any `extras` beside them. Nothing runs until `start`. */
export const createApp = (core: Core, extras: Subject[] = []): App => {
  const sessions = createSessions(core);
  const ledger = createLedger(core);
  const surveys = createSurveys(core);
  const offers = createOffers(core);
  const payouts = createPayouts(core, ledger);
  const settleRewards = createRewards(core, ledger, {
    survey: surveys.rewards,
    offer: offers.rewards,
  });

  const otherSubjects: Subject[] = [
    ...extras,
    createSupport(core, { sessions, ledger, payouts }),
    createCallbacks(core, settleRewards),
    surveys,

    offers,
    payouts,
    createBonuses(core, ledger),
    createCompete(core, ledger),
    createChat(core),
    {
      handlers: ledgerHandlers(core, id => findPartner(core.config, id)),
      configSections: [partnersSection, limitsSection],
    },
    createKeyKeeper(core),
    { jobs: [core.mail.job], erase: core.mail.erase },
  ];
  const subjects = [
    createAccounts(core, { sessions, otherSubjects }),
    ...otherSubjects,
  ];

  return {
    http: createHttpApp(core, sessions, subjects),
    sessions,
    ledger,
    settleRewards,
    surveys,
    offers,
    payouts,
    configSections: subjects.flatMap(subject => subject.configSections ?? []),
    start: async server => {
      await Promise.all(subjects.map(subject => subject.start?.()));
      await core.jobs.start(
        subjects.flatMap(subject => subject.jobs ?? []),
        core.settings.JOB_SCHEDULES,
      );
      const closeSockets = serveSockets(server, core, sessions);
      return async () => {
        closeSockets();
        await core.jobs.stop();
        await Promise.all(subjects.map(subject => subject.stop?.()));
      };
    },
  };
};
