import { accountRoutes } from '../../contract/accounts/routes';
import { createBatcher } from '../libs/batcher';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import { orNotFound } from '../libs/refusal';
import {
  cancelDeletion,
  getDeletion,
  requestDeletion,
} from './deletion.service';
import { findMembers } from './members.queries';
import { changeMember, changeTimeZone, presentMe } from './members.service';
import type { Sessions } from './sessions.service';

const MAX_BATCH = 100;

export const accountHandlers = (core: Core, sessions: Sessions): Handler[] => {
  // Every app asks for its member on opening and on reconnecting, so those who ask together share a read.
  const findMember = createBatcher(MAX_BATCH, (ids: string[]) =>
    findMembers(core.db, ids),
  );

  return [
    handle(accountRoutes.me, async ({ caller }) =>
      presentMe(orNotFound(await findMember(caller.id)), core.clock.now()),
    ),
    handle(accountRoutes.updateMe, async ({ tx, caller, body }) => {
      const now = core.clock.now();
      if (body.timeZone) {
        await changeTimeZone(tx, caller.id, body.timeZone, now);
      }
      return presentMe(await changeMember(tx, sessions, caller.id, body), now);
    }),
    handle(accountRoutes.requestDeletion, ({ tx, caller }) =>
      requestDeletion(core, tx, sessions, caller.id),
    ),
    handle(accountRoutes.deletion, ({ caller }) =>
      getDeletion(core.db, caller.id),
    ),
    handle(accountRoutes.cancelDeletion, async ({ tx, caller }) =>
      presentMe(
        await cancelDeletion(tx, sessions, caller.id),
        core.clock.now(),
      ),
    ),
  ];
};
