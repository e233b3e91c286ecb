import path from 'node:path';
import { expect, test } from 'vitest';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { ROOT } from '../../../dev/paths';
import { limitsSection } from '../../../server/libs/limits';
import { testOnPostgres } from '../../support/database';
import { withServer } from '../../support/server';
import { commandFor } from './command';

const server = withServer({ env: { SHORT: 'not base64!' } });
const { sayworth, fileWith } = commandFor(server);
const apply = (content, ...flags) =>
  sayworth('apply', fileWith(content), ...flags);

const method = (more = '') => `payoutMethods:
  - id: bank
    name: Überweisung
    countries: [NO]
    currency: USD
    destinationKind: email
    ${more}
`;

const partner = more => `partners:
  - id: panel
    name: Panel
    kind: survey
    brandColor: '#336699'
    ${more}
`;

const signing = (token, secret) =>
  `callbacks: { tokenEnv: ${token}, secretEnvs: [${secret}] }`;

testOnPostgres(
  'a change is shown, then takes effect in a running server, and is logged',
  async () => {
    const member = await server.signIn({ country: 'NO' });
    const offered = async () =>
      (await member.call(payoutRoutes.methods)).items.map(item => item.name);

    expect((await apply(method(), '--dry-run')).text).toContain(
      '+ payoutMethods.bank\nWould make',
    );
    expect(await offered()).toEqual([]);

    await apply(method());
    await expect.poll(offered).toEqual(['Überweisung']);
    expect((await apply(method())).text).toBe('Nothing to change.\n');
    expect((await apply('limits: {}')).text).toBe('Nothing to change.\n');

    await apply(method('feeCoins: 250'));
    expect((await sayworth('log', '--limit', 1)).text).toMatch(
      /apply\n {2}~ payoutMethods.bank.feeCoins: 0 -> 250\n$/,
    );
  },
);

test('the starter file applies, and what "config" prints applies back', async () => {
  const starter = path.join(ROOT, 'server/cli/starter/config.yaml');
  const applied = await sayworth('apply', starter);

  expect(applied.code).toBe(0);
  expect(applied.text).not.toContain(limitsSection.name);
  expect((await apply((await sayworth('config')).text)).text).toBe(
    'Nothing to change.\n',
  );
});

test.each([
  ['a byte-order mark', text => `\ufeff${text}`],
  ['CRLF', text => text.replaceAll('\n', '\r\n')],
  ['UTF-16', text => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['a title and blank lines', text => `# Our methods\n\n---\n${text}\n\n`],
])('a file with %s means the same', async (_, save) => {
  await apply(method());

  expect((await apply(save(method()))).text).toBe('Nothing to change.\n');
});

test.each([
  ['line 1: Holds no sections', ''],
  ['line 1: Limits: Unknown key; the keys here are', 'Limits: {}'],
  ['line 1: drops: Is empty', 'drops:'],
  ['line 2: "limits" is given twice', 'limits: {}\nlimits: {}'],
  ['line 2: Tabs are not allowed', 'limits:\n\tscreenOutCoins: 1'],
  ['line 2: Has a no-break space', 'limits:\n  screenOutCoins:\u00a01'],
  ['line 1: Nested too deeply', '['.repeat(50_000)],
  ['over the limit of 2 MB', '#'.repeat(3_000_000)],
  ['line 3: Not UTF-8', Buffer.from(method(), 'latin1')],
  ['line 7: payoutMethods[0].fee: Unknown key', method('fee: 1')],
  ['line 7: payoutMethods[0].provider: No partner', method('provider: x')],
  [
    'line 4: payoutMethods[0].countries[0]: No country',
    method().replace('NO', 'UK'),
  ],
  [
    'line 5: payoutMethods[0].currency: No country',
    method().replace('USD', 'EUO'),
  ],
  ['line 2: partners[0].id: Use up to 40', partner('').replace('panel', 'A B')],
  ['line 5: partners[0].brandColor: Is empty', partner('').replaceAll("'", '')],
  [
    'line 7: partners[1].id: "panel" is used twice',
    partner('') + partner('').replace('partners:\n', ''),
  ],
  ['UNSET is not set', partner(signing('UNSET', 'STAND_IN_SECRET'))],
  ['SHORT must be 20 or more', partner(signing('SHORT', 'STAND_IN_SECRET'))],
  ['SHORT must be base64', partner(signing('STAND_IN_TOKEN', 'SHORT'))],
  ['not the secret', partner(signing('hunter2', 'STAND_IN_SECRET'))],
  ["DATA_KEY is one of the service's own", partner('linkSecretEnv: DATA_KEY')],
  ['offers.url: Use https', partner('offers: { url: http://example.com }')],
  ['nobody would be paid', partner('offers: { url: https://example.com }')],
  [
    'paid.fields: Needs "attempt" or "item"',
    partner(`offers: { url: https://example.com }
    callbacks:
      tokenEnv: STAND_IN_TOKEN
      secretEnvs: [STAND_IN_SECRET]
      endpoints:
        paid:
          kind: offer
          fields: { transaction: query.tx, member: query.user }
          signature: { from: query.sig, text: '{query.tx}', check: hmac, algorithm: sha256, encoding: hex }
          rules: [{ status: confirmed }]
          amount: { fixed: 100 }`),
  ],
])('a file is refused whole: %s', async (message, content) => {
  const stored = () => server.core.db.rows('SELECT * FROM config_sections');
  const before = await stored();

  expect(await apply(content)).toEqual({
    code: 1,
    text: expect.stringContaining(message),
  });
  expect(await stored()).toEqual(before);
});

test('a provider with open payouts cannot be removed', async () => {
  await apply(
    method('provider: panel') +
      partner(
        `payouts: { url: ${server.url}, secretEnvs: [STAND_IN_SECRET] }`,
      ) +
      `  - { id: corner-desk, name: Desk, kind: survey, brandColor: '#000000', ${signing('STAND_IN_TOKEN', 'STAND_IN_SECRET')} }`,
  );
  await server.core.config.load();
  const member = await server.signIn({ country: 'NO' });
  await server.earn(member, 6000);
  await member.call(payoutRoutes.withdraw, {
    body: { method: 'bank', destination: 'kari@example.com', coins: 5000 },
  });

  expect(await apply('partners: []\npayoutMethods: []\ngiftCards: []')).toEqual(
    {
      code: 1,
      text: expect.stringContaining('"panel" still has open payouts'),
    },
  );
});
