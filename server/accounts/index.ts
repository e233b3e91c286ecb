import type { Core } from '../libs/core';
import { HOURLY } from '../libs/jobs';
import type { Subject } from '../libs/subject';
import { accountHandlers } from './accounts.routes';
import { deleteExpiredCodes } from './codes.queries';
import { eraseDueMembers } from './deletion.service';
import { deleteExpiredChallenges } from './passkeys.queries';
import { passkeyHandlers } from './passkeys.routes';
import { wellKnownRouter } from './relying-party';
import { deleteExpiredSessions } from './sessions.queries';
import type { Sessions } from './sessions.service';
import { signInHandlers } from './sign-in.routes';

interface Needs {
  sessions: Sessions;
  /** Highest first, which is the order that erasure visits them in. */
  otherSubjects: Subject[];
}

export const createAccounts = (
  core: Core,
  { sessions, otherSubjects }: Needs,
): Subject => ({
  handlers: [
    ...accountHandlers(core, sessions),
    ...signInHandlers(core, sessions),
    ...passkeyHandlers(core, sessions),
  ],
  routers: { '.well-known': wellKnownRouter(core.settings) },
  jobs: [
    {
      name: 'prune-sign-ins',
      cron: HOURLY,
      run: async () => {
        const now = core.clock.now();
        await deleteExpiredSessions(core.db, now);
        await deleteExpiredCodes(core.db, now);
        await deleteExpiredChallenges(core.db, now);
      },
    },
    {
      name: 'erase-members',
      cron: HOURLY,
      run: () => eraseDueMembers(core, sessions, otherSubjects),
    },
  ],
});
