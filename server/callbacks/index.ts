import type { SettleRewards } from '../ledger/rewards.service';
import type { Core } from '../libs/core';
import type { Subject } from '../libs/subject';
import { callbackRouter } from './callbacks.routes';
import { createCallTaker } from './callbacks.service';
import { deleteCallsOfMember } from './calls.queries';

export const createCallbacks = (
  core: Core,
  settle: SettleRewards,
): Subject => ({
  router: callbackRouter(core, createCallTaker(core, settle)),
  erase: deleteCallsOfMember,
});
