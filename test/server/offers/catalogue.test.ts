import { addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { parse } from 'yaml';
import { offerRoutes } from '../../../contract/offers/routes';
import { offerDevRoutes } from '../../../dev/partners/offers/routes.contract';
import { partnersSection } from '../../../server/partners/partners.config';
import { blocksIn } from '../../support/docs';
import { feedOffer, publishOffers } from '../../support/offers';
import { withServer } from '../../support/server';

const server = withServer();

const icelander = (login = {}) => server.signIn({ country: 'IS', ...login });
const titlesFor = async (member, query = {}) =>
  (await member.call(offerRoutes.list, { query })).items.map(
    item => item.title,
  );

test('the feeds are polled as the clock moves, and partners take turns', async () => {
  await server.advance({ minutes: 15 });
  const { items } = await (await server.signIn()).call(offerRoutes.list);
  expect(items.slice(0, 2)).toMatchObject([
    {
      title: 'Castle Tiles',
      brandColor: '#6C3FD1',
      coins: 4800,
      priceUsd: null,
    },
    {
      title: 'Wavelength',
      partnerName: 'Tryloop',
      coins: 6200,
      priceUsd: '4.99',
    },
  ]);
});

test('a member sees, opens and starts only the offers of their country', async () => {
  await publishOffers(server, [
    feedOffer('Local', { countries: [' is '] }),
    feedOffer('Everywhere', { countries: 'all' }),
    feedOffer('Abroad', { countries: ['MT'] }),
  ]);
  const member = await icelander();
  expect(await titlesFor(member)).toEqual(['Local', 'Everywhere']);

  const maltese = await server.signIn({ country: 'MT' });
  const [, params] = (await maltese.call(offerRoutes.list)).items;
  for (const route of [offerRoutes.detail, offerRoutes.click]) {
    await expect(member.call(route, { params })).rejects.toMatchObject({
      code: 'offer_unavailable',
    });
  }
});

test('a category keeps its own types, page after page', async () => {
  const types = ['game', 'level', 'signup', 'task'];
  const feed = Array.from({ length: 60 }, (_, index) =>
    feedOffer(`Offer ${index}`, { type: types[index % 4] }),
  );
  await publishOffers(server, feed);
  const member = await icelander();
  const first = await member.call(offerRoutes.list, {
    query: { category: 'games' },
  });
  const second = await member.call(offerRoutes.list, {
    query: { category: 'games', cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items].map(item => item.title)).toEqual(
    feed.filter((_, index) => index % 4 < 2).map(item => item.title),
  );
  expect(second.nextCursor).toBeNull();
});

test('an offer goes when it ends or leaves the feed, and returns as itself', async () => {
  const member = await icelander();
  const lasting = feedOffer('Lasting');
  const expiresAt = addHours(server.clock.now(), 1).toISOString();
  await publishOffers(server, [lasting, feedOffer('Brief', { expiresAt })]);
  const [before] = (await member.call(offerRoutes.list)).items;

  await server.advance({ hours: 1 });
  expect(await titlesFor(member)).toEqual(['Lasting']);
  await publishOffers(server, []);
  expect(await titlesFor(member)).toEqual([]);
  await publishOffers(server, [lasting]);
  expect((await member.call(offerRoutes.list)).items).toEqual([before]);
});

test('numbers written as text add up exactly, in the language of the member', async () => {
  await publishOffers(server, [
    feedOffer('Loose', {
      id: 77,
      title: { en: 'Garden', de: 'Garten' },
      description: '',
      topic: 'gardening',
      expiresAt: ' ',
      steps: [
        { id: 1, title: 'Seeds', coins: '150.00', priceUsd: 0.1 },
        { id: 2, title: 'Spade', coins: 50, priceUsd: '0.2000' },
        { id: 3, title: 'Dig', coins: ' 5 ', priceUsd: 0 },
      ],
    }),
  ]);
  const { items } = await (
    await icelander({ language: 'de' })
  ).call(offerRoutes.list);
  expect(items).toMatchObject([
    {
      title: 'Garten',
      topic: null,
      coins: 205,
      priceUsd: '0.30',
      steps: [{ priceUsd: '0.10' }, { priceUsd: '0.20' }, { priceUsd: null }],
    },
  ]);
});

test('a broken item is skipped, and a wholly broken feed keeps the last good one', async () => {
  const step = { id: 'a', title: 'Step', coins: 10 };
  const broken = [
    null,
    feedOffer('No steps', { steps: [] }),
    feedOffer('Twin steps', { steps: [step, step] }),
    feedOffer('Unclear price', { steps: [{ ...step, priceUsd: '4,99' }] }),
    feedOffer('Negative', { steps: [{ ...step, coins: -10 }] }),
    feedOffer('Not the web', { url: 'tel:+15550100' }),
  ];
  const member = await icelander();
  await publishOffers(server, [...broken, feedOffer('Sound')]);
  expect(await titlesFor(member)).toEqual(['Sound']);
  await publishOffers(server, broken);
  expect(await titlesFor(member)).toEqual(['Sound']);
});

test("the manual's partner and feed are accepted as printed", async () => {
  const [config] = blocksIn('offers.md', 'Connecting a feed', 'yaml');
  expect(partnersSection.schema.parse(parse(config).partners)).toHaveLength(1);

  const [feed] = blocksIn('offers.md', 'The feed format', 'json');
  await publishOffers(server, JSON.parse(feed).items);
  const member = await server.signIn({ country: 'DE', language: 'de' });
  expect((await member.call(offerRoutes.list)).items[0]).toMatchObject({
    priceUsd: '4.99',
    steps: [{ title: 'Konto erstellen' }, { title: 'Subscribe' }],
  });
});

test('an offerwall gets an alias that its callbacks credit by, once', async () => {
  const member = await icelander();
  const body = await member.call(offerRoutes.offerwall, {
    params: { partnerId: 'wallflower' },
  });
  const doTask = () =>
    server.call(offerDevRoutes.doWallTask, {
      params: { taskId: 'quiz' },
      body,
    });
  expect(await doTask()).toEqual({ verdict: 'applied' });
  expect(await doTask()).toEqual({ verdict: 'repeated' });
  await expect(
    member.call(offerRoutes.offerwall, { params: { partnerId: 'unknown' } }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('removing a partner takes its offers away at once', async ({
  onTestFinished,
}) => {
  await publishOffers(server, [feedOffer('Orphan')]);
  const member = await icelander();
  expect(await titlesFor(member)).toEqual(['Orphan']);

  const partners = server.core.config.get(partnersSection);
  onTestFinished(() => server.configure(partnersSection, partners));
  await server.configure(
    partnersSection,
    partners.filter(partner => partner.id !== 'playhaven'),
  );
  expect(await titlesFor(member)).toEqual([]);
});
