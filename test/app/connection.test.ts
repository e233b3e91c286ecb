import NetInfo from '@react-native-community/netinfo';
import {
  cleanupAsync,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { AppState } from 'react-native';
import { useSessionStore } from '../../src/libs/stores/session.store';
import { queryClient } from '../../src/services/query.service';
import { beginSession } from '../../src/services/session.service';
import { accountStorage } from '../../src/services/storage.service';
import { earn, launch, openApp, settle, signIn } from './support/app';
import { network } from './support/network';

const OFFLINE_BAR = /offline/i;

const netInfoSays = isInternetReachable =>
  NetInfo.addEventListener.mock.lastCall[0]({
    type: 'wifi',
    isConnected: isInternetReachable,
    isInternetReachable,
  });

/** Returns the function that lets them through. */
const holdAnswers = () => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  network.gate = () => released;
  return release;
};

test('NetInfo says unreachable but the API answers: the app is online', async () => {
  await openApp(await signIn());
  network.gate = jest.fn();

  netInfoSays(false);

  await waitFor(() => expect(network.gate).toHaveBeenCalled());
  await settle();
  expect(screen.queryByText(OFFLINE_BAR)).toBeNull();
});

test('NetInfo says reachable but the API does not answer: the app is offline until it does', async () => {
  await openApp(await signIn());

  network.gate = () => Promise.reject(new TypeError('Network request failed'));
  netInfoSays(true);
  await screen.findByText(OFFLINE_BAR);

  network.gate = undefined;
  netInfoSays(true);
  await waitFor(() =>
    expect(screen.queryAllByText(OFFLINE_BAR).length).toBe(0),
  );
});

test('coins confirmed while the app was in the background show on its return', async () => {
  const member = await signIn();
  AppState.addEventListener.mockClear();
  await openApp(member);
  const moveTo = state =>
    AppState.addEventListener.mock.calls.forEach(([, hear]) => hear(state));

  moveTo('background');
  // The system cuts a background app's socket without telling it.
  network.socket.onmessage = null;
  await earn(member, 740);
  moveTo('active');

  expect(await screen.findByLabelText('740 coins')).toBeTruthy();
});

test('Home paints from the cache before the network answers', async () => {
  const member = await signIn();
  await earn(member, 1234);
  await openApp(member);
  await waitFor(async () => {
    const answers = await accountStorage.getItem('answers');
    expect(answers).toContain('"confirmed":1234');
    expect(answers).toContain('"/daily"');
  });

  // Killing the app empties its memory, and leaves the keychain and the storage.
  const writes = jest.spyOn(accountStorage, 'setItem').mockResolvedValue();
  await cleanupAsync();
  queryClient.clear();
  useSessionStore.getState().token = null;

  await earn(member, 100);

  const answer = holdAnswers();
  await launch();
  writes.mockRestore();
  await screen.findByLabelText('1,234 coins');
  await screen.findByText(/Daily bonus/);

  answer();
  await screen.findByLabelText('1,334 coins');
});

test("Home's requests go out together", async () => {
  await beginSession((await signIn()).token);
  const answer = holdAnswers();

  await launch();

  await waitFor(() =>
    expect(
      [...network.waiting].map(({ url }) => new URL(url).pathname),
    ).toEqual(
      expect.arrayContaining(['/daily', '/drops', '/missions', '/surveys']),
    ),
  );
  answer();
  await settle();
});
