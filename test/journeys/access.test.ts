import { beforeAll, expect, test } from 'vitest';
import { signInAs } from '../../dev/api-client';
import { accountRoutes } from '../../contract/accounts/routes';
import { TEST_LOGINS } from '../../dev/routes.contract';
import {
  findAccessFaults,
  findMisfits,
  settle,
} from '../../dev/screens/checks';
import { goTo, goToTab } from '../../dev/screens/steps';
import { seedOnce } from '../../dev/seed';
import { withPhones } from '../support/phone';
import { withServer } from '../support/server';

const server = withServer();
const openApp = withPhones(server);
beforeAll(() => seedOnce(server));

const TABS = [
  ['Home'],
  ['Earn', 'surveys'],
  ['Earn', 'offers'],
  ['Compete', 'races'],
  ['Wallet'],
  ['More'],
];
const SCREENS = [
  'Settings',
  'SurveyAlerts',
  'SurveyProfile',
  'MySurveys',
  'Withdraw',
  'Tickets',
  'NewTicket',
];

const faultsOnMainScreens = async (language, phone, findFaults) => {
  const member = await signInAs(server.url, TEST_LOGINS.member);
  await member.call(accountRoutes.updateMe, { body: { language } });
  const page = await openApp(member, { locale: language, ...phone });
  const faults = [];
  for (const open of [
    ...TABS.map(place => () => goToTab({ page }, ...place)),
    ...SCREENS.map(name => () => goTo({ page }, name)),
  ]) {
    await open();
    await settle(page);
    faults.push(...(await findFaults(page)));
  }
  return faults;
};

test('German fits a narrow phone with large text', async () => {
  expect(
    await faultsOnMainScreens(
      'de',
      { width: 320, fontScale: 1.3 },
      findMisfits,
    ),
  ).toEqual([]);
});

test('words that cannot fit are reported', async () => {
  const page = await openApp(undefined, { locale: 'de', width: 120 });
  await page.getByRole('link').waitFor();

  expect(await findMisfits(page)).toContainEqual(
    expect.stringContaining('splits "Passende"'),
  );
});

test('axe finds nothing serious on the main screens', async () => {
  expect(await faultsOnMainScreens('en', {}, findAccessFaults)).toEqual([]);
}, 180_000);
