import sharp from 'sharp';
import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import { chatRoutes } from '../../../contract/chat/routes';
import { competeRoutes } from '../../../contract/compete/routes';
import { offerRoutes } from '../../../contract/offers/routes';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { SAMPLE_CARDS } from '../../../dev/partners/payouts/catalogue';
import { offerSamplePayouts } from '../../../dev/seed/payouts.seed';
import { missionsSection } from '../../../server/bonuses/bonuses.config';
import {
  achievementsSection,
  racesSection,
} from '../../../server/compete/compete.config';
import { aliasOf } from '../../../server/partners/member-alias';
import { partnersSection } from '../../../server/partners/partners.config';
import { giftCardsSection } from '../../../server/payouts/payouts.config';
import { createAuthenticator } from '../../support/authenticator';
import { say } from '../../support/chat';
import { feedOffer, publishOffers } from '../../support/offers';
import { providerSays, redeem, withdraw } from '../../support/payouts';
import { tablesHolding } from '../../support/search-database';
import { withServer } from '../../support/server';
import {
  answer,
  listedIds,
  publish,
  start,
  survey,
} from '../../support/surveys';
import { creditTicket, on, openTicket, replyTo } from '../../support/tickets';

const server = withServer({ now: new Date('2031-01-07T12:00:00Z') });

const PERSON = {
  email: 'zanzibar.person@example.com',
  displayName: 'ZanzibarName',
  birthDate: '1971-08-23',
  timeZone: 'America/Boise',
};
/** In everything that the member writes or is given. */
const MARK = 'zanzibar';
const ANONYMOUS_TABLES = [
  'ledger_entries',
  'members',
  'partner_transactions',
  'scores',
  'withdrawals',
];

/** By a column's name, or by any chain of foreign keys. */
const TABLES_OF_MEMBERS = `
  WITH RECURSIVE linked (id) AS (
    SELECT attrelid FROM pg_attribute WHERE attname = 'member_id' OR attrelid = 'members'::regclass
    UNION SELECT conrelid FROM pg_constraint JOIN linked ON confrelid = linked.id)
  SELECT relname AS name FROM pg_class JOIN linked ON oid = linked.id WHERE relkind = 'r'`;

const runJobs = () => server.advance({ minutes: 30 });

const compete = async member => {
  const weekly = { id: 'weekly', schedule: { every: { days: 7 } } };
  await server.configure(racesSection, [{ ...weekly, prizes: [100] }]);
  await server.configure(missionsSection, [
    { ...weekly, steps: [{ metric: 'surveys', target: 9 }], bonusCoins: 50 },
  ]);
  await server.configure(achievementsSection, [
    { id: 'first', metric: 'surveys', threshold: 1, rewardCoins: 10 },
  ]);
  await runJobs();
  const [race] = (await member.call(competeRoutes.races)).items;
  await on(member, competeRoutes.joinRace, race);
  await server.earn(member, 12_000);
  await member.call(bonusRoutes.claimDaily);
  await on(member, competeRoutes.claimAchievement, { id: 'first' });
};

const earn = async member => {
  await publish(server, survey('taken'), survey('hidden'));
  const [taken, hidden] = await listedIds(member);
  await answer(member, 'postcode', '83702');
  await on(member, surveyRoutes.setHidden, { id: hidden }, { hidden: true });
  const attempt = await start(member, taken);
  await server.earn(member, 500, {
    attemptId: attempt.id,
    transactionId: 'paid',
  });

  await publishOffers(server, [feedOffer('Game', { countries: ['US'] })]);
  const [offer] = (await member.call(offerRoutes.list)).items;
  await on(member, offerRoutes.click, offer, {});
  return attempt;
};

const cashOut = async member => {
  await offerSamplePayouts(server);
  const card = SAMPLE_CARDS.find(({ id }) => id === 'pagewise');
  await server.configure(giftCardsSection, [{ ...card, provider: undefined }]);
  await server.app.payouts.addGiftCodes(card.id, [
    { value: 5, code: `${MARK}-GIFT` },
  ]);
  const payment = await withdraw(member, 5000, {
    destination: `${MARK}.pay@example.com`,
  });
  await runJobs();
  await providerSays(server, payment, 'paid');
  const gift = await redeem(member, card.id, '5');
  await runJobs();
  return gift;
};

