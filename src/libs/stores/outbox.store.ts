import type { ApiError } from '../utils/api-error.utils';
import { createAccountStore } from './account-store';

export interface UnsentMessage {
  /** Its Idempotency-Key, so that no retry or restart sends it twice. */
  key: string;
  ticketId: string;
  text: string;
  images: string[];
  /** The `seq` of the thread's newest message when it was written. */
  afterSeq: number;
  /** Set when the server said no. It then waits for the member. */
  refusal?: Pick<ApiError, 'code' | 'details'>;
}

/** Ticket messages that the server has not confirmed, oldest first. */
export const useOutboxStore = createAccountStore<{ messages: UnsentMessage[] }>(
  'outbox',
  {
    messages: [],
  },
);
