import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountStorage } from '../../services/storage.service';

const stores: { reset(): unknown; load(): unknown }[] = [];

/** A store that survives a restart, and is wiped when its member signs out. */
export const createAccountStore = <State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> => {
  const useStore = create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => accountStorage),
    }),
  );
  stores.push({
    reset: () => useStore.setState(initial, true),
    load: useStore.persist.rehydrate,
  });
  return useStore;
};

export const loadAccountStores = (): Promise<unknown> =>
  Promise.all(stores.map(store => store.load()));

export const resetAccountStores = (): Promise<unknown> =>
  Promise.all(stores.map(store => store.reset()));
