import type { Transaction } from './database';

type Listener<Payload> = (
  tx: Transaction,
  payload: Payload,
) => Promise<unknown>;

/** Lets a higher subject act inside a lower one's transaction, without being imported by it. */
export interface Signal<Payload> {
  /** Listeners run side by side, so no two may change the same rows. */
  listen(listener: Listener<Payload>): void;
  emit(tx: Transaction, payload: Payload): Promise<void>;
}

export const createSignal = <Payload>(): Signal<Payload> => {
  const listeners: Listener<Payload>[] = [];
  return {
    listen: listener => listeners.push(listener),
    emit: async (tx, payload) => {
      await Promise.all(
        listeners.map(listener => tx.alongside(listener(tx, payload))),
      );
    },
  };
};
