import type { Command } from 'commander';
import { z } from 'zod';
import { isFresh } from '../../../contract/payouts/rules';
import {
  currencySchema,
  giftSchema,
  type Rate,
} from '../../../contract/payouts/schemas';
import { Problem, problemsIn } from '../../libs/problem';
import {
  giftCardsSection,
  positiveDecimalSchema,
} from '../../payouts/payouts.config';
import { freshRates } from '../../payouts/rates.service';
import { withChange, type Change } from '../context';
import { dateCell, decimalCell, exactCell } from '../files/cells';
import { readCsv } from '../files/csv-file';
import { refuseFile } from '../files/text-file';
import { counted, print, withProgress } from '../output';

const CODES_PER_STATEMENT = 1000;
const LARGEST_USUAL_MOVE = 0.1;
const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

const symbolOf = (currency: string): string =>
  (0)
    .toLocaleString('en', {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
    })
    .replace(/[\d.\s]/g, '')
    .toUpperCase();

const importGiftCodes = async (
  { app, core, record }: Change,
  cardId: string,
  file: string,
): Promise<string> => {
  const card = core.config
    .get(giftCardsSection)
    .find(({ id }) => id === cardId);
  if (!card) {
    throw new Problem(`No gift card is "${cardId}". Add it under "giftCards".`);
  }
  const { currency, denominations } = card;
  const { code, pin } = giftSchema.shape;
  const gifts = await readCsv(file, ['value'], delimiter =>
    giftSchema.safeExtend({
      code: exactCell.pipe(code.unwrap()).optional(),
      pin: exactCell.pipe(pin.unwrap()).optional(),
      value: decimalCell(delimiter, [currency, symbolOf(currency)]).pipe(
        z.enum(denominations, `Must be one of ${denominations.join(', ')}`),
      ),
      currency: currencySchema
        .refine(given => given === currency, `The card is in ${currency}`)
        .optional(),
    }),
  );

  let added = 0;
  await withProgress('Encrypting', async report => {
    for (let done = 0; done < gifts.length; done += CODES_PER_STATEMENT) {
      report(done, gifts.length);
      const part = gifts.slice(done, done + CODES_PER_STATEMENT);
      added += (await app.payouts.addGiftCodes(cardId, part)).added;
    }
  });
  const summary = `Added ${counted(added, 'code')} to ${cardId}, and skipped ${counted(gifts.length - added, 'repeat')}.`;
  await record('import gift-codes', added > 0 ? [summary] : []);
  return summary;
};

/** A slipped point, or a table the wrong way round, would be paid out. */
const refuseJumps = (
  before: Map<string, Rate>,
  after: Map<string, Rate>,
): void => {
  const jumps = [...after].flatMap(([currency, { perUsd }]) => {
    const last = before.get(currency)?.perUsd ?? perUsd;
    return Math.abs(Number(perUsd) / Number(last) - 1) > LARGEST_USUAL_MOVE
      ? `1 USD would go from ${last} to ${perUsd} ${currency}`
      : [];
  });
  if (jumps.length > 0) {
    throw problemsIn(
      'Nothing has changed. If these rates are right, add --allow-jumps:',
      jumps,
    );
  }
};

const importRates = async (
  { app, core, record }: Change,
  file: string,
  allowJumps: boolean,
): Promise<string> => {
  const currency = z
    .string()
    .toUpperCase()
    .refine(code => CURRENCIES.has(code), 'Write a currency code like EUR');
  const rows = await readCsv(file, ['currency', 'rate'], delimiter =>
    z.object({
      currency,
      rate: decimalCell(delimiter).refine(
        rate => positiveDecimalSchema.safeParse(rate).success,
        'Must be more than 0, with at most 20 decimals',
      ),
      base: currency.default('USD'),
      date: dateCell.optional(),
    }),
  );

  const { base, date } = rows[0] ?? {};
  const rates: Record<string, string> = {};
  const faults = rows.flatMap(({ line, ...row }) => {
    if (row.base !== base || row.date !== date) {
      return { line, message: 'Every row needs the same base and date' };
    }
    return (rates[row.currency] ??= row.rate) === row.rate
      ? []
      : { line, message: `${row.currency} already has another rate` };
  });
  if (faults.length > 0) {
    throw refuseFile(file, faults);
  }

  const inUse = (): Promise<Map<string, Rate>> =>
    freshRates(core.db, [...CURRENCIES], core.clock.now());
  const before = await inUse();
  const stored = await app.payouts.storeRates({ base, date, rates });
  if (!allowJumps) {
    refuseJumps(before, await inUse());
  }
  const lines = Object.entries(rates).map(
    ([code, rate]) => `1 ${base} = ${rate} ${code}`,
  );
  await record('import rates', stored > 0 ? lines : []);
  return [
    ...lines,
    `Stored ${counted(stored, 'rate')} for ${date ?? 'today'}.`,
    ...(date && !isFresh({ date }, core.clock.now())
      ? ['That date is over four days ago, so these rates will not be used.']
      : []),
  ].join('\n');
};

export const addImportCommands = (program: Command): void => {
  const imports = program
    .command('import')
    .description('read gift codes or exchange rates from CSV');

  imports
    .command('gift-codes')
    .description('add to a gift card’s stock; codes seen before are skipped')
    .argument('<card>', 'its id under "giftCards"')
    .argument('<file>', 'columns: value, and code (with pin) or link')
    .action((card: string, file: string) =>
      withChange(change => importGiftCodes(change, card, file)).then(print),
    );

  imports
    .command('rates')
    .description('store a day’s exchange rates; newer ones are kept')
    .argument('<file>', 'columns: currency, rate, and optionally base and date')
    .option('--allow-jumps', 'take a rate that has moved by over 10%')
    .action((file: string, { allowJumps = false }: { allowJumps?: boolean }) =>
      withChange(change => importRates(change, file, allowJumps)).then(print),
    );
};
