import { createServer } from 'node:http';
import { describe, expect, onTestFinished, test } from 'vitest';
import { parse } from 'yaml';
import { listenOnLoopback } from '../../../dev/loopback';
import { partnersSection } from '../../../server/partners/partners.config';
import { surveyFeedSchema } from '../../../server/partners/survey-feed.config';
import { feedItemSchema } from '../../../server/surveys/supply/feed-item';
import { blocksIn } from '../../support/docs';
import { withServer } from '../../support/server';
import { listed, listedIds, start } from '../../support/surveys';

const item = (id, more = {}) => ({
  id,
  url: 'https://panel.example/take',
  reward: 500,
  minutes: 10,
  language: 'en-US',
  ...more,
});

describe('a feed item', () => {
  const read = (given, settings = {}) =>
    feedItemSchema({
      id: 'acme',
      surveys: surveyFeedSchema.parse({
        url: 'https://panel.example',
        ...settings,
      }),
    }).safeParse(given);

  test('is read in the partner’s own field names and units, without float error', () => {
    const settings = {
      fields: { id: 'SurveyNumber', reward: 'cpi', conversion: 'ir' },
      rewardUnit: 'usd',
      conversionUnit: 'percent',
    };
    const given = item('', {
      SurveyNumber: 71,
      cpi: '2.01',
      ir: '35',
      title: null,
      rating: '',
      language: 'pt_br',
    });
    expect(read(given, settings).data).toMatchObject({
      id: 'acme:71',
      coins: 2010,
      conversion: 0.35,
      title: null,
      rating: null,
      language: 'pt',
      countries: ['BR'],
    });
    expect(read(given, { ...settings, sharePercent: 65 }).data.coins).toBe(
      1306,
    );
  });

  test('as the manual shows it is read by the manual’s settings', () => {
    const [[settings], [feed]] = ['yaml', 'json'].map(language =>
      blocksIn('surveys.md', 'Feeds', language),
    );
    expect(read(JSON.parse(feed).items[0], parse(settings)).data).toMatchObject(
      {
        coins: 1500,
        qualifications: [
          { question: 'age' },
          { question: 'cars', noneOf: ['none'] },
        ],
        fullQuotas: [[{ question: 'age', ranges: [[18, 24]] }]],
      },
    );
  });

  test('with a length of 0 takes its estimate', () => {
    expect(
      read(item('a', { minutes: 0, estimatedMinutes: '12' })).data.minutes,
    ).toBe(12);
  });

  test('has its question and answer ids mapped onto our profile', () => {
    const questions = {
      7: {
        question: 'cars',
        answers: { 1: ['none'], 2: ['one', 'two', 'more'] },
      },
    };
    const asking = (question, anyOf) =>
      read(item('a', { qualifications: [{ question, anyOf }] }), { questions });
    expect(asking(7, [2]).data.qualifications).toEqual([
      { question: 'cars', anyOf: ['one', 'two', 'more'] },
    ]);
    expect(asking(7, [3]).error.message).toContain(
      'Answer 3 to question 7 is not mapped',
    );
    expect(asking('constructor', [1]).error.message).toContain(
      'Question constructor is not mapped',
    );
    expect(() =>
      read(
        {},
        { questions: { 7: { question: 'cars', answers: { 1: ['bus'] } } } },
      ),
    ).toThrow(/not an answer/);
  });

  test.each([
    { minutes: 0 },
    { minutes: null },
    { reward: -5 },
    { reward: '1,50' },
    { rating: 11 },
    { language: 'en' },
    { url: 'ftp://panel.example/take' },
    { title: 'nul\u0000' },
  ])('with %j is refused', fault => {
    expect(read(item('a', fault)).success).toBe(false);
  });
});

