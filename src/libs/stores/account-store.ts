import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountStorage } from '../../services/storage.service';

// Metro runs a module only at its first use, so most stores are made long after launch.
// All their states are read at launch, so that none starts out empty.
const saved = create<Record<string, object>>()(
  persist(() => ({}), {
    name: 'stores',
    storage: createJSONStorage(() => accountStorage),
    skipHydration: true,
  }),
);

const reloads: (() => void)[] = [];
const reloadStores = (): void => reloads.forEach(reload => reload());

/** A store that survives a restart, and is wiped when its member signs out. */
export const createAccountStore = <State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> => {
  const read = (): State => ({ ...initial, ...saved.getState()[name] });
  const useStore = create(read);
  useStore.subscribe(state => saved.setState({ [name]: state }));
  reloads.push(() => useStore.setState(read(), true));
  return useStore;
};

export const loadAccountStores = async (): Promise<void> => {
  await saved.persist.rehydrate();
  reloadStores();
};

export const resetAccountStores = (): void => {
  saved.setState({}, true);
  reloadStores();
};
