import { fireEvent, screen } from '@testing-library/react-native/pure';
import { Linking } from 'react-native';
import { browseOffers } from '../../src/screens/Offers/browse-offers';
import { openApp, settle, signIn } from './support/app';

test('a build with no offerwall has no offerwall tile', async () => {
  await openApp(await signIn());
  browseOffers();

  await screen.findByText('Castle Tiles');
  expect(screen.queryByText('Partner offerwall')).toBeNull();
});

test('a link that the phone cannot open is said so, and can be tried again', async () => {
  await openApp(await signIn());
  browseOffers();
  Linking.openURL.mockRejectedValue(new Error('No browser'));

  fireEvent.press(await screen.findByText('Castle Tiles'));
  fireEvent.press(await screen.findByRole('button', { name: 'Start' }));

  await screen.findByText(/No app on this phone/);
  await screen.findByRole('button', { name: 'Continue' });
  await settle();
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining('/castle-tiles?member='),
  );
});
