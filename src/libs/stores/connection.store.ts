import { create } from 'zustand';

interface ConnectionState {
  apiAnswers: boolean;
  socketLost: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  apiAnswers: true,
  socketLost: false,
}));

/** Claims, joins and withdrawals need this. */
export const useIsOnline = (): boolean =>
  useConnectionStore(state => state.apiAnswers);

/** Online and hearing events. Chat needs this, and the offline bar shows without it. */
export const useIsLive = (): boolean =>
  useConnectionStore(state => state.apiAnswers && !state.socketLost);

/** Calls back each time the API answers again. Returns the function that stops it. */
export const onBackOnline = (listener: () => unknown): (() => void) =>
  useConnectionStore.subscribe(
    (now, before) => now.apiAnswers && !before.apiAnswers && listener(),
  );
