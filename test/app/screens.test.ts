import { fireEventAsync, screen } from '@testing-library/react-native/pure';
import { t } from 'i18next';
import { accountRoutes } from '../../contract/accounts/routes';
import { TEST_LOGINS } from '../../dev/routes.contract';
import TabBar from '../../src/components/TabBar';
import { SCREEN_GROUPS } from '../../src/RootNavigator';
import { chooseLanguage } from '../../src/services/language.service';
import {
  openDestination,
  rootNavigation,
} from '../../src/services/navigation.service';
import { openApp, settle, signIn } from './support/app';
import { faultsOnShow, kindOf } from './support/inspect';
import { refuseWrites } from './support/network';
import { SCREEN_VISITS, TAB_VISITS } from './support/visits';

const VISITORS = {
  member: () => signIn(TEST_LOGINS.member),
  agent: () => signIn(TEST_LOGINS.agent),
  moderator: () => signIn(TEST_LOGINS.moderator),
  signedOut: () => undefined,
  locked: async () => {
    const member = await signIn();
    await member.call(accountRoutes.requestDeletion);
    return member;
  },
};

const SCREEN_NAMES = [
  ...new Set(Object.values(SCREEN_GROUPS).flatMap(Object.keys)),
].filter(name => name !== 'Tabs');

const controlsOnShow = () => {
  const leaving = [t('common.back'), t('accounts.settings.signOut')].flatMap(
    name => screen.queryAllByRole('button', { name }),
  );
  const tabs = screen
    .UNSAFE_queryAllByType(TabBar)
    .flatMap(bar => bar.findAll(({ props }) => props.role));
  return screen
    .queryAllByRole(/button|tab|radio|checkbox|link/, { disabled: false })
    .filter(control => ![...leaving, ...tabs].includes(control));
};

const currentPlace = () => {
  const { key, params } = rootNavigation.getCurrentRoute();
  return `${key}/${params?.segment}`;
};

/** Taps one control of each kind, last first, which walks into every sheet and out again. */
const tapEverything = async () => {
  const start = currentPlace();
  const tapped = new Set();
  const next = () =>
    controlsOnShow().findLast(control => !tapped.has(kindOf(control)));

  for (let control = next(); control; control = next()) {
    tapped.add(kindOf(control));
    const state = rootNavigation.getRootState();
    await fireEventAsync(control, 'longPress');
    await fireEventAsync.press(control);
    if (currentPlace() !== start) {
      rootNavigation.resetRoot(state);
    }
    await settle();
    expect(faultsOnShow()).toEqual([]);
  }
};

const checkScreen = async (destination, shows) => {
  refuseWrites();
  openDestination(destination);
  await screen.findAllByText(String(shows), { exact: false });
  await settle();
  expect(screen.queryAllByText(t('common.loadFailed')).length).toBe(0);
  expect(faultsOnShow()).toEqual([]);

  await tapEverything();

  await chooseLanguage('ar');
  await screen.findAllByText(/\p{Script=Arabic}/u);
  await settle();
  expect(faultsOnShow()).toEqual([]);
};

test('every screen and tab has a visit', async () => {
  await openApp(await signIn());
  const tabs = rootNavigation.getRootState().routes[0].state.routeNames;

  expect(Object.keys(SCREEN_VISITS).sort()).toEqual([...SCREEN_NAMES].sort());
  expect(
    new Set(Object.keys(TAB_VISITS).map(place => place.split('/')[0])),
  ).toEqual(new Set(tabs));
});

test.each(Object.keys(TAB_VISITS))(
  '%s shows its content and takes every tap',
  async place => {
    const member = await VISITORS.member();
    await openApp(member);
    const [tab, segment] = place.split('/');
    const { shows } = await TAB_VISITS[place](member);

    await checkScreen(
      { name: 'Tabs', params: { screen: tab, params: { segment } } },
      shows,
    );
  },
);

test.each(SCREEN_NAMES)(
  '%s shows its content and takes every tap',
  async name => {
    const standing = Object.keys(VISITORS).find(
      one => name in SCREEN_GROUPS[one],
    );
    // Starting a survey would change the seeded member's list for the other tests.
    const visitor = await (name === 'SurveyBrowser'
      ? signIn()
      : VISITORS[standing]());
    await openApp(visitor);
    const { params, shows } = await SCREEN_VISITS[name](visitor);

    await checkScreen({ name, params }, shows);
  },
);