describe('with partners of our own', () => {
  const server = withServer({ fresh: true });

  /** Each partner answers with what its function returns; null is a failure. */
  const serve = async feeds => {
    const site = createServer(async (request, response) => {
      const url = new URL(request.url, 'http://localhost');
      const items = await feeds[url.pathname.slice(1)](url.searchParams);
      response.writeHead(items ? 200 : 500).end(JSON.stringify({ items }));
    });
    const port = await listenOnLoopback(site);
    onTestFinished(() => site.close().closeAllConnections());
    await server.configure(
      partnersSection,
      Object.keys(feeds).map(id => ({
        id,
        name: id,
        kind: 'survey',
        brandColor: '#123456',
        surveys: {
          url: `http://127.0.0.1:${port}/${id}`,
          kind: id === 'personal' ? 'member' : 'catalogue',
        },
      })),
    );
  };

  /** A promise that waits to be released. */
  const gate = () => {
    let release;
    const opened = new Promise(resolve => (release = resolve));
    return { opened, release };
  };

  test('a broken item is skipped and reported, and a failed poll keeps the last catalogue', async () => {
    let items = [item('good'), item('endless', { minutes: 0 })];
    await serve({ acme: () => items });
    const member = await server.signIn();
    await server.advance({ minutes: 5 });
    expect(await listedIds(member)).toEqual(['acme:good']);
    expect(
      (
        await server.core.db.one(
          "SELECT skipped FROM partner_polls WHERE partner_id = 'acme'",
        )
      ).skipped,
    ).toEqual([
      { item: '"endless"', problem: expect.stringContaining('no length') },
    ]);

    items = null;
    await server.advance({ minutes: 5 });
    expect(await listedIds(member)).toEqual(['acme:good']);
  });

  test('a survey missing from a poll is paused and may return, and goes with its partner', async () => {
    let items = [item('tidal')];
    await serve({ acme: () => items });
    const member = await server.signIn();
    await server.advance({ minutes: 5 });
    items = [];
    await server.advance({ minutes: 5 });
    expect(await listedIds(member)).toEqual([]);
    items = [item('tidal')];
    await server.advance({ minutes: 5 });
    expect(await listedIds(member)).toEqual(['acme:tidal']);
    await server.configure(partnersSection, []);
    expect(await listedIds(member)).toEqual([]);
  });

  test('a slow catalogue holds up no other', async () => {
    const { opened, release } = gate();
    await serve({ slow: () => opened, quick: () => [item('a')] });
    const member = await server.signIn();
    const syncing = server.app.surveys.sync();
    await expect.poll(() => listedIds(member)).toEqual(['quick:a']);
    release([item('b')]);
    await syncing;
    expect(await listedIds(member)).toEqual(['quick:a', 'slow:b']);
  });

  test('a member feed joins the ranking, is kept two minutes at most, and links each member separately', async () => {
    const asked = [];
    await serve({
      acme: () => [item('high', { reward: 900 }), item('low', { reward: 100 })],
      personal: query => {
        asked.push(Object.fromEntries(query));
        return [
          {
            id: 9,
            reward: '500',
            minutes: '10',
            url: `https://panel.example/${asked.length}`,
          },
        ];
      },
    });
    await server.app.surveys.sync();
    const member = await server.signIn();
    await expect
      .poll(() => listedIds(member))
      .toEqual(['acme:high', 'personal:9', 'acme:low']);
    expect((await listed(member))[1]).toMatchObject({
      title: null,
      rating: 3.5,
    });
    expect(asked).toMatchObject([
      { country: 'US', languages: 'en', ip: expect.any(String) },
    ]);
    expect(JSON.stringify(asked)).not.toContain(member.id);

    await server.advance({ minutes: 2 });
    expect((await start(member, 'personal:9')).url).toContain(
      'https://panel.example/2?',
    );
    expect((await start(await server.signIn(), 'personal:9')).url).toContain(
      'https://panel.example/3?',
    );
    expect(await listedIds(member)).toEqual(['acme:high', 'acme:low']);
  });

  test('a slow member feed does not hold up the list, and arrives over the socket', async () => {
    const { opened, release } = gate();
    await serve({ acme: () => [item('a')], personal: () => opened });
    await server.app.surveys.sync();
    const member = await server.signIn();
    const { ofType } = await server.listen(member);
    expect(await listedIds(member)).toEqual(['acme:a']);

    release([item('late')]);
    await expect
      .poll(() => ofType('surveys'))
      .toMatchObject([{ arrivals: [{ id: 'personal:late' }], alert: null }]);
    expect(await listedIds(member)).toEqual(['acme:a', 'personal:late']);
  });

  test('a Start that waits for a member feed does not hold up the member’s callbacks', async () => {
    const [asked, answered] = [gate(), gate()];
    const partners = server.core.config
      .get(partnersSection)
      .filter(({ surveys }) => !surveys);
    await serve({ personal: () => asked.release() ?? answered.opened });
    await server.configure(partnersSection, [
      ...partners,
      ...server.core.config.get(partnersSection),
    ]);
    const member = await server.signIn();

    const starting = start(member, 'personal:9');
    await asked.opened;
    expect(await server.earn(member, 100)).toEqual({ verdict: 'applied' });
    answered.release([item(9)]);
    expect((await starting).url).toContain('https://panel.example/take');
  });

  test('a feed of many slices keeps its text whole', async () => {
    const title = '動画配信の利用📺'.repeat(20);
    await serve({
      acme: () => Array.from({ length: 700 }, (_, id) => item(id, { title })),
    });
    await server.app.surveys.sync();
    expect(
      await server.core.db.rows(
        "SELECT content ->> 'title' AS title, count(*) FROM surveys GROUP BY 1",
      ),
    ).toEqual([{ title, count: 700 }]);
  });

  test('a dead member feed leaves the rest of the list', async () => {
    await serve({ acme: () => [item('a')], personal: () => null });
    await server.app.surveys.sync();
    const member = await server.signIn();
    expect(await listedIds(member)).toEqual(['acme:a']);
    await expect(start(member, 'personal:1')).rejects.toMatchObject({
      code: 'survey_closed',
    });
  });
});
