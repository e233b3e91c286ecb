import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import Field from '../../src/components/Field';
import Sheet from '../../src/components/Sheet';
import Toasts from '../../src/components/Toasts';
import { loadLanguage } from '../../src/libs/i18n';
import { rootNavigation } from '../../src/services/navigation.service';
import { toastSuccess } from '../../src/services/toast.service';

jest.useFakeTimers();
beforeAll(() => loadLanguage('en'));

const pass = ms => act(async () => jest.advanceTimersByTime(ms));
afterEach(() => pass(10_000));

const withSheet = open => (
  <View>
    {open && <Sheet title="Details" onClose={jest.fn()} />}
    <Toasts />
  </View>
);

test('a toast outlives its sheet, however late that closes, and ends on time', async () => {
  render(withSheet(false));
  screen.rerender(withSheet(true));
  await act(async () => toastSuccess('Saved'));
  await pass(2000);

  screen.rerender(withSheet(false));

  await pass(1499);
  expect(screen.getAllByText('Saved')).toHaveLength(1);
  await pass(1);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('toasts show above a sheet that opened during an earlier one', async () => {
  render(withSheet(false));
  await act(async () => toastSuccess('Earlier'));
  screen.rerender(withSheet(true));
  const sheet = within(screen.UNSAFE_getByType(Sheet));
  expect(sheet.getAllByText('Earlier')).toHaveLength(1);
  await pass(3500);

  await act(async () => toastSuccess('Later'));

  expect(sheet.getAllByText('Later')).toHaveLength(1);
  expect(screen.getAllByText('Later')).toHaveLength(1);
});

test('a sheet does not cover a screen that opens over its own, as from a notification', async () => {
  const Stack = createNativeStackNavigator();
  render(
    <NavigationContainer ref={rootNavigation}>
      <Stack.Navigator>
        <Stack.Screen name="Tickets">{() => withSheet(true)}</Stack.Screen>
        <Stack.Screen name="Settings">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const sheets = () =>
    screen.queryAllByText('Details', { includeHiddenElements: true }).length;
  expect(sheets()).toBe(1);

  await act(async () => rootNavigation.navigate('Settings'));
  expect(sheets()).toBe(0);

  await act(async () => rootNavigation.goBack());
  expect(sheets()).toBe(1);
});

test("a screen reader says a field's error once, as it appears", () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  render(<Field label="Email" value="" />);

  screen.rerender(<Field label="Email" value="a" error="Not an address" />);
  screen.rerender(<Field label="Email" value="ab" error="Not an address" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Not an address'],
  ]);
});
