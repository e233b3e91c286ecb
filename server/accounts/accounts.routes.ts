import { accountRoutes } from '../../contract/accounts/routes';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import {
  cancelDeletion,
  getDeletion,
  requestDeletion,
} from './deletion.service';
import { getMember } from './members.queries';
import { changeMember, changeTimeZone, presentMe } from './members.service';
import type { Sessions } from './sessions.service';

export const accountHandlers = (core: Core, sessions: Sessions): Handler[] => [
  handle(accountRoutes.me, async ({ caller }) =>
    presentMe(await getMember(core.db, caller.id), core.clock.now()),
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
    presentMe(await cancelDeletion(tx, sessions, caller.id), core.clock.now()),
  ),
];
