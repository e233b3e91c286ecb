import { compileFunction } from 'node:vm';
import { transformSync } from '@babel/core';
import notifee, { EventType } from '@notifee/react-native';
import {
  cleanupAsync,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { t } from 'i18next';
import { Text } from 'react-native';
import { getUniqueId } from 'react-native-device-info';
import { offerRoutes } from '../../contract/offers/routes';
import { WALL_PARTNER } from '../../dev/partners/offers/routes.contract';
import { useNotificationsStore } from '../../src/libs/stores/notifications.store';
import {
  openDestination,
  rootNavigation,
} from '../../src/services/navigation.service';
import { enableNotifications } from '../../src/services/notifications.service';
import { beginSession, signOut } from '../../src/services/session.service';
import { blocksIn } from '../support/docs';
import { earn, launch, settle, signIn } from './support/app';
import { network } from './support/network';

const listeners = new Set();
const sdk = {
  identify: jest.fn(async () => {}),
  forget: jest.fn(),
  onMessage: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  show: jest.fn(async () => {}),
  Banner: ({ unit }) => <Text>Banner for {unit}</Text>,
};

/** What the example under a heading of docs/vendors.md exports. */
const example = (heading, language) => {
  const [source] = blocksIn('vendors.md', heading, language);
  const { code } = transformSync(source.replace('my-wall', WALL_PARTNER.id), {
    filename: `example.${language}`,
  });
  const exported = {};
  compileFunction(code, ['exports', 'require', 'sdk'])(
    exported,
    name => require(name.replace(/^\.\./, '../../src')),
    sdk,
  );
  return exported;
};

const ports = {
  ...example('Push', 'ts'),
  ...example('Offerwall', 'ts'),
  ...example('Ads', 'tsx'),
};

const notifications = () =>
  notifee.displayNotification.mock.calls.map(([shown]) => shown);

let member;

beforeEach(async () => {
  jest.clearAllMocks();
  member = await signIn();
  await beginSession(member.token);
  await enableNotifications();
  await launch(ports);
  await waitFor(() => expect(network.socket.readyState).toBe(WebSocket.OPEN));
  await settle();
});

test("the vendor's message becomes a notification that opens its screen", async () => {
  expect(sdk.identify.mock.calls).toEqual([[member.id]]);
  const message = {
    title: 'Hello',
    body: 'Have a look',
    data: { destination: '{"name":"Settings"}' },
  };

  listeners.forEach(hear => hear(message));
  await waitFor(() => expect(notifications()).toMatchObject([message]));
  await notifee.onForegroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification: notifications()[0] },
  });

  await settle();
  expect(rootNavigation.getCurrentRoute().name).toBe('Settings');
});

test("the socket's news still shows, and the vendor's copy takes its place", async () => {
  await earn(member, 40);
  const copies = () =>
    notifications().filter(({ title }) => title === t('wallet.notice.offer'));
  await waitFor(() => expect(copies()).toHaveLength(1));
  const [first] = copies();

  listeners.forEach(hear => hear(first));

  await waitFor(() => expect(copies()).toHaveLength(2));
  expect(first.id).toEqual(expect.any(String));
  expect(copies()[1].id).toBe(first.id);
  await settle();
});

test.each([
  ['signing out', 1, signOut],
  [
    'turning notifications off',
    1,
    () => useNotificationsStore.setState({ enabled: false }),
  ],
  ['closing the app', 0, cleanupAsync],
])('%s detaches the phone %i times', async (_name, times, leave) => {
  await leave();

  await waitFor(() => expect(listeners.size + network.waiting.size).toBe(0));
  expect(sdk.forget).toHaveBeenCalledTimes(times);
});

test('the offerwall opens with the alias that its partner knows', async () => {
  openDestination({
    name: 'Tabs',
    params: { screen: 'Earn', params: { segment: 'offers' } },
  });
  await fireEventAsync.press(await screen.findByText(t('offers.offerwall')));

  const { alias } = await member.call(offerRoutes.offerwall, {
    params: { partnerId: WALL_PARTNER.id },
  });
  const deviceId = await getUniqueId();
  await waitFor(() =>
    expect(sdk.show.mock.calls).toEqual([
      [{ userId: alias, country: 'US', language: 'en', deviceId }],
    ]),
  );
  await settle();
});

test('Home shows the ad', () => {
  expect(screen.getAllByText('Banner for home')).toHaveLength(1);
});
