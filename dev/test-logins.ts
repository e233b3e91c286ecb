import {
  findMemberByEmail,
  insertMember,
} from '../server/accounts/members.queries';
import { generateDisplayName } from '../server/accounts/display-name';
import { changeMember } from '../server/accounts/members.service';
import { orNotFound } from '../server/libs/refusal';
import { devRoutes, type TestLogin } from './routes.contract';
import type { Stage } from './stage';

export const makeTestLogin = (
  { core, app }: Stage,
  login: TestLogin,
): Promise<{ id: string; token: string }> =>
  core.db.transaction(async tx => {
    const { role, ...details } = devRoutes.testLogin.body.parse(login);
    const displayName = details.displayName ?? generateDisplayName();
    const found = orNotFound(
      (await insertMember(tx, { ...details, displayName }, core.clock.now())) ??
        (await findMemberByEmail(tx, details.email)),
    );
    const member =
      role && role !== found.role
        ? await changeMember(tx, app.sessions, found.id, { role })
        : found;
    return {
      id: member.id,
      token: await app.sessions.issue(tx, member, `device-${member.id}`),
    };
  });
