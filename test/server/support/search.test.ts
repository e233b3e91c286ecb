import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { PAGE_SIZE } from '../../../contract/common';
import { LANGUAGES } from '../../../contract/languages';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { withServer } from '../../support/server';
import {
  openTicket,
  queueOf,
  replyTo,
  subjectsIn,
  writeIn,
} from '../../support/tickets';

const server = withServer();
let agent;
beforeAll(async () => {
  agent = await server.signIn({ role: 'agent' });
});

const WRITTEN_AND_TYPED = {
  en: ['My withdrawals of 1,100 coins', 'WITHDRAWAL', '1100'],
  ar: ['لم تصلني المُكافأة وعملاتي ٧٥٠', 'مكافاه', 'بالمكافأة', 'عملاتي', '750'],
  fr: ["L'enquête était terminée", 'enquete terminee'],
  es: ['¿Dónde está mi bonificación?', 'bonificacion'],
  pt: ['Não recebi o cartão', 'CARTAO'],
  de: [
    'Die Münzen für die Straßenumfrage',
    'munzen',
    'STRASSEN',
    'Mu\u0308nzen',
  ],
  it: ['Perché manca il premio?', 'perche'],
  nl: ['De vragenlijst is beëindigd', 'beeindigd'],
  da: ['Mine mønter fra spørgeskemaet', 'sporgeskema', 'SPØRGE'],
  sv: ['Belöningen saknas', 'belöning'],
  pl: ['Wypłata nie dotarła', 'wyplata'],
  ru: ['Опрос завершён, монеты не пришли', 'ЗАВЕРШЕН монет'],
  tr: ['İşlem BAŞARISIZ oldu', 'işlem', 'başarısız', 'ISLEM'],
  hi: ['सर्वेक्षण के सिक्के नहीं मिले', 'सिक्के'],
  id: ['Hadiahnya belum masuk', 'hadiah'],
  ja: [
    'アンケートの報酬がない。Sayworthの件',
    '報酬',
    'ｱﾝｹｰﾄ',
    '酬',
    '件',
    'sayworth',
  ],
  ko: ['설문조사 보상이 없습니다', '보상', '조사'],
};

test.each(LANGUAGES)(
  'a ticket in %s is found as an agent would type it',
  async language => {
    const [message, ...typed] = WRITTEN_AND_TYPED[language];
    await openTicket(await server.signIn({ language }), {
      subject: language,
      message,
    });
    for (const q of typed) {
      expect([q, await subjectsIn(agent, { q })]).toEqual([q, [language]]);
    }
  },
);

test('a ticket is found by number, email and later messages, even when closed', async () => {
  const member = await server.signIn();
  const ticket = await openTicket(member, { subject: 'Wanted' });
  await writeIn(member, ticket, 'An aardvark');
  await replyTo(agent, ticket, 'A zebra', { close: true });
  await openTicket(await server.signIn(), {
    subject: 'Mentions',
    message: `See ${ticket.number}, aardvark`,
  });

  for (const q of [` ${member.email.toUpperCase()}`, 'zebra aardvark']) {
    expect(await subjectsIn(agent, { q })).toEqual(['Wanted']);
  }
  expect(await subjectsIn(agent, { q: `#${ticket.number}` })).toEqual([
    'Wanted',
    'Mentions',
  ]);
});

test('old and new tickets are found together, newest first', async () => {
  const member = await server.signIn();
  await openTicket(member, { subject: 'Old narwhal' });
  await server.core.db.run(
    'ALTER TABLE tickets ALTER number RESTART WITH 9000',
  );
  const expected = ['Old narwhal'];
  for (const subject of ['Narwhal 1', 'Narwhal 2', 'Narwhal 3', 'Narwhal 4']) {
    await openTicket(member, { subject });
    expected.unshift(subject);
    expect(await subjectsIn(agent, { q: 'narwhal' })).toEqual(expected);
  }

  // With another ticket as the newest, the word no longer counts as common.
  await openTicket(await server.signIn(), { subject: 'Beluga' });
  expect(await subjectsIn(agent, { q: 'narwhal' })).toEqual(expected);
});

test('nothing typed becomes an operator or an error', async () => {
  for (const q of [
    "' | !x",
    '%',
    '_',
    ':*',
    '\\',
    '()&',
    '99999999999999999999',
    '@',
  ]) {
    expect(await queueOf(agent, { q })).toEqual([]);
  }
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 20 }), async q =>
      Array.isArray(await queueOf(agent, { q })),
    ),
    { seed: 4, numRuns: 60 },
  );
});

test('a thread of many thousand different words still takes messages', async () => {
  const member = await server.signIn();
  const ticket = await openTicket(member);
  let thread;
  for (let round = 1; round <= 30; round++) {
    const codePoints = Array.from(
      { length: 5000 },
      (_, index) => 0x4e00 + ((index * round) % 20_000),
    );
    thread = await writeIn(member, ticket, String.fromCodePoint(...codePoints));
  }
  expect(thread.messages).toHaveLength(31);
});

test('a number finds its ticket once, and every ticket that mentions it', async () => {
  const mention = async number =>
    openTicket(await server.signIn(), { message: `As in ${number}` });
  const { number: before } = await mention('nothing');
  const number = before + 4;
  for (let count = 0; count < 2 * PAGE_SIZE + 3; count++) {
    await mention(number);
  }
  const found = [];
  let cursor;
  do {
    const page = await agent.call(agentRoutes.queue, {
      query: { q: String(number), cursor },
    });
    found.push(...page.items.map(item => item.number));
    cursor = page.nextCursor;
  } while (cursor);
  expect(found[0]).toBe(number);
  expect(found).toHaveLength(2 * PAGE_SIZE + 3);
});