const chat = async member => {
  const other = await server.signIn();
  const moderator = await server.signIn({ role: 'moderator' });
  await on(
    other,
    chatRoutes.report,
    await say(member, `Hello from ${MARK}`),
    {},
  );
  await on(member, chatRoutes.report, await say(other, 'Still here'), {});
  await on(member, chatRoutes.block, other);
  await on(other, chatRoutes.block, member);
  await on(moderator, chatRoutes.mute, member, { minutes: 600 });
};

const askSupport = async member => {
  const agent = await server.signIn({ role: 'agent' });
  const create = {
    width: 8,
    height: 8,
    channels: 3,
    background: 'red',
  } as const;
  const image = await sharp({ create }).png().toBuffer();
  const ticket = await openTicket(
    member,
    {
      subject: `About ${MARK}`,
      message: `I live in ${MARK}`,
      images: [image.toString('base64')],
    },
    { 'Idempotency-Key': 'retried' },
  );
  await on(agent, agentRoutes.note, ticket, { body: `Really in ${MARK}?` });
  await creditTicket(agent, ticket, 50);
  server.mailbox.state = 'refusing';
  await replyTo(agent, ticket, `Greetings to ${MARK}`);
  return ticket;
};

/** What the database holds encrypted, in the clear. */
const unsealEverything = async ({ db, vault }) => {
  const columns = await db.rows(
    "SELECT table_name, column_name FROM information_schema.columns WHERE column_name LIKE 'sealed%'",
  );
  const rows = await db.rows(
    columns
      .map(
        ({ tableName, columnName }) =>
          `SELECT ${columnName} AS sealed FROM ${tableName}`,
      )
      .join(' UNION ALL '),
  );
  return rows.map(({ sealed }) => sealed && vault.open(sealed)).join('\n');
};

test('erasure leaves only anonymous rows, whatever partners say afterwards', async () => {
  const { db, vault, config } = server.core;
  const member = await server.signIn(PERSON);
  await compete(member);
  const attempt = await earn(member);
  const gift = await cashOut(member);
  await chat(member);
  const ticket = await askSupport(member);
  await createAuthenticator(server).addTo(member);
  await member.call(accountRoutes.startPasskey);
  await server.call(accountRoutes.sendCode, { body: { email: member.email } });
  await member.call(accountRoutes.requestDeletion);

  await db.transaction(async tx => {
    // The server empties this queue within moments, so it is filled where only the search sees it.
    await tx.run('INSERT INTO score_changes (member_id) VALUES ($1)', [
      member.id,
    ]);
    const filled = [];
    for (const trace of [member.id, ticket.id, gift.id, MARK]) {
      filled.push(...(await tablesHolding(tx, trace)));
    }
    const tables = (await tx.rows(TABLES_OF_MEMBERS)).map(({ name }) => name);
    expect(tables).toEqual(expect.arrayContaining(['scores', 'ticket_images']));
    expect(
      tables.filter(name => !filled.includes(name)),
      'tables that this story must fill',
    ).toEqual([]);
  });
  expect(await unsealEverything(server.core)).toContain(MARK);

  // The request moves back and the clock stays, so that nothing merely expires.
  await db.run(
    "UPDATE members SET deletion_requested_at = deletion_requested_at - interval '31 days'",
  );
  const traces = [
    MARK,
    ...Object.values(PERSON),
    `device-${member.id}`,
    ...config
      .get(partnersSection)
      .map(({ id }) => aliasOf(vault, id, member.id)),
  ];
  const expectAnonymous = async () => {
    await server.advance({ seconds: 0 });
    await expect
      .poll(() => tablesHolding(db, member.id))
      .toEqual(ANONYMOUS_TABLES);
    expect(await db.rows('SELECT board FROM scores WHERE coins <> 0')).toEqual(
      [],
    );
    for (const trace of traces) {
      expect(await tablesHolding(db, trace), trace).toEqual([]);
    }
    expect(await unsealEverything(server.core)).not.toMatch(
      new RegExp(MARK, 'i'),
    );
  };
  await expectAnonymous();
  expect(
    await db.rows(
      'SELECT 1 FROM ticket_images UNION SELECT 1 FROM email_codes',
    ),
  ).toEqual([]);
  expect(await tablesHolding(db, 'Still here')).toEqual(['chat_messages']);

  await server.partnerSays(member, 'reversed', 500, {
    attemptId: attempt.id,
    transactionId: 'paid',
  });
  await server.earn(member, 300);
  await server.earn(member, 2_000_000_000);
  await expectAnonymous();
});
