import { beforeAll, beforeEach, expect, test } from 'vitest';
import { giftCardsSection } from '../../../server/payouts/payouts.config';
import { withServer } from '../../support/server';
import { commandFor } from './command';

const server = withServer();
const { sayworth, fileWith } = commandFor(server);

const importCodes = content =>
  sayworth('import', 'gift-codes', 'books', fileWith(content));
const importRates = (content, ...flags) =>
  sayworth('import', 'rates', fileWith(content), ...flags);

const stock = async () =>
  (await server.core.db.rows('SELECT * FROM gift_codes ORDER BY id')).map(
    row => [row.value, JSON.parse(server.core.vault.open(row.sealedGift))],
  );
const rates = () =>
  server.core.db.rows('SELECT * FROM exchange_rates ORDER BY currency');

beforeAll(() =>
  server.configure(giftCardsSection, [
    {
      id: 'books',
      brand: 'Books',
      brandColor: '#7A4B2A',
      countries: ['US'],
      currency: 'USD',
      denominations: [5, 12.5],
    },
  ]),
);
beforeEach(() => server.core.db.run('TRUNCATE gift_codes, exchange_rates'));

const CLEAN = 'value,code,pin\n5,AB-12,0042\n12.50,00981,\n';

test.each([
  ['nothing odd', CLEAN],
  ['a byte-order mark and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['semicolons', 'value;code;pin\n5,00;AB-12;0042\n12,50;00981;\n'],
  [
    'tabs in UTF-16',
    Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
  ],
  ['other case and order', 'PIN, Code ,Value\n0042, AB-12,$5\n,00981,12.5 USD'],
  ['a title and empty rows', `"Order 7, value\n\n${CLEAN},,\n\n`],
  [
    'another encoding in a column that is not read',
    Buffer.from('value,code,pin,note\n5,AB-12,0042,März\n12.5,00981', 'latin1'),
  ],
])('gift codes with %s', async (_, content) => {
  expect((await importCodes(content)).text).toContain('Added 2 codes');
  expect(await stock()).toEqual([
    ['5', { code: 'AB-12', pin: '0042' }],
    ['12.5', { code: '00981' }],
  ]);
});

test('a second import adds nothing, and no code reaches the log', async () => {
  await importCodes(CLEAN);

  expect((await importCodes(CLEAN)).text).toBe(
    'Added 0 codes to books, and skipped 2 repeats.\n',
  );
  expect((await sayworth('log')).text).not.toContain('AB-12');
});

test.each([
  ['line 4: value: Must be one of 5, 12.5', `${CLEAN}7,ZZ`],
  ['line 4: value: Cannot read "€5"', `${CLEAN}€5,ZZ`],
  ['line 6: Needs a code or a link', `Title\n\n${CLEAN}5,,1`],
  ['line 4: code: A spreadsheet has rounded', `${CLEAN}5,6.03912E+15`],
  ['line 4: More cells than the header has', `${CLEAN}5,00,ZZ,1`],
  ['line 4: A quote is not closed', `${CLEAN}5,"ZZ\n5,YY`],
  ['line 4: Not UTF-8', Buffer.from(`${CLEAN}5,ÄÖ`, 'latin1')],
  ['line 2: currency: The card is in USD', 'value,code,currency\n5,ZZ,eur'],
  ['line 1: Two columns are "code"', 'value,code,Code\n5,A,B'],
  ['Name the column "card pin" just "pin"', 'value,code,Card PIN\n5,A,1'],
  ['line 1: Needs a header with the columns', '5,AB-12'],
  ['line 1: No rows follow the header', 'value,code\n'],
])('gift codes are refused whole: %s', async (message, content) => {
  expect(await importCodes(content)).toEqual({
    code: 1,
    text: expect.stringContaining(message),
  });
  expect(await stock()).toEqual([]);
});

test.each([
  'currency,rate,date\nIDR,16250.5,2024-03-15\nKWD,0.307,2024-03-15',
  'Currency,Rate,Date\nidr,"16,250.50",3/15/2024\nkwd,3.07E-1,3/15/2024',
  'currency;rate;date\nIDR;16.250,5;15.03.2024\nKWD;0,307;15.03.2024',
  'currency;rate;date\nIDR;16\u202f250,5;15 Mar 2024\nKWD;٠.٣٠٧;15 March 2024',
  'date,base,currency,rate\n2024-03-15,KWD,USD,3.257328990228\n2024-03-15,KWD,IDR,52933.2247557',
])('rates: %j', async content => {
  expect((await importRates(content)).text).toContain('will not be used');

  expect(await rates()).toEqual([
    { currency: 'IDR', perUsd: '16250.5', date: '2024-03-15' },
    { currency: 'KWD', perUsd: '0.307', date: '2024-03-15' },
  ]);
});

test.each([
  ['"1.385" could be 1.385 or 1385', 'currency;rate\nEUR;0,9\nKRW;1.385'],
  ['"1,385" could be 1385 or 1.385', 'currency,rate\nKRW,"1,385"'],
  ['could be 2024-02-01 or 2024-01-02', 'currency,rate,date\nEUR,1,1/2/2024'],
  ['line 3: EUR already has another rate', 'currency,rate\nEUR,1\nEUR,2'],
  ['line 2: currency: Write a currency code', 'currency,rate\nEUT,1'],
  ['line 2: rate: Must be more than 0', 'currency,rate\nEUR,0'],
  ['The rate of USD is not 1', 'currency,rate\nUSD,1.08\nJPY,162'],
  ['just "base"', 'currency,rate,base_currency\nJPY,162,EUR'],
  ['in the future', 'currency,rate,date\nEUR,1,2999-01-01'],
])('rates are refused whole: %s', async (message, content) => {
  expect(await importRates(content)).toEqual({
    code: 1,
    text: expect.stringContaining(message),
  });
  expect(await rates()).toEqual([]);
});

test('a rate that jumps is taken only when that is asked for', async () => {
  await importRates('currency,rate\nEUR,0.9');
  await importRates('currency,rate\nEUR,0.92');

  expect(await importRates('currency,rate\nEUR,92\nJPY,150')).toEqual({
    code: 1,
    text: expect.stringContaining('from 0.92 to 92 EUR'),
  });
  expect(await rates()).toMatchObject([{ perUsd: '0.92' }]);

  await importRates('currency,rate\nEUR,92', '--allow-jumps');
  expect(await rates()).toMatchObject([{ perUsd: '92' }]);
});
