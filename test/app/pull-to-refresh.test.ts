import { screen } from '@testing-library/react-native/pure';
import { RefreshControl } from 'react-native';
import { SERVER_TIME_HEADER } from '../../contract/headers';
import { openApp, signIn } from './support/app';
import { network } from './support/network';

test('a pull that fails says so and offers another try, though the old answers still show', async () => {
  await openApp(await signIn());
  network.gate = () =>
    Response.json(
      {},
      { status: 500, headers: { [SERVER_TIME_HEADER]: Date.now() } },
    );

  await screen.UNSAFE_getByType(RefreshControl).props.onRefresh();

  await screen.findByText('Something went wrong on our side.');
  expect(screen.getByText('Try again')).toBeTruthy();
  expect(screen.getByLabelText('0 coins')).toBeTruthy();
});
