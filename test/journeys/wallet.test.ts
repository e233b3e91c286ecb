import { expect, test } from 'vitest';
import { supportRoutes } from '../../contract/support/routes';
import { appWording } from '../../dev/screens/wording';
import {
  memberWith,
  redeem,
  stockCard,
  withPayouts,
  withdraw,
} from '../support/payouts';
import { see, seeNo, tap, withPhones } from '../support/phone';
import { button, seeBalance } from '../support/wallet-screens';

const server = withPayouts({ now: new Date('2027-06-15T09:00Z') });
const openPhone = withPhones(server);
const arabic = appWording('ar');

const openWallet = async (member, locale: 'en' | 'ar' = 'en') => {
  const page = await openPhone(member, { locale });
  await tap(page, appWording(locale)('common.tabs.Wallet'));
  return page;
};

const chooseUnit = async (page, from, to) => {
  await button(page, from).click();
  await page.getByRole('radio', { name: to }).click();
};

test('a reward goes from pending to confirmed to reversed, live, and can be disputed', async () => {
  const member = await server.signIn();
  const page = await openWallet(member);
  await see(page, 'No coins yet');
  const same = { transactionId: member.id };
  await server.partnerSays(member, 'pending', 620, same);
  await see(page, '620 more pending');
  await see(page, 'Pending · usually by Jun 16');

  await server.partnerSays(member, 'confirmed', 620, same);
  await see(page, 'Survey confirmed');
  await seeBalance(page, '620 coins');
  await tap(page, '+620');
  await see(page, 'Confirmed by the partner');
  await server.partnerSays(member, 'reversed', 620, same);
  await see(page, 'Taken back by the partner');
  await button(page, 'Dispute').click();
  await page.getByLabel('Subject').waitFor();
});

test('help with a held request leads to the ticket that was opened for it', async () => {
  const shared = { destination: 'household@example.com' };
  await withdraw(await memberWith(server, 5000), 5000, shared);
  const member = await memberWith(server, 5000);
  await withdraw(member, 5000, shared);
  const [ticket] = (await member.call(supportRoutes.list)).items;
  const page = await openWallet(member);
  await tap(page, 'In review');
  await button(page, 'Get help').click();
  await page.getByRole('heading', { name: String(ticket.number) }).waitFor();
});

test('the unit applies to the balance and the history', async () => {
  const page = await openWallet(
    await memberWith(server, 5000, { country: 'JP' }),
  );
  await chooseUnit(page, 'Coins', 'US dollars');
  await seeBalance(page, '$5.00');
  await chooseUnit(page, 'USD', 'Local currency');
  await seeBalance(page, '¥750');
  await see(page, '+¥750');
});

test('a local currency with no rate falls back to coins, and says so', async () => {
  const page = await openWallet(
    await memberWith(server, 5000, { country: 'FJ' }),
  );
  await chooseUnit(page, 'Coins', 'Local currency');
  await seeNo(page, 'Show amounts in');
  await see(page, 'No exchange rate right now');
  await seeBalance(page, '5,000 coins');
});

test('history pages as it scrolls, and filters by source and status together', async () => {
  const member = await server.signIn();
  await server.earn(member, 777, { kind: 'offer' });
  await Promise.all(Array.from({ length: 25 }, () => server.earn(member, 10)));
  await server.partnerSays(member, 'pending', 333, { kind: 'offer' });
  const page = await openWallet(member);
  await page.getByText('+333').hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 1000);
      return page.getByText('+777').count();
    })
    .toBe(1);

  await tap(page, 'Offers');
  await seeNo(page, '+10');
  await see(page, '+333');
  await button(page, 'Filter').click();
  await page.getByRole('tab', { name: 'Confirmed' }).click();
  await button(page, 'Done').click();
  await seeNo(page, '+333');
  await see(page, '+777');
});

test.each([
  ['en', 'right'],
  ['ar', 'left'],
] as const)(
  "in %s, today's bar is at the graph's %s end",
  async (language, side) => {
    const page = await openWallet(
      await memberWith(server, 640, { language }),
      language,
    );
    const graph = page.getByRole('slider');
    const { width } = await graph.boundingBox();
    const [today, first] = side === 'right' ? [width - 2, 2] : [2, width - 2];
    const reading = () => graph.getAttribute('aria-valuetext');
    await graph.click({ position: { x: first, y: 30 } });
    await expect.poll(reading).toMatch(/17.* 0 /);
    await graph.click({ position: { x: today, y: 30 } });
    await expect.poll(reading).toMatch(/15.* 640 /);
    expect(
      Math.abs(
        Number(await graph.locator('rect').last().getAttribute('x')) - today,
      ),
    ).toBeLessThan(12);
  },
);

/** The characters of `text` in the order that they stand on the screen, from the left. */
const fromTheLeft = (page, text) =>
  page
    .getByText(text)
    .last()
    .evaluate((element, wanted) => {
      const start = element.textContent.indexOf(wanted);
      const range = element.ownerDocument.createRange();
      return [...wanted]
        .map((character, index) => {
          range.setStart(element.firstChild, start + index);
          range.setEnd(element.firstChild, start + index + 1);
          return { character, x: range.getBoundingClientRect().x };
        })
        .sort((a, b) => a.x - b.x)
        .map(({ character }) => character)
        .join('');
    }, text);

test('a debit, an email and a gift code read left to right in Arabic', async () => {
  const member = await memberWith(server, 11_000, { language: 'ar' });
  const code = '7041-2290-91PA';
  await redeem(member, await stockCard(server, [{ value: 5, code }]), '5');
  await withdraw(member, 6000, { destination: '42robin@example.com' });
  const page = await openWallet(member, 'ar');
  expect(await fromTheLeft(page, '-6,000')).toBe('-6,000');

  await button(page, arabic('payouts.requests')).click();
  await tap(
    page,
    new RegExp(`^Harbor Pay.*${arabic('payouts.status.requested')}`),
  );
  expect(await fromTheLeft(page, '42•••@example.com')).toBe(
    '42•••@example.com',
  );
  await button(page, arabic('common.back')).click();
  await tap(page, arabic('payouts.status.paid'));
  expect(await fromTheLeft(page, code)).toBe(code);
});
