import type { Core } from '../libs/core';
import { HOURLY } from '../libs/jobs';
import type { Subject } from '../libs/subject';
import { accountHandlers } from './accounts.routes';
import { deleteExpiredSessions } from './sessions.queries';
import type { Sessions } from './sessions.service';

interface Needs {
  sessions: Sessions;
  /** Highest first, which is the order that erasure visits them in. */
  otherSubjects: Subject[];
}

export const createAccounts = (core: Core, { sessions }: Needs): Subject => ({
  handlers: accountHandlers(core, sessions),
  jobs: [
    {
      name: 'prune-sessions',
      cron: HOURLY,
      run: () => deleteExpiredSessions(core.db, core.clock.now()),
    },
  ],
});
