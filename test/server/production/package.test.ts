import { exec } from 'node:child_process';
import { hash } from 'node:crypto';
import fs from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import { competeRoutes } from '../../../contract/compete/routes';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { supportRoutes } from '../../../contract/support/routes';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { apiClient } from '../../../dev/api-client';
import { listenOnLoopback } from '../../../dev/loopback';
import { startMailbox } from '../../../dev/mailbox';
import { ROOT } from '../../../dev/paths';
import { findPostgres } from '../../../dev/setup/programs';
import { createDatabase, testOnPostgres } from '../../support/database';
import { blocksIn } from '../../support/docs';
import { startServing } from '../../support/serving';
import { scratchFolder } from '../cli/command';

const folder = scratchFolder();
const inFolder = name => path.join(folder, name);
const step = (heading, language = 'sh') =>
  blocksIn('deploying.md', heading, language);

// The operator's shell has npm's own configuration, and no setting of ours.
const shell = {
  cwd: folder,
  env: {
    ...Object.fromEntries(
      Object.entries(process.env).filter(([name]) =>
        /^(home|node_extra_ca_certs|\w+_proxy|npm_config_(?!local_prefix)\w+)$/i.test(
          name,
        ),
      ),
    ),
    PATH: [process.env.PATH, findPostgres()].join(path.delimiter),
    npm_config_prefer_offline: 'true',
    npm_config_audit: 'false',
  },
};

const run = async lines =>
  (await promisify(exec)(`set -e\n${lines}`, shell)).stdout;

const SURVEY = {
  id: 's1',
  title: 'Breakfast habits',
  url: 'https://panel.example.com/s1',
  reward: 6000,
  minutes: 12,
  countries: ['US'],
  language: 'en',
};

const startOutsideWorld = async () => {
  const [database, spare] = [
    await createDatabase({ empty: true }),
    await createDatabase({ empty: true }),
  ];
  const mailbox = await startMailbox();
  const feed = createServer((_request, response) =>
    response.end(JSON.stringify({ items: [SURVEY] })),
  );
  const feedUrl = `http://127.0.0.1:${await listenOnLoopback(feed)}`;
  onTestFinished(async () => {
    feed.close();
    await Promise.all([mailbox, database, spare].map(part => part.stop()));
  });
  return { database, spare, mailbox, feedUrl };
};

const signInByMail = async (url, mailbox, email) => {
  const call = apiClient(url);
  mailbox.received.length = 0;
  await call(accountRoutes.sendCode, { body: { email } });
  const findCode = () =>
    mailbox.received.find(({ to }) => to === email)?.text.match(/\d{6}/)[0];
  await expect.poll(findCode).toBeDefined();

  const admission = await call(accountRoutes.signIn, {
    body: { email, code: findCode() },
  });
  const newcomer = { country: 'US', birthDate: '1990-05-17', consent: true };
  const { token } = admission.token
    ? admission
    : await call(accountRoutes.signUp, { body: { ...admission, ...newcomer } });
  return apiClient(url, token);
};

