import type { Command } from 'commander';
import { migrate } from '../../libs/migrate';
import { readSettings } from '../../libs/settings';
import { pendingMigrations } from '../context';
import { loadEnvironment } from '../environment';
import { note, print } from '../output';

export const addMigrateCommand = (program: Command): Command =>
  program
    .command('migrate')
    .description('create or update the database’s tables')
    .action(async () => {
      const settings = readSettings(await loadEnvironment());
      const pending = await pendingMigrations(settings);
      if (pending.length > 0) {
        note(`Applying ${pending.join(', ')}…`);
        await migrate(settings.DATABASE_URL);
      }
      print('The database is up to date.');
    });
