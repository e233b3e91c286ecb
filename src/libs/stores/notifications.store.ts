import { createAccountStore } from './account-store';

/** Whether the member has turned system notifications on. */
export const useNotificationsStore = createAccountStore('notifications', {
  enabled: false,
});
