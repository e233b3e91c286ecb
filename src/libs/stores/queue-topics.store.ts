import type { Topics } from '../../../contract/support/agent-schemas';
import { createAccountStore } from './account-store';

/** The topic and language that the agent has chosen to work on. */
export const useQueueTopicsStore = createAccountStore<Topics>(
  'queue-topics',
  {},
);
