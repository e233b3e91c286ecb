import { accountRoutes } from '../../contract/accounts/routes';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import { getMember } from './members.queries';
import { changeMember, presentMe } from './members.service';
import type { Sessions } from './sessions.service';

export const accountHandlers = (
  { db }: Core,
  sessions: Sessions,
): Handler[] => [
  handle(accountRoutes.me, async ({ caller }) =>
    presentMe(await getMember(db, caller.id)),
  ),
  handle(accountRoutes.updateMe, async ({ tx, caller, body }) =>
    presentMe(await changeMember(tx, sessions, caller.id, body)),
  ),
  handle(accountRoutes.signOut, async ({ tx, caller }) => {
    await sessions.end(tx, caller.id, caller.sessionId);
    return {};
  }),
];
