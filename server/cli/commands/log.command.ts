import type { Command } from 'commander';
import { wholeNumber } from '../arguments';
import { withContext } from '../context';
import { print, shortTime } from '../output';
import { findLatestLogEntries } from '../queries/log.queries';

export const addLogCommand = (program: Command): Command =>
  program
    .command('log')
    .description('show the changes made with this command, newest first')
    .option('--limit <count>', 'how many', wholeNumber(100_000), 20)
    .action(async ({ limit }: { limit: number }) => {
      const entries = await withContext(({ core }) =>
        findLatestLogEntries(core.db, limit),
      );
      const blocks = entries.map(({ at, operator, action, details }) =>
        [`${shortTime(at)}  ${operator}  ${action}`, ...details].join('\n  '),
      );
      print(blocks.join('\n') || 'Nothing has been changed yet.');
    });
