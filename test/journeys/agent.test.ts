import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { takeOffer } from '../../dev/partners/offers/take-offer';
import { see, seeNo, tap, withPhones } from '../support/phone';
import { balanceOf, withServer } from '../support/server';
import { holdCalls } from '../support/slow-network';
import {
  composerOf,
  openQueue,
  press,
  sendMessage,
} from '../support/ticket-screens';
import {
  bodiesOf,
  openTicket,
  readTicket,
  replyTo,
  ticketStory,
  writeIn,
} from '../support/tickets';

const server = withServer({ fresh: true });
const openApp = withPhones(server);

const openDesk = async agent => {
  const desk = await openApp(agent);
  await openQueue(desk);
  return desk;
};

test('an agent goes from ticket to ticket within a topic, never back to the queue', async () => {
  const { member, agent } = await ticketStory(server);
  for (const subject of ['First move', 'Second move']) {
    await openTicket(member, { subject, category: 'account' });
  }
  const desk = await openDesk(agent);
  await desk.getByRole('tab', { name: 'Account' }).click();
  for (const name of ['First move', 'Second move']) {
    await press(desk, 'Take the next ticket');
    await desk.getByRole('heading', { name }).waitFor();
    await sendMessage(desk, 'Done.');
  }
  await see(desk, 'Answered');
  await press(desk, 'Back');
  await see(desk, 'No tickets here');
});

test("a second reply, begun while the first is on its way, is not stale by the agent's own first", async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const desk = await openDesk(agent);
  await tap(desk, 'A question');
  await desk.route(
    '**/replies',
    async route => {
      await composerOf(desk).fill('One moment. Found it.');
      await route.continue();
    },
    { times: 1 },
  );
  await sendMessage(desk, 'One moment.');
  await expect.poll(() => composerOf(desk).inputValue()).toBe('Found it.');
  await press(desk, 'Send');
  await expect
    .poll(async () => bodiesOf(await readTicket(member, ticket)))
    .toEqual(['Can you help?', 'One moment.', 'Found it.']);
});

test("the next ticket may be the agent's own that has come back, but not one they already hold", async () => {
  const { member, agent, ticket } = await ticketStory(server);
  await replyTo(agent, ticket);
  await writeIn(member, ticket, 'Still wrong');
  const desk = await openDesk(agent);
  await press(desk, 'Take the next ticket');
  await see(desk, 'Still wrong');
  await press(desk, 'Back');
  await press(desk, 'Take the next ticket');
  await see(desk, 'No unassigned ticket');
});

test("a move is settled from the thread, with a reply in the member's language that shows as soon as it is sent", async () => {
  const { agent } = await ticketStory(
    server,
    { language: 'de' },
    { category: 'account' },
  );
  const desk = await openDesk(agent);
  await press(desk, 'Take the next ticket');
  await press(desk, 'Change country');
  await desk.getByLabel('Search countries').fill('Canada');
  await desk.getByRole('radio', { name: 'Canada' }).click();
  await press(desk, 'Change country');
  await expect.poll(() => composerOf(desk).inputValue()).toMatch('dein Land');

  await holdCalls(desk, /^GET \/agent/);
  await press(desk, 'Send');
  await see(desk, 'Answered');
  expect(await composerOf(desk).inputValue()).toBe('');
  await see(desk, 'Ich habe dein Land geändert');
});

test('a message that arrives behind the status sheet stops the closing', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const desk = await openDesk(agent);
  await tap(desk, 'A question');
  await press(desk, 'Options');
  await press(desk, 'Change status');
  await writeIn(member, ticket, 'One more thing');
  await desk
    .getByText('One more thing')
    .and(desk.locator(':visible'))
    .waitFor();
  await desk.getByRole('radio', { name: 'Closed' }).click();
  await see(desk, 'there is a new message');
  expect((await readTicket(member, ticket)).status).toBe('open');
});

test('a queue that changes faster than a slow connection answers still updates', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const desk = await openDesk(agent);
  await see(desk, 'Can you help?');
  await desk.route(/\/agent\/tickets\?/, route =>
    pause(2000).then(() => route.continue()),
  );
  await expect
    .poll(
      async () => {
        await writeIn(member, ticket, 'Any news?');
        return desk.getByText('Any news?').count();
      },
      { interval: 300, timeout: 20_000 },
    )
    .toBe(1);
  await desk.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a missing offer step is claimed and credited once, though both answers are lost', async () => {
  await server.app.offers.sync();
  const member = await server.signIn();
  const { offer, report } = await takeOffer(server, member, 'Castle Tiles');
  await server.advance({ days: 4 });
  const loseAnswer = async (page, url, button) => {
    await page.route(url, route => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    const lost = page.waitForEvent('requestfailed');
    await press(page, button);
    await lost;
  };

  const phone = await openApp(member);
  await phone.getByRole('tab', { name: 'Earn' }).click();
  await phone.getByRole('tab', { name: 'Offers' }).click();
  await tap(phone, 'My offers');
  await tap(phone, /Castle Tiles.*Next:/);
  await tap(phone, 'Did a step but got no coins?');
  await tap(phone, 'Reach level 10');
  await loseAnswer(phone, '**/tickets', 'Send claim');
  await see(phone, 'Ticket 1001');

  const desk = await openDesk(await server.signIn({ role: 'agent' }));
  await press(desk, 'Take the next ticket');
  await see(desk, 'No callback from the partner');
  await tap(desk, /^Credit \d/);
  await desk.getByRole('dialog').getByRole('textbox').fill('100');
  await loseAnswer(desk, '**/credits', 'Add to their wallet');
  await press(desk, 'Add to their wallet');
  await seeNo(desk, 'Add to their wallet');
  await see(phone, '100 coins added to your wallet');
  expect((await balanceOf(member)).confirmed).toBe(100);

  await report(1);
  expect((await balanceOf(member)).confirmed).toBe(offer.steps[1].coins);
});
