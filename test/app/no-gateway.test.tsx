import notifee from '@notifee/react-native';
import {
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import App from '../../src/App';
import { beginSession } from '../../src/services/session.service';
import { earn, settle, signIn } from './support/app';
import { network } from './support/network';

test('a build with no push gateway shows news inside the app, and offers no switch for it', async () => {
  const member = await signIn();
  await beginSession(member.token);
  await renderAsync(<App />);
  await fireEventAsync.press(
    await screen.findByRole('button', { name: 'Settings' }),
  );
  await screen.findByText('Display unit');
  expect(screen.queryByText('Notifications')).toBeNull();

  await waitFor(() => expect(network.socket.readyState).toBe(WebSocket.OPEN));
  await earn(member, 40);

  await screen.findByRole('button', { name: 'Open' });
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  await settle();
});
