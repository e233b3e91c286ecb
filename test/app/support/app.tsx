import { randomUUID } from 'node:crypto';
import { format } from 'node:util';
import {
  cleanupAsync,
  configure,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import i18next from 'i18next';
import { getUniqueId } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import { apiClient, signInAs } from '../../../dev/api-client';
import { localPush } from '../../../dev/phone/local-push';
import { devRoutes } from '../../../dev/routes.contract';
import App from '../../../src/App';
import { useSessionStore } from '../../../src/libs/stores/session.store';
import { dismissToast } from '../../../src/libs/stores/toast.store';
import { rootNavigation } from '../../../src/services/navigation.service';
import { queryClient } from '../../../src/services/query.service';
import { beginSession } from '../../../src/services/session.service';
import {
  accountStorage,
  deviceStorage,
} from '../../../src/services/storage.service';
import { network } from './network';

const url = process.env.SEEDED_SERVER_URL;

configure({ asyncUtilTimeout: 30_000 });

// The app's leftover timers must neither keep Jest from ending nor fire once it has.
let ended = false;
afterAll(() => {
  ended = true;
});
const { setTimeout: startTimer } = globalThis;
globalThis.setTimeout = (run, ms, ...values) =>
  startTimer(() => ended || run(...values), ms).unref();

let complaints;

beforeEach(() => {
  // Answers arrive when they arrive, as on a phone, and not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  getUniqueId.mockResolvedValue(randomUUID());
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => complaints.push(format(...parts)));
  }
  Object.assign(i18next.options, {
    saveMissing: true,
    missingKeyHandler: (_languages, _namespace, key) =>
      complaints.push(`No wording for ${key}`),
  });
});

// Every test fails on a warning from React or React Native, or on missing wording.
afterEach(async () => {
  await cleanupAsync();
  network.gate = undefined;
  useSessionStore.setState({ token: null });
  dismissToast();
  await Promise.all([accountStorage.clear(), deviceStorage.clear()]);
  expect([...new Set(complaints)]).toEqual([]);
});

export const signIn = (login = {}) =>
  signInAs(url, { email: `${randomUUID()}@example.com`, ...login });

export const mailTo = async to =>
  (await apiClient(url)(devRoutes.mail, { query: { to } })).items;

export const earn = (member, coins) =>
  apiClient(url)(devRoutes.callback, {
    body: {
      memberId: member.id,
      kind: 'offer',
      transactionId: randomUUID(),
      status: 'confirmed',
      coins,
    },
  });

/** Waits until every answer is in and shown. */
export const settle = () =>
  waitFor(() => {
    expect(queryClient.isFetching() + network.waiting.size).toBe(0);
    expect(screen.queryAllByLabelText(i18next.t('common.loading')).length).toBe(
      0,
    );
  });

/** Starts the app as the phone last left it. */
export const launch = async (ports = { push: localPush }) => {
  await renderAsync(<App {...ports} />);
  await waitFor(() => expect(rootNavigation.isReady()).toBe(true));
};

/** Starts the app signed in as the member, or at Welcome. */
export const openApp = async (member?, languageCode = 'en') => {
  getLocales.mockReturnValue([
    { languageCode, countryCode: 'US', languageTag: `${languageCode}-US` },
  ]);
  if (member) {
    await beginSession(member.token);
  }
  await launch();
  await settle();
};
