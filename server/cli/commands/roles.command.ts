import { Argument, type Command } from 'commander';
import { roleSchema, type Role } from '../../../contract/accounts/schemas';
import { changeMember } from '../../accounts/members.service';
import { memberWithEmail } from '../arguments';
import { withChange, withContext } from '../context';
import { print, printTable } from '../output';
import { findStaff } from '../queries/staff.queries';

const setRole = (email: string, role: Role): Promise<string> =>
  withChange(async ({ tx, app, record }) => {
    const member = await memberWithEmail(tx, email);
    if (member.role === role) {
      return `${member.email} already has the role "${role}".`;
    }
    await changeMember(tx, app.sessions, member.id, { role });
    await record('roles set', [`${member.id}: ${member.role} -> ${role}`]);
    return `${member.email} now has the role "${role}", and must sign in again.`;
  });

export const addRolesCommands = (program: Command): void => {
  const roles = program
    .command('roles')
    .description('make agents and moderators');

  roles
    .command('list')
    .description('list the agents and moderators')
    .action(async () => {
      const staff = await withContext(({ core }) => findStaff(core.db));
      if (staff.length === 0) {
        return print('There is no staff yet. Add some with "roles set".');
      }
      printTable(
        ['Email', 'Name', 'Role'],
        staff.map(({ email, displayName, role }) => [email, displayName, role]),
      );
    });

  roles
    .command('set')
    .description('change a role, and sign that person out everywhere')
    .argument('<email>', 'of someone who has signed up in the app')
    .addArgument(new Argument('<role>').choices(roleSchema.options))
    .action((email: string, role: Role) => setRole(email, role).then(print));
};