testOnPostgres(
  'an operator installs the package and goes live by the docs',
  async () => {
    const { database, spare, mailbox, feedUrl } = await startOutsideWorld();

    await run(`npm pack '${ROOT}'`);
    shell.env.PATH = (await run(`${step('1. Install')[0]}printf %s "$PATH"`))
      .split('\n')
      .at(-1);
    const installed = fs.readdirSync(inFolder('node_modules/sayworth/dist'));
    expect(installed).toEqual(['contract', 'server']);
    expect(fs.readdirSync(inFolder('node_modules/sayworth'))).not.toContain(
      'dev',
    );
    expect(fs.readdirSync(inFolder('node_modules'))).not.toContain(
      'react-native',
    );

    fs.appendFileSync(
      inFolder('sayworth.env'),
      `${step('2. Fill in the settings', 'ini')[0]}PANEL_SECRET=theirs\n` +
        `DATABASE_URL=${database.url}\nSMTP_URL=${mailbox.url}\nPORT=0\n`,
    );
    await run(step('2. Fill in the settings')[0]);
    expect(mailbox.received).toMatchObject([{ to: 'you@example.com' }]);

    await run(step('3. Add a partner')[0]);
    fs.appendFileSync(
      inFolder('sayworth.yaml'),
      step('3. Add a partner', 'yaml')[0].replace(
        'https://panel.example.com',
        feedUrl,
      ),
    );
    const [callbackPath] = (await run(step('4. Set up the database')[0])).match(
      /\/callbacks\/.*/,
    );

    const serving = await startServing(
      step('5. Serve')[0].trim().split(' '),
      shell,
    );
    const url = `http://127.0.0.1:${serving.port}`;
    expect((await fetch(`${url}/dev/members`, { method: 'POST' })).status).toBe(
      404,
    );

    const member = await signInByMail(url, mailbox, 'member@example.com');
    await expect
      .poll(() => member(bonusRoutes.drops))
      .toMatchObject({ nextStartsAt: expect.any(String) });
    for (const list of [
      bonusRoutes.missions,
      competeRoutes.races,
      competeRoutes.achievements,
      surveyRoutes.list,
    ]) {
      await expect
        .poll(async () => (await member(list)).items.length)
        .toBeGreaterThan(0);
    }

    const [survey] = (await member(surveyRoutes.list)).items;
    expect(survey).toMatchObject({ title: SURVEY.title, coins: 6000 });
    const attempt = await member(surveyRoutes.start, { params: survey });
    const entry = new URL(attempt.url).searchParams;
    const completion = new URLSearchParams({
      user: entry.get('user'),
      sub: entry.get('sub'),
      tx: '71',
      status: '1',
      usd: '6.00',
      hash: hash('md5', '71-theirs'),
    });
    await fetch(`${url}${callbackPath}?${completion}`);
    expect((await member(accountRoutes.me)).balance.confirmed).toBe(6000);

    const ticket = await member(supportRoutes.open, {
      body: { subject: 'Cash-out', category: 'other', message: 'How long?' },
    });
    const thread = () => member(supportRoutes.ticket, { params: ticket });
    await signInByMail(url, mailbox, 'agent@example.com');
    await run(step('6. Make an agent')[0]);
    const agent = await signInByMail(url, mailbox, 'agent@example.com');
    await agent(agentRoutes.reply, {
      params: ticket,
      body: {
        body: 'Three days.',
        lastSeenMessageId: (await thread()).messages[0].id,
      },
    });
    expect(await thread()).toMatchObject({
      status: 'answered',
      messages: [{ body: 'How long?' }, { body: 'Three days.' }],
    });

    const request = await member(payoutRoutes.withdraw, {
      body: { method: 'email', destination: 'pay@example.com', coins: 5000 },
    });
    const [exporting, settling] = step('7. Pay withdrawals');
    await run(exporting);
    const sheet = fs.readFileSync(inFolder('payouts.csv'), 'utf8');
    expect(sheet).toContain('pay@example.com,5.00,USD');
    fs.writeFileSync(
      inFolder('payouts.csv'),
      sheet.replace(',,\n', ',paid,\n'),
    );
    const settled = await run(settling);
    expect(
      await member(payoutRoutes.request, { params: request }),
    ).toMatchObject({
      status: 'paid',
    });

    const [backUp] = blocksIn('backup.md', 'Back up', 'sh');
    const [restore] = blocksIn('backup.md', 'Restore', 'sh');
    await run(`export DATABASE_URL=${database.url}\n${backUp}`);
    serving.child.kill('SIGTERM');
    expect(await serving.exited).toBe(0);
    expect(serving.output()).not.toMatch(/"error"|@example\.com/);
    const restored = await run(`export DATABASE_URL=${spare.url}\n${restore}`);
    for (const audit of [settled, restored]) {
      expect(audit).toMatch(
        /Owed now\W+1,000.*equals its ledger \(2 members\)/s,
      );
    }
  },
  600_000,
);
