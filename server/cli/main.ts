#!/usr/bin/env node
import { Command, CommanderError } from 'commander';
import { Problem } from '../libs/problem';
import { Refusal } from '../libs/refusal';
import { addMigrateCommand } from './commands/migrate.command';
import { addServeCommand } from './commands/serve.command';
import { note } from './output';

const FAILED = 1;
const MISUSED = 2;

const program = new Command('sayworth')
  .description('Runs and looks after a Sayworth service.')
  .showHelpAfterError('Add --help for usage.')
  .exitOverride();
[addMigrateCommand, addServeCommand].forEach(add => add(program));

program.parseAsync().catch((error: Error) => {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode && MISUSED;
    return;
  }
  const expected = error instanceof Problem || error instanceof Refusal;
  note(expected ? error.message : String(error.stack));
  process.exitCode = FAILED;
});
