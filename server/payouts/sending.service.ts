import { addSeconds, differenceInSeconds } from 'date-fns';
import type { Core } from '../libs/core';
import type { Job } from '../libs/jobs';
import { findProvider } from './payouts.config';
import { PROVIDER_TIMEOUT_SECONDS, askProvider } from './provider-client';
import { findNextDue, leaseDue, reschedule } from './sending.queries';
import type { Settle } from './settlement.service';
import { SEND_JOB, type Timeline } from './timeline.service';
import type { StoredRequest } from './withdrawals.queries';

const CALLS_AT_ONCE = 8;
const LEASE_SECONDS = PROVIDER_TIMEOUT_SECONDS * 3;
const FIRST_WAIT_SECONDS = 30;
const LONGEST_WAIT_SECONDS = 3600;
const SWEEP_SECONDS = 60;

/** Sends requests to their providers and polls them. Only a provider's own word ever fails one. */
export const createSendJob = (
  core: Core,
  timeline: Timeline,
  settle: Settle,
): Job => {
  const { db, clock, config, jobs, log } = core;

  /** Commits `processing` before anything is sent, so that a sent request cannot be cancelled. */
  const lease = (): Promise<StoredRequest[]> =>
    db.transaction(async tx => {
      const now = clock.now();
      const due = await leaseDue(
        tx,
        now,
        addSeconds(now, LEASE_SECONDS),
        CALLS_AT_ONCE,
      );
      due
        .filter(request => request.tries === 1)
        .forEach(request => timeline.announce(tx, request));
      return due;
    });

  const backOff = (
    { id, providerId, tries }: StoredRequest,
    trouble: string,
  ): Promise<unknown> => {
    log.warn(
      { id, providerId, tries, trouble },
      'No word from a payout provider',
    );
    const wait = Math.min(
      FIRST_WAIT_SECONDS * 2 ** (tries - 1),
      LONGEST_WAIT_SECONDS,
    );
    return reschedule(db, id, false, addSeconds(clock.now(), wait));
  };

  const pursue = async (request: StoredRequest): Promise<unknown> => {
    const { id, providerId } = request;
    const provider = findProvider(config, providerId);
    if (!providerId || !provider) {
      return backOff(request, 'The provider is no longer configured');
    }
    const answer = await askProvider(core, provider, request);
    if ('trouble' in answer) {
      return backOff(request, answer.trouble);
    }
    await reschedule(
      db,
      id,
      true,
      addSeconds(clock.now(), provider.pollEverySeconds),
    );
    return (
      answer.report.status !== 'processing' && settle(answer.report, providerId)
    );
  };

  return {
    name: SEND_JOB,
    run: async () => {
      let due: StoredRequest[];
      do {
        due = await lease();
        await Promise.all(
          due.map(request =>
            pursue(request).catch((err: unknown) =>
              log.error({ err, id: request.id }, 'Could not settle a request'),
            ),
          ),
        );
      } while (due.length === CALLS_AT_ONCE);

      const next = await findNextDue(db);
      const wait = next
        ? Math.max(1, differenceInSeconds(next, clock.now()) + 1)
        : Infinity;
      if (wait < SWEEP_SECONDS) {
        jobs.wake(SEND_JOB, wait);
      }
    },
  };
};
