import { accountRoutes } from '../../contract/accounts/routes';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import { orNotFound } from '../libs/refusal';
import {
  cancelDeletion,
  presentDeletion,
  requestDeletion,
} from './deletion.service';
import { getMember } from './members.queries';
import { changeMember, changeTimeZone, presentMe } from './members.service';
import type { Sessions } from './sessions.service';

export const accountHandlers = (core: Core, sessions: Sessions): Handler[] => [
  handle(accountRoutes.me, async ({ caller }) =>
    presentMe(await getMember(core.db, caller.id)),
  ),
  handle(accountRoutes.updateMe, async ({ tx, caller, body }) => {
    if (body.timeZone) {
      await changeTimeZone(tx, caller.id, body.timeZone, core.clock.now());
    }
    return presentMe(await changeMember(tx, sessions, caller.id, body));
  }),
  handle(accountRoutes.requestDeletion, ({ tx, caller }) =>
    requestDeletion(core, tx, sessions, caller.id),
  ),
  handle(accountRoutes.deletion, async ({ caller }) =>
    presentDeletion(
      orNotFound((await getMember(core.db, caller.id)).deletionRequestedAt),
    ),
  ),
  handle(accountRoutes.cancelDeletion, async ({ tx, caller }) => {
    await cancelDeletion(tx, sessions, caller.id);
    return presentMe(await getMember(tx, caller.id));
  }),
];
