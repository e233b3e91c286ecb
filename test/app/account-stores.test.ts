import { accountStorage as mockStorage } from '../../src/services/storage.service';

/** A fresh start of the app, on the same storage. */
const restart = async () => {
  jest.resetModules();
  jest.doMock('../../src/services/storage.service', () => ({
    accountStorage: mockStorage,
  }));
  const stores = require('../../src/libs/stores/account-store');
  await stores.loadAccountStores();
  return {
    signOut: stores.resetAccountStores,
    openDrafts: () => stores.createAccountStore('drafts', { text: '' }),
    openOutbox: () => stores.createAccountStore('outbox', { messages: [] }),
  };
};

beforeEach(async () => {
  await mockStorage.clear();
  (await restart()).openDrafts().setState({ text: 'Where are my coins?' });
});

test('a store made after launch, as Metro makes it, starts with its saved state', async () => {
  const app = await restart();

  expect(app.openDrafts().getState()).toEqual({ text: 'Where are my coins?' });
});

test('a store keeps its state through a run that never made it', async () => {
  (await restart()).openOutbox().setState({ messages: ['Hello'] });

  const app = await restart();

  expect(app.openDrafts().getState()).toEqual({ text: 'Where are my coins?' });
});

test('signing out wipes a store that has not been made yet', async () => {
  const app = await restart();

  app.signOut();

  expect(app.openDrafts().getState()).toEqual({ text: '' });
});
