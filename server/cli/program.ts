import { Command, CommanderError } from 'commander';
import { Problem } from '../libs/problem';
import { Refusal } from '../libs/refusal';
import { addAuditCommand } from './commands/audit.command';
import { addCallbacksCommands } from './commands/callbacks.command';
import { addConfigCommands } from './commands/config.command';
import { addImportCommands } from './commands/import.command';
import { addInitCommand } from './commands/init.command';
import { addLogCommand } from './commands/log.command';
import { addMailCommand } from './commands/mail.command';
import { addMigrateCommand } from './commands/migrate.command';
import { addOpenApiCommand } from './commands/openapi.command';
import { addPartnerCommands } from './commands/partner.command';
import { addPayoutsCommands } from './commands/payouts.command';
import { addRolesCommands } from './commands/roles.command';
import { addServeCommand } from './commands/serve.command';
import { SETTINGS_FILE } from './environment';
import { EXIT, EXIT_HELP } from './exit-codes';
import { version } from './manifest';
import { note } from './output';

const COMMANDS = [
  addInitCommand,
  addMailCommand,
  addMigrateCommand,
  addConfigCommands,
  addServeCommand,
  addRolesCommands,
  addPartnerCommands,
  addCallbacksCommands,
  addPayoutsCommands,
  addImportCommands,
  addAuditCommand,
  addLogCommand,
  addOpenApiCommand,
];

/** Runs one command line, and leaves its outcome in `process.exitCode`. */
export const runCommand = async (words: string[]): Promise<void> => {
  const program = new Command('sayworth')
    .description('Runs and looks after a Sayworth service.')
    .version(version)
    .showHelpAfterError('Add --help for usage.')
    .addHelpText(
      'after',
      `
Settings come from the environment, and from ${SETTINGS_FILE} in this folder or
the file that SAYWORTH_ENV_FILE names.

${EXIT_HELP}`,
    )
    .exitOverride();
  COMMANDS.forEach(add => add(program));

  await program.parseAsync(words, { from: 'user' }).catch((error: Error) => {
    if (error instanceof CommanderError) {
      process.exitCode = error.exitCode && EXIT.misused;
      return;
    }
    const isOurs = error instanceof Problem || error instanceof Refusal;
    note(isOurs || 'syscall' in error ? error.message : String(error.stack));
    process.exitCode = EXIT.failed;
  });
};
