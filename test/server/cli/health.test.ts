import { expect, test } from 'vitest';
import { supportRoutes } from '../../../contract/support/routes';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { panelRoutes } from '../../../dev/partners/surveys/panels.contract';
import { partnersSection } from '../../../server/partners/partners.config';
import { withServer } from '../../support/server';
import { commandFor, rowWith } from './command';

const server = withServer();
const { sayworth, fileWith } = commandFor(server);

const finishSurvey = async () => {
  const member = await server.signIn();
  const [survey] = (await member.call(surveyRoutes.list)).items;
  const attempt = await member.call(surveyRoutes.start, { params: survey });
  await member.call(surveyRoutes.finish, { params: attempt });
  const partnerSays = (status, coins = 300) =>
    server.partnerSays(member, status, coins, {
      attemptId: attempt.id,
      transactionId: attempt.id,
    });
  return { member, attemptId: attempt.id, partnerSays };
};

test('a partner’s health adds up its polls, attempts, calls and claims', async () => {
  await server.call(panelRoutes.replace, {
    body: [
      {
        id: 's1',
        title: 'Tea',
        coins: 300,
        minutes: 5,
        countries: ['US'],
        language: 'en',
      },
    ],
  });
  const [paid, out, full, reversed, unheard] = await Promise.all(
    Array.from({ length: 5 }, finishSurvey),
  );
  await server.advance({ hours: 2 });
  await paid.partnerSays('confirmed');
  await out.partnerSays('screened_out', 0);
  await full.partnerSays('quota_full', 0);
  await reversed.partnerSays('confirmed');
  await reversed.partnerSays('reversed');
  await unheard.partnerSays('confirmed', 900_000);
  await server.advance({ days: 2 });
  await unheard.member.call(supportRoutes.open, {
    body: {
      subject: 'Tea',
      category: 'missing_coins',
      message: 'I finished it.',
      attemptId: unheard.attemptId,
    },
  });

  await server.configure(
    partnersSection,
    server.core.config
      .get(partnersSection)
      .map(old => ({ ...old, name: `New ${old.name}` })),
  );

  const { partners, feeds } = JSON.parse(
    (await sayworth('partner', 'health', '--json')).text,
  );
  const { partner } = partners.find(({ confirmed }) => confirmed > 0);
  expect(feeds.find(feed => feed.partner === partner)).toMatchObject({
    succeededAt: expect.any(String),
    itemCount: 1,
    error: null,
  });
  expect(rowWith(partner, await sayworth('partner', 'health')).join()).toBe(
    `${partner},25%,2 hours,2,1,1,1,0`,
  );
});

test('a changed feed is polled without waiting out its interval', async () => {
  await server.advance({ hours: 1 });
  const partner = server.core.config
    .get(partnersSection)
    .find(({ offers }) => offers);
  const offers = { url: `${server.url}/nowhere`, everyMinutes: 60 };
  await sayworth(
    'apply',
    fileWith(JSON.stringify({ partners: [{ ...partner, offers }] })),
  );
  await server.core.config.load();
  await server.advance({ minutes: 1 });

  expect((await sayworth('partner', 'health')).text).toContain('code 404');
});
