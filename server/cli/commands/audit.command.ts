import Big from 'big.js';
import type { Command } from 'commander';
import { COINS_PER_USD } from '../../../contract/ledger/rules';
import { findWrongTotals } from '../../ledger/audit.queries';
import { withContext, type Context } from '../context';
import { EXIT } from '../exit-codes';
import { counted, print, printTable, withProgress } from '../output';
import { sumCoinsOwed } from '../queries/money.queries';

const MOST_SHOWN = 100;

const audit = async ({ core: { db } }: Context): Promise<void> => {
  const [wrong, owed] = await withProgress('Adding up the ledger', () =>
    Promise.all([findWrongTotals(db), sumCoinsOwed(db)]),
  );

  printTable(
    ['', 'Coins', 'USD'],
    Object.entries({
      'Confirmed balances': owed.confirmed,
      'Open withdrawals': owed.requested,
      'Owed now': owed.confirmed + owed.requested,
      'Pending, owed if confirmed': owed.pending,
      'Negative balances': owed.overdrawn,
    }).map(([label, coins]) => [
      label,
      coins,
      Big(coins).div(COINS_PER_USD).toFixed(2).padStart(12),
    ]),
  );

  if (wrong.length === 0) {
    print(
      `Every balance equals its ledger (${counted(owed.members, 'member')}).`,
    );
    return;
  }
  print(
    `Totals differ from the ledger for ${counted(wrong.length, 'member')}:`,
  );
  printTable(
    ['Member', 'Confirmed, pending, lifetime', 'By the ledger'],
    wrong
      .slice(0, MOST_SHOWN)
      .map(({ memberId, kept, summed }) => [
        memberId,
        kept.join(', '),
        summed.join(', '),
      ]),
  );
  process.exitCode = EXIT.foundFault;
};

export const addAuditCommand = (program: Command): Command =>
  program
    .command('audit')
    .description('check balances against the ledger, and sum the coins owed')
    .action(() => withContext(audit));
