import type { Language } from '../../contract/languages';
import type { MaskedWithdrawal } from '../../contract/payouts/schemas';
import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import type { Sql } from '../libs/database';
import { addGauge } from '../libs/metrics';
import { parseOrRefuse } from '../libs/refusal';
import type { Subject } from '../libs/subject';
import {
  addGiftCodes,
  type StockResult,
  type StockedGift,
} from './gift-cards.service';
import { giftCardsSection, payoutMethodsSection } from './payouts.config';
import { payoutHandlers } from './payouts.routes';
import { presentSummary } from './present';
import { paymentOf, type Payment } from './provider-client';
import { providerRouter } from './provider.routes';
import { createRatesJob, storeRates, type RateTable } from './rates.service';
import { createRequests, type Holds } from './requests.service';
import { listStartedManual, startManual } from './sending.queries';
import { createSendJob } from './sending.service';
import {
  createSettlement,
  reportSchema,
  type Report,
  type Verdict,
} from './settlement.service';
import { createTimeline } from './timeline.service';
import {
  anonymiseRequests,
  findRequest,
  hasOpenRequest,
  secondsOldestIsOpen,
} from './withdrawals.queries';

export interface Payouts extends Subject, Holds {
  /** A member's request as an agent may see it. */
  view(
    sql: Sql,
    memberId: string,
    id: string,
    language: Language,
  ): Promise<MaskedWithdrawal | undefined>;
  /** The requests to pay by hand. Each is returned once, and only after `processing` is committed. */
  exportManual(): Promise<Payment[]>;
  /** Those exported earlier and not yet settled. */
  listExported(): Promise<Payment[]>;
  settle(report: Report): Promise<Verdict>;
  /** Adds every new code, or none if one is faulty. */
  addGiftCodes(cardId: string, gifts: StockedGift[]): Promise<StockResult>;
  storeRates(table: RateTable): Promise<number>;
}

export const createPayouts = (core: Core, ledger: Ledger): Payouts => {
  const { db, clock, vault } = core;
  const timeline = createTimeline(core, ledger);
  const requests = createRequests(core, ledger, timeline);
  const settle = createSettlement(core, timeline);
  addGauge(
    core,
    'sayworth_payouts_oldest_seconds',
    'Age of the oldest open request',
    () => secondsOldestIsOpen(db, clock.now()),
  );

  return {
    ...requests.holds,
    handlers: payoutHandlers(core, requests),
    routers: { 'payout-callbacks': providerRouter(core, settle) },
    jobs: [createRatesJob(core), createSendJob(core, timeline, settle)],
    configSections: [payoutMethodsSection, giftCardsSection],
    delaysErasure: hasOpenRequest,
    erase: anonymiseRequests,
    view: async (sql, memberId, id, language) => {
      const request = await findRequest(sql, memberId, id);
      return (
        request && {
          ...presentSummary(vault, request, language),
          holdReason: request.holdReason,
        }
      );
    },
    exportManual: () =>
      db.transaction(async tx => {
        const started = await startManual(tx, clock.now());
        started.forEach(request => timeline.announce(tx, request));
        return started.map(request => paymentOf(vault, request));
      }),
    listExported: async () =>
      (await listStartedManual(db)).map(request => paymentOf(vault, request)),
    settle: async report =>
      settle(parseOrRefuse(reportSchema, report, 'report')),
    addGiftCodes: (cardId, gifts) => addGiftCodes(core, cardId, gifts),
    storeRates: table => storeRates(core, table),
  };
};
