import { randomUUID } from 'node:crypto';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import Geolocation from '@react-native-community/geolocation';
import {
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { accountRoutes } from '../../contract/accounts/routes';
import { mailTo, openApp, settle, signIn } from './support/app';
import { faultsOnShow } from './support/inspect';

const tap = async (key, role = 'button') =>
  fireEventAsync.press(
    (await screen.findAllByRole(role, { name: t(key) })).at(-1),
  );

const type = async (key, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(t(key)), text);

test("a newcomer who denies location signs up with the phone's own date picker", async () => {
  const email = `${randomUUID()}@example.com`;
  Geolocation.getCurrentPosition.mockImplementation((_found, failed) =>
    failed({ code: 1, PERMISSION_DENIED: 1 }),
  );
  await openApp();

  await tap('accounts.welcome.email');
  await type('accounts.email.label', email);
  await tap('accounts.email.send');
  const code = await waitFor(
    async () => (await mailTo(email))[0].text.match(/\d{6}/)[0],
  );
  await type('accounts.code.label', code);

  await tap('accounts.signUp.locate');
  await screen.findByText(t('accounts.signUp.notLocated'));
  await settle();
  await fireEventAsync.press(await screen.findByText('United States'));
  await type('accounts.country.search', 'canad');
  const canada = await screen.findByRole('radio', { name: 'Canada' });
  expect(faultsOnShow()).toEqual([]);
  await fireEventAsync.press(canada);
  await tap('accounts.signUp.choose');
  const picker = Platform.select({
    ios: DateTimePicker,
    android: DateTimePickerAndroid.open,
  });
  picker.mock.lastCall[0].onValueChange({}, new Date(1990, 4, 17, 12));
  await tap('accounts.signUp.consent', 'checkbox');
  await tap('accounts.signUp.create');

  await screen.findByLabelText('0 coins');
  await settle();
  const member = await signIn({ email, country: 'FR' });
  expect((await member.call(accountRoutes.me)).country).toBe('CA');
});
