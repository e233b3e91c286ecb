import { rm, writeFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import { Problem } from '../../libs/problem';
import { Refusal } from '../../libs/refusal';
import type { Payment } from '../../payouts/provider-client';
import { withChange, withContext, type Change } from '../context';
import { exactCell } from '../files/cells';
import { readCsv } from '../files/csv-file';
import { refuseFile, type Fault } from '../files/text-file';
import { counted, print, withProgress } from '../output';
import { showPayoutStatus } from '../payout-status';
import { lockMembersOfRequests } from '../queries/money.queries';

const COLUMNS = [
  'id',
  'method',
  'destination',
  'amount',
  'currency',
  'country',
  'requestedAt',
  'status',
  'reference',
];

const REFUSALS = {
  unknown: 'No request has this id',
  not_sent: 'This request was cancelled, or has not been exported',
  conflict:
    'This request has already ended the other way; a payment that bounced is "returned"',
};

const takePayments = (again: boolean): Promise<Payment[]> =>
  withChange(async ({ app: { payouts }, record }) => {
    const payments = await (again
      ? payouts.listExported()
      : payouts.exportManual());
    await record(
      again ? 'payouts export --again' : 'payouts export',
      payments.map(({ id }) => id),
    );
    return payments;
  });

const exportPayments = async (
  file: string,
  { again = false }: { again?: boolean },
): Promise<void> => {
  // The file is claimed first, so that no request is started with nowhere to be written.
  await writeFile(file, '', { flag: 'wx', mode: 0o600 }).catch(
    (error: Error) => {
      throw new Problem(`Cannot write a new ${file}: ${error.message}`);
    },
  );
  let payments: Payment[] = [];
  try {
    payments = await takePayments(again);
  } finally {
    await (payments.length === 0
      ? rm(file)
      : writeFile(
          file,
          stringify(payments, {
            header: true,
            columns: COLUMNS,
            escape_formulas: true,
          }),
        ));
  }
  const advice = again
    ? 'All were exported before: pay only those that you have not paid yet'
    : 'Pay';
  print(
    payments.length === 0
      ? 'There is nothing to pay.'
      : `Wrote ${counted(payments.length, 'payout')} to ${file}. ${advice}, fill in "status", and run "payouts settle".`,
  );
};

const settlePayments = async (
  { app, tx, record }: Change,
  file: string,
): Promise<string> => {
  const rows = await readCsv(file, ['id', 'status'], () =>
    z.object({
      id: z.guid('Not an id from an export').toLowerCase(),
      status: z
        .string()
        .toLowerCase()
        .pipe(
          z.enum(
            ['paid', 'failed', 'returned'],
            'Write paid, failed or returned',
          ),
        )
        .optional(),
      reference: exactCell.max(200).optional(),
    }),
  );
  const reports = rows.flatMap(({ status, ...row }) =>
    status ? { status, ...row } : [],
  );
  await lockMembersOfRequests(
    tx,
    reports.map(({ id }) => id),
  );

  const settled: string[] = [];
  const faults: Fault[] = [];
  await withProgress('Settling', async progress => {
    for (const [index, { line, ...report }] of reports.entries()) {
      progress(index, reports.length);
      const verdict = await app.payouts.settle(report).catch((error: Error) => {
        throw error instanceof Refusal
          ? refuseFile(file, [{ line, message: error.message }])
          : error;
      });
      if (verdict === 'applied') {
        settled.push(`${report.id}: ${report.status}`);
      } else if (verdict !== 'repeated') {
        faults.push({ line, message: REFUSALS[verdict] });
      }
    }
  });
  if (faults.length > 0) {
    throw refuseFile(file, faults);
  }
  await record('payouts settle', settled);
  return `Settled ${counted(settled.length, 'payout')}. Settled before: ${reports.length - settled.length}. Without a status: ${rows.length - reports.length}.`;
};

export const addPayoutsCommands = (program: Command): void => {
  const payouts = program
    .command('payouts')
    .description('watch withdrawals and gift cards, and pay by hand');

  payouts
    .command('status')
    .description('show open requests, gift codes in stock and exchange rates')
    .action(() => withContext(showPayoutStatus));

  payouts
    .command('export')
    .description('write the waiting requests to CSV; each is exported once')
    .argument('<file>', 'a file that does not exist yet')
    .option('--again', 'write those exported before and not yet settled')
    .action(exportPayments);

  payouts
    .command('settle')
    .description('record how payments ended; a failed one is refunded')
    .argument(
      '<file>',
      'columns: id, status (paid, failed or returned), and optionally reference',
    )
    .action((file: string) =>
      withChange(change => settlePayments(change, file)).then(print),
    );
};
