import { subDays } from 'date-fns';
import type { SettleRewards } from '../ledger/rewards.service';
import type { Core } from '../libs/core';
import { HOURLY } from '../libs/jobs';
import { addGauge } from '../libs/metrics';
import type { Subject } from '../libs/subject';
import { callbackRouter } from './callbacks.routes';
import { createCallTaker } from './callbacks.service';
import {
  countHeldCalls,
  deleteCallsBefore,
  deleteCallsOfMember,
} from './calls.queries';

// Twice the 90 days in which partners reverse, so that a dispute still has its evidence.
const KEEP_DAYS = 180;

export const createCallbacks = (core: Core, settle: SettleRewards): Subject => {
  const { db, clock } = core;
  addGauge(
    core,
    'sayworth_callbacks_held',
    'Calls from partners that wait for a person',
    () => countHeldCalls(db),
  );

  return {
    routers: { callbacks: callbackRouter(core, createCallTaker(core, settle)) },
    jobs: [
      {
        name: 'prune-partner-calls',
        cron: HOURLY,
        run: () => deleteCallsBefore(db, subDays(clock.now(), KEEP_DAYS)),
      },
    ],
    erase: deleteCallsOfMember,
  };
};
